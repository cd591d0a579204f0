import { screen } from 'expo-router/testing-library';

import { pressControl } from '../support/renderApp';

import { launchWithLauncher } from './launchWithLauncher';

const MEDICINE_ID = 'itta://capture/medicine';

test("the shortcuts default to the grid's first row", async () => {
  const app = await launchWithLauncher();

  expect(app.listShortcutTitles()).toEqual([
    'Set aside: Medicine',
    'Set aside: Call',
    'Set aside: Groceries',
    'Set aside: Drive',
  ]);
});

test('the shortcuts follow the favourites, padded to four', async () => {
  const app = await launchWithLauncher();

  await app.updateSettings({ favoriteIconKeys: ['plants', 'call'] });

  expect(app.listShortcutTitles()).toEqual([
    'Set aside: Plants',
    'Set aside: Call',
    'Set aside: Medicine',
    'Set aside: Groceries',
  ]);
});

test('the shortcuts follow the language', async () => {
  const app = await launchWithLauncher();

  await app.updateSettings({ language: 'ko' });

  expect(app.listShortcutTitles()).toEqual(['약 담기', '전화 담기', '장보기 담기', '운전 담기']);
});

test('a shortcut that starts the app can be undone', async () => {
  const app = await launchWithLauncher({ shortcutId: MEDICINE_ID });

  await pressControl('Undo');

  expect(app.listStoredItems()).toEqual(['medicine cancelled']);
});

test('a remount does not replay the shortcut that started the app', async () => {
  const app = await launchWithLauncher({ shortcutId: MEDICINE_ID });

  await app.remount();

  expect(screen.getByRole('button', { name: '1 pending' })).toBeOnTheScreen();
});

test('a shortcut leaves another screen for Capture with Undo', async () => {
  const app = await launchWithLauncher({ url: 'itta://about' });

  await app.tapShortcut(MEDICINE_ID);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('the app captures without errors where the quick actions module is absent', async () => {
  const app = await launchWithLauncher({ hasQuickActions: false });

  await pressControl('Medicine');

  expect(app.listStoredItems()).toEqual(['medicine pending']);
  expect(app.services.loggedErrors).toEqual([]);
});
