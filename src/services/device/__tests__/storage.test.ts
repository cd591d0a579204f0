import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('reads a written value', async () => {
  await storage.setItem('items', '["약"]');

  expect(await storage.getItem('items')).toBe('["약"]');
});

test('removes only the given key', async () => {
  await storage.setItem('items', '[]');
  await storage.setItem('settings', '{}');

  await storage.removeItem('items');

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

test('rejects a failed read instead of reporting a missing key', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await expect(storage.getItem('items')).rejects.toThrow('CursorWindow');
});
