import { act, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { buildItem } from '../support/buildItem';
import {
  createDevice,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  waitUntilInteractive,
} from '../support/renderApp';
import {
  openTab,
  renderSettings,
  reopenApp,
  selectOption,
  tapNotification,
} from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectText,
  getControl,
  listControlNames,
} from '../support/screenQueries';
import { listArmed, listEvents } from '../support/storeQueries';

describe('language', () => {
  test('Korean applies at once', async () => {
    await renderSettings();

    await selectOption(/^Language/, '한국어');

    expect(listControlNames('tab')).toEqual(['담기', '기억 점수', '기록', '설정']);
  });

  test('Korean applies to notifications that are already scheduled', async () => {
    const app = await renderSettings({
      items: [buildItem()],
      settings: { followUpsEnabled: false },
    });

    await selectOption(/^Language/, '한국어');

    expect(listArmed(app)).toMatchObject([{ title: '떠올릴 시간이에요' }]);
  });

  test('the choice overrides the phone’s language after a restart', async () => {
    const app = await renderSettings({ system: { language: 'ko' } });
    await selectOption(/^언어/, 'English');

    await restartApp(app);

    expectControl('Medicine');
  });

  test('the cycle runs in Korean, and the event title has no word joiners', async () => {
    const app = await renderApp({ settings: { language: 'ko' } });
    await pressControl('전화');
    await reopenApp(app, '2027-01-08T10:02:30Z');
    await tapNotification(app);
    expectText('1시간 2분 전에 담았어요');
    expectNoText(/전화/);

    await pressControl('기억나요');
    await pressControl('다시 전화하기');
    await pressControl('저장');

    expect(listEvents(app)).toMatchObject([{ title: '전화 – 다시 전화하기' }]);
  });
});

describe('theme', () => {
  test('defaults to the system’s', async () => {
    await renderSettings();

    expectControl('Theme, System');
  });

  test.each([
    ['light', 'Dark', 'dark', '#ECECF6'],
    ['dark', 'Light', 'light', '#16172B'],
  ] as const)(
    'changing from %s to %s recolours text and native views',
    async (theme, optionName, expectedTheme, expectedColor) => {
      const app = await renderSettings({ settings: { theme } });

      await selectOption(/^Theme/, optionName);

      expect(getControl('Settings', 'heading')).toHaveStyle({ color: expectedColor });
      expect(app.system.state.getState().appliedTheme).toBe(expectedTheme);
    },
  );
});

describe('text size', () => {
  function NarrowSafeAreaProvider(props: PropsWithChildren) {
    const frame = { x: 0, y: 0, width: 320, height: 640 };
    const insets = { top: 24, bottom: 0, left: 0, right: 0 };
    return <SafeAreaProvider initialMetrics={{ frame, insets }} {...props} />;
  }

  function renderLargeText() {
    const device = createDevice({ system: { fontScale: 2 } });
    return launchApp({ ...device, SafeAreaProvider: NarrowSafeAreaProvider });
  }

  test('follows the system while the app is open', async () => {
    const app = await renderApp();

    await act(async () => app.system.state.setState({ fontScale: 2 }));

    expect(screen.getByText('Medicine')).toHaveStyle({ fontSize: 30 });
  });

  test('at 320 pt and 200%, each History filter has scaled text and a 64 pt target', async () => {
    await renderLargeText();

    await openTab('History');

    for (const name of ['All', 'Recalled', 'Forgotten']) {
      expect(getControl(name, 'radio')).toHaveStyle({ minWidth: 64, minHeight: 64 });
      expect(screen.getByText(name)).toHaveStyle({ fontSize: 34 });
    }
  });

  test('at 320 pt and 200%, every control of the cycle is present', async () => {
    const app = await renderLargeText();
    await pressControl('Call');
    expectControl('Undo');
    await reopenApp(app, '2027-01-08T10:01:00Z');
    await waitUntilInteractive();
    await pressControl(/pending/);
    await pressControl(/^Recall now/);
    await pressControl('I remember');
    expectControl('Already done');

    await pressControl('Call back');
    await pressControl('Save');

    expectText('In your calendar');
  });
});

describe('favourite pictures', () => {
  async function renderFavorites() {
    const app = await renderSettings();
    await pressControl('Favourite pictures');
    return app;
  }

  test('default to the first two rows of the grid', async () => {
    await renderFavorites();

    expect(listControlNames('checkbox', /number/)).toEqual([
      'Medicine, number 1',
      'Call, number 2',
      'Groceries, number 3',
      'Drive, number 4',
      'Doctor, number 5',
      'Message, number 6',
      'Email, number 7',
      'Meet, number 8',
    ]);
  });

  test('refuse a ninth with a message', async () => {
    await renderFavorites();

    await pressControl('Bank', 'checkbox');

    expectText('Eight are chosen. Remove one first.');
    expect(getControl('Bank', 'checkbox')).not.toBeChecked();
  });

  test('keep the order of selection across a restart', async () => {
    const app = await renderFavorites();
    await pressControl(/^Medicine/, 'checkbox');
    await pressControl('Bank', 'checkbox');

    await restartApp(app, '/favorites');

    expect(getControl('Call, number 1', 'checkbox')).toBeChecked();
    expect(getControl('Bank, number 8', 'checkbox')).toBeChecked();
  });
});
