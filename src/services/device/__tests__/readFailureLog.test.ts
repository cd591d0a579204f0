// jest-expo backs expo-file-system with the library's own in-memory native module.
import { File, Paths } from 'expo-file-system';

import { readFailureLog } from '../readFailureLog';

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

test('reads no keys on a fresh install', async () => {
  expect(await readFailureLog.readKeys()).toEqual([]);
});

test('reads the keys of the latest write', async () => {
  await readFailureLog.writeKeys(['items', 'settings']);
  await readFailureLog.writeKeys(['items']);

  expect(await readFailureLog.readKeys()).toEqual(['items']);
});

test('keeps the previous keys when a write is interrupted', async () => {
  await readFailureLog.writeKeys(['items']);
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (text) {
    this.writeSync(text.slice(0, 3));
    throw new Error('disk full');
  });

  await expect(readFailureLog.writeKeys(['settings'])).rejects.toThrow('disk full');
  expect(await readFailureLog.readKeys()).toEqual(['items']);
});

test('rejects a file that is not an array of keys', async () => {
  await new File(Paths.document, 'read-failures.json').write('{}');

  await expect(readFailureLog.readKeys()).rejects.toThrow('Expected Array');
});
