import { ICON_KEYS, isIconKey } from '../icons';

test('has 20 distinct icons', () => {
  expect(new Set(ICON_KEYS).size).toBe(20);
});

test.each([
  ['medicine', true],
  ['Medicine', false],
  ['constructor', false],
  [undefined, false],
])('isIconKey(%j) is %s', (value, expected) => {
  expect(isIconKey(value)).toBe(expected);
});
