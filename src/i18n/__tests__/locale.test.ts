import { buildItem } from '../../../test/support/buildItem';
import { getLocale, formatRate } from '../locale';

test('inserts user text as typed', () => {
  expect(getLocale('en', false).t('item.hint', { hint: '$& {hint}' })).toBe('Your hint: $& {hint}');
});

test.each([
  ['en', 'Call dentist', 'Call – Call dentist'],
  ['ko', '치과', '전화 – 치과'],
  ['en', null, 'Call'],
] as const)('in %s titles the detail %j as %j', (language, detail, title) => {
  expect(getLocale(language, false).formatTitle(buildItem({ detail }))).toBe(title);
});

test.each([
  [75, '75%'],
  [0, '0%'],
  [null, '—'],
])('formats the rate %s as %s', (rate, text) => {
  expect(formatRate(rate)).toBe(text);
});
