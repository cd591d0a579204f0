import { mergePermissions } from '../prebuild/mergePermissions';

const INTERNET = { name: 'INTERNET', isRemoved: false };
const INTERNET_REMOVED = { name: 'INTERNET', isRemoved: true };
const VIBRATE = { name: 'VIBRATE', isRemoved: false };

test('sorts permissions by name', () => {
  expect(mergePermissions([VIBRATE, INTERNET])).toEqual(['INTERNET', 'VIBRATE']);
});

test('lists a permission once when two manifests declare it', () => {
  expect(mergePermissions([VIBRATE, VIBRATE])).toEqual(['VIBRATE']);
});

test('drops a permission that a higher-priority manifest removes', () => {
  expect(mergePermissions([INTERNET, VIBRATE, INTERNET_REMOVED])).toEqual(['VIBRATE']);
});

test('keeps a permission that only a lower-priority manifest removes', () => {
  expect(mergePermissions([INTERNET_REMOVED, INTERNET])).toEqual(['INTERNET']);
});
