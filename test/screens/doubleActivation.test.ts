import { createPickedFile } from '../../dev/fakes/fakeShare';
import { buildItem } from '../support/buildItem';
import { createFreshDevice, launchApp, pressControl, renderApp } from '../support/renderApp';
import {
  DETAIL_FIELD,
  navigateBack,
  openTab,
  pressQuickly,
  pressTwice,
  renderDetailForm,
  renderRecall,
  renderSettings,
  typeText,
} from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import { longPressControl } from '../support/screenGestures';
import { expectControl, expectLabel, expectPathname, getControl } from '../support/screenQueries';
import { buildBackupText } from '../support/storeItems';
import { listEvents, readStoredItems } from '../support/storeQueries';

describe('two quick presses have the effect of one', () => {
  test('Save writes one event and opens one result', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');

    await pressTwice('Save');
    await navigateBack();

    expect(listEvents(app)).toHaveLength(1);
    expectPathname('/');
  });

  test('"I remember" opens one form', async () => {
    await renderRecall();

    await pressTwice('I remember');
    await pressControl('Back');

    expectPathname('/recall/due');
  });

  test('"I forgot" is scored once', async () => {
    await renderRecall();

    await pressTwice('I forgot');
    await pressControl('Done');
    await openTab('Dashboard');

    expectLabel('Forgotten: 1');
  });

  test('"Set it aside again" captures one item', async () => {
    await renderRecall();
    await pressControl('I forgot');

    await pressTwice('Set it aside again');

    expectControl('1 pending');
  });

  test('Undo cancels one item', async () => {
    await renderApp();
    await pressControl('Call');
    await pressControl('Bank');

    await pressTwice('Undo');

    expectControl('1 pending');
  });

  test('Retry writes one event', async () => {
    const items = [buildItem({ status: 'recalled', calendarSync: 'failed' })];
    const app = await renderApp({ items, initialUrl: '/history' });

    await pressTwice(/^Retry adding/);

    expect(listEvents(app)).toHaveLength(1);
  });

  test('Delete goes back one screen', async () => {
    await renderApp({ ...buildSyncedTaskSetup(), initialUrl: '/history' });
    await pressControl(/^Call dentist/);
    await pressControl('Delete');

    await pressTwice('Delete task and event');

    expectPathname('/history');
  });

  test('Import runs once', async () => {
    const app = await renderApp({ initialUrl: '/backup' });
    const importBackup = jest.spyOn(app.store.actions, 'importBackup');
    app.share.state.setState({ pickedFile: createPickedFile(buildBackupText([buildItem()])) });
    await pressControl(/^Import a backup/);

    await pressTwice('Import');

    expect(importBackup).toHaveBeenCalledTimes(1);
  });

  test('Export opens one share sheet', async () => {
    const app = await renderApp({ initialUrl: '/backup' });

    await pressTwice(/^Export a backup/);

    expect(app.share.state.getState().sharedFiles).toHaveLength(1);
  });

  test('Share opens one share sheet', async () => {
    const app = await renderApp({ initialUrl: '/share' });

    await pressTwice('Share');

    expect(app.share.state.getState().sharedTexts).toHaveLength(1);
  });

  test('a switch changes once', async () => {
    await renderSettings();

    await pressQuickly(/^Demo mode/, 'switch');
    await pressControl(/^Demo mode/, 'switch');

    expect(getControl(/^Demo mode/, 'switch')).toBeChecked();
  });

  test.each([
    ['/', /pending/],
    ['/pending', /^Recall now/],
    ['/history', /^Call dentist/],
    ['/settings', /^About Itta/],
  ])('on %s, the row %s opens one screen', async (initialUrl, rowName) => {
    const items = [buildItem({ status: 'due' }), buildItem({ status: 'recalled' })];
    await renderApp({ items, initialUrl });

    await pressTwice(rowName);
    await pressControl(/^(Back|Close)$/);

    expectPathname(initialUrl);
  });
});

describe('the second tap does not activate the control that appears under it', () => {
  test('Done, after "I forgot"', async () => {
    await renderRecall();

    await pressQuickly('I forgot');
    await pressControl('Done');

    expectPathname('/recall/due');
  });

  test('Done, after Save', async () => {
    await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');

    await pressQuickly('Save');
    await pressControl('Done');

    expectPathname('/saved/due');
  });

  test('the confirmation, after Delete', async () => {
    const app = await renderApp({ ...buildSyncedTaskSetup(), initialUrl: '/task/task' });

    await pressQuickly('Delete');
    await pressControl('Delete task and event');

    expect(readStoredItems(app)).toHaveLength(1);
  });

  test('a tab, after "Try it in 5 seconds"', async () => {
    await launchApp(createFreshDevice());

    await pressQuickly('Try it in 5 seconds');
    await openTab('History');

    expectPathname('/');
  });

  test('the count, after Undo in large text', async () => {
    await renderApp({ system: { fontScale: 2 } });
    await pressControl('Call');

    await pressQuickly('Undo');
    await pressControl('0 pending');

    expectPathname('/');
  });

  test('a History row, after its Retry', async () => {
    await renderApp({
      items: [buildItem({ status: 'recalled', calendarSync: 'failed' })],
      initialUrl: '/history',
    });

    await pressQuickly(/^Retry/);
    await pressControl(/^Call dentist/);

    expectPathname('/history');
  });

  test('a delay preset, after "Add a hint"', async () => {
    const app = await renderApp();
    await longPressControl('Bank');

    await pressQuickly('Add a hint');
    await pressControl('4 hours');

    expect(readStoredItems(app)).toEqual([]);
  });
});
