import type { Arbitrary } from 'fast-check';

import type { PostponedItem } from '@/domain/item';
import { MINUTE_MS, toTimestamp } from '@/domain/time';

import { listEvents } from '../support/storeQueries';

import { defineCommand, indexArbitrary, selectElement } from './command';
import { fc } from './fastCheck';
import type { Simulation } from './simulation';

const captureArbitrary = fc.record({
  iconKey: fc.constantFrom('medicine', 'call', 'groceries', 'drive'),
  delayMin: fc.constantFrom(1, 15, 60, 780, 1440),
});

const formArbitrary = fc.record({
  index: indexArbitrary,
  // Null is "Already done".
  leadMin: fc.constantFrom(20, 90, 1440, 20_000, null),
  addToCalendar: fc.constantFrom(true, true, false),
  emojiCount: fc.constantFrom(1, 190),
});

type FormInput = typeof formArbitrary extends Arbitrary<infer Input> ? Input : never;

function findItem({ app }: Simulation, index: number, ...states: string[]) {
  const { items, archive } = app.getState();
  const isEligible = (item: PostponedItem) =>
    states.includes(item.status) || states.includes(item.calendarSync);
  return selectElement([...archive.items, ...items].filter(isEligible), index);
}

function fillForm(simulation: Simulation, itemId: string, input: FormInput) {
  const { leadMin, addToCalendar, emojiCount } = input;
  const detail = `${++simulation.revision} ${'😀'.repeat(emojiCount)}`;
  const targetTime = simulation.services.getTime() + (leadMin ?? 0) * MINUTE_MS;
  const schedule = leadMin === null ? null : { targetTime, alarmOffsetMin: 15, addToCalendar };
  const targetAt = schedule && toTimestamp(targetTime);
  simulation.expectFields(itemId, { status: 'recalled', detail, targetAt });
  return { detail, schedule };
}

export const ITEM_COMMANDS = [
  defineCommand('capture', 8, captureArbitrary, (simulation, { iconKey, delayMin }) => {
    const { actions, getState } = simulation.app;
    const { items, settings } = getState();
    const delayMs = settings.demoMode ? 5000 : delayMin * MINUTE_MS;
    const dueAt = toTimestamp(simulation.services.getTime() + delayMs);
    simulation.trackAction(actions.captureItem(iconKey, { delayMin }));
    // A repeated tap adds no item.
    const item = getState().items[items.length];
    if (item) simulation.expectFields(item.id, { iconKey, dueAt });
  }),

  defineCommand('undo', 2, fc.constant(null), (simulation) => {
    const { banner, items } = simulation.app.getState();
    const item = items.find(({ id }) => id === banner?.item.id);
    if (item?.resolvedAt === null) simulation.expectFields(item.id, { status: 'cancelled' });
    simulation.trackAction(simulation.app.actions.undoCapture());
  }),

  defineCommand('cancel', 2, indexArbitrary, (simulation, index) => {
    const item = findItem(simulation, index, 'pending', 'due');
    if (!item) return;
    simulation.expectFields(item.id, { status: 'cancelled' });
    simulation.trackAction(simulation.app.actions.cancelItem(item.id));
  }),

  defineCommand('forget', 4, indexArbitrary, (simulation, index) => {
    const item = findItem(simulation, index, 'due');
    if (!item) return;
    simulation.expectFields(item.id, { status: 'forgotten' });
    simulation.trackAction(simulation.app.actions.forgetItem(item.id));
  }),

  defineCommand('recall', 9, formArbitrary, (simulation, input) => {
    const item = findItem(simulation, input.index, 'due');
    if (!item) return;
    const values = fillForm(simulation, item.id, input);
    simulation.trackAction(simulation.app.actions.recallItem(item.id, values));
  }),

  defineCommand('answerAgain', 2, indexArbitrary, (simulation, index) => {
    const item = findItem(simulation, index, 'recalled', 'forgotten', 'cancelled');
    if (!item) return;
    const { actions } = simulation.app;
    simulation.trackAction(actions.forgetItem(item.id));
    simulation.trackAction(actions.recallItem(item.id, { detail: '', schedule: null }));
    simulation.trackAction(actions.cancelItem(item.id));
  }),

  defineCommand('edit', 7, formArbitrary, (simulation, input) => {
    const item = findItem(simulation, input.index, 'recalled');
    if (!item) return;
    const values = fillForm(simulation, item.id, input);
    simulation.trackAction(simulation.app.actions.editItem(item.id, values));
  }),

  defineCommand('retry', 4, indexArbitrary, (simulation, index) => {
    const item = findItem(simulation, index, 'failed', 'denied');
    if (item) simulation.trackAction(simulation.app.actions.retryCalendarSync(item.id));
  }),

  defineCommand('delete', 4, fc.tuple(indexArbitrary, fc.boolean()), async (simulation, input) => {
    await simulation.waitForImport();
    const [index, deletesEvent] = input;
    const { app, oracle, services } = simulation;
    const item = findItem(simulation, index, 'recalled', 'forgotten');
    if (!item) return;
    oracle.removableIds.add(item.id);
    if (deletesEvent) oracle.unlinkedIds.add(item.id);
    const { revision } = simulation;
    const deletion = app.actions.deleteItem(item.id, { deletesEvent }).then((isDeleted) => {
      if (!isDeleted || simulation.activeOperations.size > 0) return;
      simulation.expectedItems.set(item.id, null);
      const canDeleteEvent = services.calendar.state.getState().permission === 'granted';
      const isLinked = item.calendarSync !== 'none' && simulation.revision === revision;
      const hasEvent = listEvents(simulation).some(({ itemId }) => itemId === item.id);
      if (deletesEvent && canDeleteEvent && isLinked && hasEvent) {
        oracle.violations.push(`the event of ${item.id} was not deleted`);
      }
    });
    simulation.trackAction(deletion);
  }),

  defineCommand('respond', 5, fc.tuple(indexArbitrary, fc.boolean()), (simulation, input) => {
    const [index, isSnooze] = input;
    const itemId = isSnooze
      ? findItem(simulation, index, 'due')?.id
      : selectElement([...simulation.oracle.items.keys()], index);
    if (itemId === undefined) return;
    simulation.trackAction(
      simulation.app.actions.handleNotificationResponse({
        notificationId: `first.${itemId}`,
        itemId,
        action: isSnooze ? 'snooze' : 'open',
      }),
    );
  }),
];
