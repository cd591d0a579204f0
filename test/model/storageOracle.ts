import type { PostponedItem } from '@/domain/item';

import type { FakeServices } from '../../dev/fakes/createFakeServices';

export function isFinal({ status }: PostponedItem) {
  return status !== 'pending' && status !== 'due';
}

/** Every detail that a command writes starts with a number higher than the previous one. */
function getRevision({ detail }: PostponedItem) {
  return parseInt(detail ?? '', 10) || 0;
}

function hasSameOutcome(first: PostponedItem, second: PostponedItem) {
  return first.status === second.status && first.resolvedAt === second.resolvedAt;
}

/**
 * Reads the stored bytes without the repositories. It runs after every write, so it checks each
 * state that a kill could leave behind.
 */
export class StorageOracle {
  items = new Map<string, PostponedItem>();
  /** Collected and not thrown, because the store would catch an error from inside a write. */
  readonly violations: string[] = [];
  /** Items that the user answered or cancelled, here or in an imported backup. */
  readonly closedIds = new Set<string>();
  /** Items that the user cancelled, deleted or cleared in this launch. */
  readonly removableIds = new Set<string>();
  /** Items whose event the user deleted, in the calendar or through the app. */
  readonly unlinkedIds = new Set<string>();
  hasErasedKey = false;
  private readonly parsedValues = new Map<string, { text: string; items: PostponedItem[] }>();
  private readonly services: FakeServices;

  constructor(services: FakeServices) {
    this.services = services;
    this.items = this.readItems();
  }

  /** Accepts the loss from a confirmed fresh start. */
  acceptErasure() {
    this.hasErasedKey = true;
    this.items = this.readItems();
  }

  checkItems() {
    const previousItems = this.items;
    this.items = this.readItems();
    previousItems.forEach((previous, id) => {
      const problem = this.findProblem(previous, this.items.get(id));
      if (problem !== null) this.violations.push(`${id} ${problem}`);
    });
  }

  checkEvents() {
    const { events } = this.services.calendar.state.getState();
    const eventsByItemId = new Map(events.map((event) => [event.itemId, event]));
    if (eventsByItemId.size < events.length) this.violations.push('an item has two events');
    // Erasing `items` can expose an archived copy from before an edit.
    if (this.hasErasedKey) return;
    this.items.forEach((item, id) => {
      if (item.calendarSync !== 'synced' || this.unlinkedIds.has(id)) return;
      const event = eventsByItemId.get(id);
      const isMatching =
        event?.startAt === item.targetAt &&
        event.alarmOffsetMin === item.alarmOffsetMin &&
        event.title.endsWith(` – ${item.detail}`);
      if (!isMatching) this.violations.push(`${id} is stored as synced without a matching event`);
    });
  }

  private findProblem(previous: PostponedItem, current: PostponedItem | undefined) {
    if (current === undefined) {
      const isRemovable = previous.status === 'cancelled' || this.removableIds.has(previous.id);
      return isRemovable ? null : 'was lost';
    }
    if (!isFinal(previous)) {
      if (current.dueAt !== previous.dueAt) return 'changed its dueAt';
      return isFinal(current) && !this.closedIds.has(current.id) ? 'closed by itself' : null;
    }
    if (!hasSameOutcome(previous, current)) return 'changed its final state';
    const isReverted =
      current.detail !== previous.detail && getRevision(current) < getRevision(previous);
    return isReverted ? 'lost a stored edit' : null;
  }

  private parseValue(key: string) {
    const text = this.services.storage.values.get(key) ?? '[]';
    if (this.parsedValues.get(key)?.text !== text) {
      const items: PostponedItem[] = JSON.parse(text);
      const idCount = new Set(items.map(({ id }) => id)).size;
      if (idCount < items.length) this.violations.push(`key "${key}" holds an id twice`);
      this.parsedValues.set(key, { text, items });
    }
    return this.parsedValues.get(key)!.items;
  }

  /** A later archive key overrides an earlier one, and `items` overrides every archive. */
  private readItems() {
    const keys = [...this.services.storage.values.keys()];
    const archiveKeys = keys.filter((key) => key.startsWith('items.archive.')).sort();
    const items = new Map<string, PostponedItem>();
    for (const item of [...archiveKeys, 'items'].flatMap((key) => this.parseValue(key))) {
      const copy = items.get(item.id);
      if (copy && !hasSameOutcome(copy, item)) {
        this.violations.push(`${item.id} is stored as both ${copy.status} and ${item.status}`);
      }
      items.set(item.id, item);
    }
    return items;
  }
}
