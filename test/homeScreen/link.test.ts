import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { pressControl } from '../support/renderApp';
import { readStoredItems } from '../support/storeQueries';

import { launchWithLauncher } from './launchWithLauncher';

const MEDICINE_URL = 'itta://capture/medicine';
const UNKNOWN_ICON_MESSAGE = 'Itta has no such picture. Nothing was set aside.';

async function startWithUrl(url, setup = {}) {
  return launchWithLauncher({ ...setup, url });
}

async function openWhileRunning(url, setup = {}) {
  const app = await launchWithLauncher(setup);
  await app.openUrl(url);
  return app;
}

describe.each([
  ['on a cold start', startWithUrl],
  ['in the running app', openWhileRunning],
])('%s', (_, openLink) => {
  test('a link stores one item', async () => {
    const app = await openLink(MEDICINE_URL);

    expect(app.listStoredItems()).toEqual(['medicine pending']);
  });

  test("Undo cancels a link's item", async () => {
    const app = await openLink(MEDICINE_URL);

    await pressControl('Undo');

    expect(app.listStoredItems()).toEqual(['medicine cancelled']);
  });

  test('query parameters change nothing', async () => {
    const app = await openLink(`${MEDICINE_URL}?iconKey=call&delayMin=1&hint=x`);

    expect(readStoredItems(app)).toMatchObject([{ iconKey: 'medicine', delaySeconds: 3600 }]);
    expect(readStoredItems(app)[0].hint).toBeUndefined();
  });

  test.each(['itta://capture/banana', 'itta://capture/%E0%A4%A', 'itta://capture'])(
    '%s shows a message and stores nothing',
    async (url) => {
      const app = await openLink(url);

      expect(screen.getByText(UNKNOWN_ICON_MESSAGE)).toBeOnTheScreen();
      expect(app.listStoredItems()).toEqual([]);
    },
  );

  test.each(['itta://nowhere/%E0%A4%A?x=%', 'itta://[', 'itta://%'])(
    '%s opens the not-found screen',
    async (url) => {
      await openLink(url);

      expect(screen.getByText('There is nothing at this link.')).toBeOnTheScreen();
    },
  );

  test.each(['itta://recall/early', 'itta://detail/early', 'itta://recall/%E0%A4%A'])(
    '%s returns to Capture, because no such item is due',
    async (url) => {
      await openLink(url, { items: [buildItem({ id: 'early' })] });

      expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
    },
  );

  test('a malformed URL inside the query leaves the app on Capture', async () => {
    await openLink('itta://expo-development-client/?url=http://[');

    expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
  });

  test('a link opens Recall for a due item', async () => {
    await openLink('itta://recall/ready', { items: [buildItem({ id: 'ready', status: 'due' })] });

    expect(screen.getByRole('button', { name: 'I remember' })).toBeOnTheScreen();
  });

  test('a link stores its item before the intro is finished', async () => {
    const app = await openLink(MEDICINE_URL, { settings: { onboardingDone: false } });

    expect(app.listStoredItems()).toEqual(['medicine pending']);
  });
});

test.each(['itta://settings', 'itta://about'])(
  'a link leaves %s for Capture with Undo',
  async (url) => {
    const app = await launchWithLauncher({ url });

    await app.openUrl(MEDICINE_URL);

    expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  },
);

test('a remount does not repeat the launch link', async () => {
  const app = await launchWithLauncher({ url: MEDICINE_URL });

  await app.remount();

  expect(app.listStoredItems()).toEqual(['medicine pending']);
});

test('going back to Capture does not repeat the link', async () => {
  const app = await launchWithLauncher({ url: MEDICINE_URL });
  await pressControl('1 pending');

  await act(async () => router.back());

  expect(app.listStoredItems()).toEqual(['medicine pending']);
});

test('the same link captures again when it is opened again', async () => {
  const app = await launchWithLauncher({ url: MEDICINE_URL });

  await app.openUrl(MEDICINE_URL);

  expect(app.listStoredItems()).toEqual(['medicine pending', 'medicine pending']);
});
