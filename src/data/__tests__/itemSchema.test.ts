import { buildItem } from '../../../test/support/buildItem';
import { deduplicateItems, MAX_ITEM_BYTES, parseItems } from '../itemSchema';
import { getByteLength } from '../valueSize';

const ITEM = buildItem({
  status: 'recalled',
  resolvedAt: '2027-01-08T09:30:00.000Z',
  hint: 'tooth',
});

test.each([
  ['iconKey', 'rocket', 'other'],
  ['delaySeconds', -1, 0],
  ['isDemo', 'yes', false],
  ['notificationId', 7, null],
  ['resolvedAt', 'yesterday', '2027-01-08T09:00:00.000Z'],
  ['detail', 7, null],
  ['targetAt', '2027-13-01T00:00:00.000Z', null],
  ['alarmOffsetMin', 7, null],
  ['calendarEventId', '', null],
  ['calendarSync', 'maybe', 'none'],
  ['hint', [], undefined],
  ['snoozedUntil', 0, undefined],
])('replaces only %s when it is %j', (field, value, fallback) => {
  const record = { ...ITEM, [field]: value };

  expect(parseItems([record])).toEqual({
    items: [{ ...ITEM, [field]: fallback }],
    damagedRecords: [record],
  });
});

test.each(['id', 'createdAt', 'dueAt', 'status'])(
  'drops only the record whose %s is invalid',
  (field) => {
    const record = { ...ITEM, [field]: 7 };

    expect(parseItems([record, ITEM])).toEqual({ items: [ITEM], damagedRecords: [record] });
  },
);

test('drops records that are not objects', () => {
  expect(parseItems([null, 7, 'text', [], ITEM]).items).toEqual([ITEM]);
});

test('fills in an absent field without reporting damage', () => {
  expect(parseItems([{ ...ITEM, calendarSync: undefined }])).toEqual({
    items: [ITEM],
    damagedRecords: [],
  });
});

test('converts a timestamp with an offset to UTC', () => {
  const { items } = parseItems([{ ...ITEM, dueAt: '2027-01-08T18:00:00+09:00' }]);

  expect(items).toMatchObject([{ dueAt: '2027-01-08T09:00:00.000Z' }]);
});

test('the largest valid item fits MAX_ITEM_BYTES', () => {
  // JSON writes a control character as six bytes.
  const createText = (length: number) => '\u0001'.repeat(length);
  const id = createText(256);
  const item = {
    ...ITEM,
    id,
    notificationId: id,
    calendarEventId: id,
    detail: createText(400),
    hint: createText(60),
    snoozedUntil: ITEM.dueAt,
  };

  expect(parseItems([item]).damagedRecords).toEqual([]);
  expect(getByteLength(JSON.stringify(item))).toBeLessThan(MAX_ITEM_BYTES);
});

test.each([
  ['due', 'recalled'],
  ['recalled', 'due'],
] as const)('deduplicates a %s and a %s copy to the final one', (first, second) => {
  const copies = [first, second].map((status) => buildItem({ id: 'a', status }));

  expect(deduplicateItems(copies)).toMatchObject([{ status: 'recalled' }]);
});
