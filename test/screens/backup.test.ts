import { screen } from 'expo-router/testing-library';

import type { PickedFile } from '@/services/types';

import { createPickedFile } from '../../dev/fakes/fakeShare';
import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, type RenderedApp } from '../support/renderApp';
import { openTab, renderSettings } from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import {
  expectControl,
  expectLabel,
  expectNoText,
  expectText,
  listControlNames,
} from '../support/screenQueries';
import { buildBackupText } from '../support/storeItems';
import { describeArmed, listIds, readStoredItems } from '../support/storeQueries';

const BACKUP_TEXT = buildBackupText([
  buildItem({ id: 'recalled', status: 'recalled', targetAt: '2027-01-08T08:30:00.000Z' }),
  buildItem({ id: 'forgotten', status: 'forgotten', iconKey: 'bank' }),
  buildItem({ id: 'open', dueAt: '2027-01-08T09:30:00.000Z', notificationId: 'other-phone' }),
]);

async function renderBackup(setup: AppSetup = {}) {
  const app = await renderSettings(setup);
  await pressControl(/^Backup/);
  return app;
}

async function pickFile(
  app: RenderedApp,
  pickedFile: PickedFile | null = createPickedFile(BACKUP_TEXT),
) {
  app.share.state.setState({ pickedFile });
  await pressControl(/^Import a backup/);
}

describe('export', () => {
  test('passes a dated file to the share sheet', async () => {
    const app = await renderBackup();

    await pressControl(/^Export a backup/);

    expect(app.share.state.getState().sharedFiles).toMatchObject([
      { fileName: 'itta-backup-2027-01-08.json' },
    ]);
  });

  test('carries History to a new phone, without the old calendar link', async () => {
    const oldApp = await renderBackup(buildSyncedTaskSetup());
    await pressControl(/^Export a backup/);
    const { json } = oldApp.share.state.getState().sharedFiles[0]!;
    await screen.unmount();

    await pickFile(await renderBackup(), createPickedFile(json));
    await pressControl('Import');
    await pressControl('Back');
    await openTab('History');

    expectControl('Call dentist, Call · Tomorrow 10:00 AM, Not in calendar');
  });

  test('reports a failure', async () => {
    const app = await renderBackup();
    app.share.shareJsonFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl(/^Export a backup/);

    expectText('The backup could not be made. Please try again.');
  });
});

describe('import', () => {
  test('previews the counts', async () => {
    await pickFile(await renderBackup());

    expectLabel('Answered tasks to add, 2');
    expectLabel('Pending tasks to add, 1');
    expectLabel('Already on this phone, 0');
  });

  test('counts damaged records in the preview', async () => {
    const text = BACKUP_TEXT.replace('"items":[', '"items":[42,');

    await pickFile(await renderBackup(), createPickedFile(text));

    expectLabel('Damaged, left out, 1');
  });

  test('changes nothing when the preview is cancelled', async () => {
    const app = await renderBackup();
    await pickFile(app);

    await pressControl('Cancel');

    expectControl(/^Import a backup/);
    expect(readStoredItems(app)).toEqual([]);
  });

  test('shows no error when the file picker is closed', async () => {
    await pickFile(await renderBackup(), null);

    expectControl(/^Import a backup/);
    expectNoText(/Nothing was changed/);
  });

  test('adds to the items on this phone and reports how many', async () => {
    const app = await renderBackup({ items: [buildItem({ id: 'local' })] });
    await pickFile(app);

    await pressControl('Import');

    expectText('Backup imported. Tasks added: 3');
    expect(listIds(readStoredItems(app)).sort()).toEqual([
      'forgotten',
      'local',
      'open',
      'recalled',
    ]);
  });

  test('schedules once an item that has the other phone’s notificationId', async () => {
    const app = await renderBackup({ settings: { followUpsEnabled: false } });
    await pickFile(app);

    await pressControl('Import');

    expect(describeArmed(app)).toEqual(['first.open 09:30']);
  });

  test('adds nothing the second time', async () => {
    const app = await renderBackup();
    await pickFile(app);
    await pressControl('Import');

    await pickFile(app);
    expectLabel('Already on this phone, 3');
    await pressControl('Import');

    expectText('Backup imported. Tasks added: 0');
  });

  test('shows progress in place of the actions while the file is read', async () => {
    await pickFile(await renderBackup(), { sizeBytes: 1, readText: () => new Promise(() => {}) });

    expectControl('Reading the backup…', 'progressbar');
    expect(listControlNames()).toEqual(['Back']);
  });

  test.each([
    [/cut short or damaged/, createPickedFile(BACKUP_TEXT.slice(0, -20))],
    [/not an Itta backup/, createPickedFile('{"notes":[]}')],
    [
      /A newer Itta made/,
      createPickedFile(BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2')),
    ],
    [/larger than 64 MB/, { ...createPickedFile(BACKUP_TEXT), sizeBytes: 64 * 1024 * 1024 + 1 }],
    [/could not be opened/, { sizeBytes: 1, readText: () => Promise.reject(new Error('EACCES')) }],
  ])('refuses a file with the message %s and changes nothing', async (expectedText, file) => {
    const app = await renderBackup({ items: [buildItem()] });
    const storedValues = new Map(app.storage.values);

    await pickFile(app, file);

    expectText(expectedText);
    expect(app.storage.values).toEqual(storedValues);
  });
});
