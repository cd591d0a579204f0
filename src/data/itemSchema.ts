import * as v from 'valibot';

import { MAX_DETAIL_LENGTH } from '@/domain/detailForm';
import { ICON_KEYS } from '@/domain/icons';
import {
  CALENDAR_SYNC_STATES,
  isOpen,
  ITEM_STATUSES,
  MAX_HINT_LENGTH,
  type PostponedItem,
} from '@/domain/item';

import { alarmOffsetSchema, idSchema, timestampSchema } from './fieldSchemas';
import { parseRecord } from './json';

/** No valid item serializes to more, because every string field has a maximum length. */
export const MAX_ITEM_BYTES = 8 * 1024;

const MAX_CODE_UNITS_PER_CODE_POINT = 2;

const itemSchema: v.GenericSchema<unknown, PostponedItem> = v.object({
  id: idSchema,
  iconKey: v.picklist(ICON_KEYS),
  createdAt: timestampSchema,
  delaySeconds: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  dueAt: timestampSchema,
  isDemo: v.boolean(),
  status: v.picklist(ITEM_STATUSES),
  notificationId: v.nullable(idSchema),
  resolvedAt: v.nullable(timestampSchema),
  detail: v.nullable(
    v.pipe(v.string(), v.maxLength(MAX_DETAIL_LENGTH * MAX_CODE_UNITS_PER_CODE_POINT)),
  ),
  targetAt: v.nullable(timestampSchema),
  alarmOffsetMin: v.nullable(alarmOffsetSchema),
  calendarEventId: v.nullable(idSchema),
  calendarSync: v.picklist(CALENDAR_SYNC_STATES),
  hint: v.optional(
    v.pipe(v.string(), v.maxLength(MAX_HINT_LENGTH * MAX_CODE_UNITS_PER_CODE_POINT)),
  ),
  snoozedUntil: v.optional(timestampSchema),
});

/** An item survives a bad value in any field but `id`, `createdAt`, `dueAt` and `status`. */
const FIELD_FALLBACKS: Partial<PostponedItem> = {
  iconKey: 'other',
  delaySeconds: 0,
  isDemo: false,
  notificationId: null,
  resolvedAt: null,
  detail: null,
  targetAt: null,
  alarmOffsetMin: null,
  calendarEventId: null,
  calendarSync: 'none',
};

export interface ParsedItems {
  items: PostponedItem[];
  /** The original of each record that was dropped or lost a field. */
  damagedRecords: unknown[];
}

export function parseItems(records: readonly unknown[]): ParsedItems {
  const items: PostponedItem[] = [];
  const damagedRecords: unknown[] = [];
  for (const record of records) {
    const { value: item, isDamaged } = parseRecord(itemSchema, record, FIELD_FALLBACKS);
    if (isDamaged) damagedRecords.push(record);
    if (item === null) continue;
    if (!isOpen(item)) item.resolvedAt ??= item.dueAt;
    items.push(item);
  }
  return { items, damagedRecords };
}

/** Keeps the last copy of each id, except that an open copy never replaces a final one. */
export function deduplicateItems<Item extends PostponedItem>(items: readonly Item[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (!itemsById.has(item.id) || !isOpen(item)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
