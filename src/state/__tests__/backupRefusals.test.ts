import { DAY_MS } from '@/domain/time';

import { createPickedFile } from '../../../dev/fakes/fakeShare';
import { buildItem } from '../../../test/support/buildItem';
import {
  createServices,
  installFakeTimers,
  launchApp,
  launchWithData,
} from '../../../test/support/storeHarness';
import { buildBackupText, buildHistory, buildPendingItems } from '../../../test/support/storeItems';
import { ignoreProgress, importText, previewText } from '../../../test/support/storeQueries';

installFakeTimers();

const TEXT = buildBackupText(buildHistory(3));
const OVERSIZED_BYTES = 64 * 1024 * 1024 + 1;

test.each([
  ['a closed picker', null, null],
  ['a truncated file', 'truncated', createPickedFile(TEXT.slice(0, -20))],
  ['a foreign file', 'foreign', createPickedFile('{"notes":[]}')],
  [
    'a newer file',
    'newerVersion',
    createPickedFile(TEXT.replace('"formatVersion":1', '"formatVersion":2')),
  ],
  ['a file over 64 MB', 'tooLarge', { ...createPickedFile(TEXT), sizeBytes: OVERSIZED_BYTES }],
  [
    'a file over 64 MB with no reported size',
    'tooLarge',
    { sizeBytes: 0, readText: async () => TEXT.padEnd(OVERSIZED_BYTES) },
  ],
  [
    'an unreadable file',
    'readFailed',
    { sizeBytes: 1, readText: () => Promise.reject(new Error('read failed')) },
  ],
  ['500 more open items', 'tooManyOpen', createPickedFile(buildBackupText(buildPendingItems(500)))],
])('%s resolves to %s and changes nothing', async (_, failure, pickedFile) => {
  const app = await launchWithData({ items: [buildItem()] });
  app.services.share.state.setState({ pickedFile });
  app.clearCalls();

  expect(await app.actions.previewImport(ignoreProgress)).toBe(failure);
  expect(app.listWrites()).toEqual([]);
});

test('an import is refused while storage is read-only', async () => {
  const services = createServices();
  services.storage.unreadableKeys.add('items');

  expect(await previewText(await launchApp(services), TEXT)).toBe('storageFailed');
});

test('an import that cannot be written reports it', async () => {
  const app = await launchWithData();
  app.services.storage.isWriteFailing = true;

  expect(await importText(app, TEXT)).toBe('storageFailed');
});

test('an import that stops at one failed write does not report success', async () => {
  const services = createServices();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const text = buildBackupText(buildHistory(60, DAY_MS));

  expect(await importText(await launchApp(services), text)).toBe('storageFailed');
});

test('an export shares nothing when an archive cannot be read', async () => {
  const app = await launchWithData({ items: buildHistory(101) });
  app.services.storage.unreadableKeys.add('items.archive.2027010000');

  expect(await app.actions.exportBackup(ignoreProgress)).toBe('exportFailed');
  expect(app.services.share.state.getState().sharedFiles).toEqual([]);
});

test('an export reports a share sheet that rejects', async () => {
  const app = await launchWithData();
  jest.spyOn(app.services.share, 'shareJsonFile').mockRejectedValue(new Error('share failed'));

  expect(await app.actions.exportBackup(ignoreProgress)).toBe('exportFailed');
});
