import * as glyphModule from '@/components/Glyph';
import * as textModule from '@/components/Text';

import { buildItem } from '../support/buildItem';
import {
  advanceTime,
  type AppSetup,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../support/renderApp';
import { openTab, setForeground } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import { buildPendingItems } from '../support/storeItems';

const textSpy = jest.spyOn(textModule, 'Text');
const glyphSpy = jest.spyOn(glyphModule, 'Glyph');

/** Returns the text of each `Text` and the key of each `Glyph` that renders during `action`. */
async function recordRenders(action: () => Promise<unknown>) {
  textSpy.mockClear();
  glyphSpy.mockClear();
  await action();
  return {
    texts: textSpy.mock.calls.map(([props]) => props.children),
    iconKeys: glyphSpy.mock.calls.map(([props]) => props.iconKey),
  };
}

describe('re-rendering', () => {
  test('a launch renders each of the 20 tiles', async () => {
    const { iconKeys } = await recordRenders(renderApp);

    expect(new Set(iconKeys).size).toBe(20);
  });

  test('a capture and the end of its banner re-render no tile', async () => {
    await renderApp();

    const { texts, iconKeys } = await recordRenders(async () => {
      await pressControl('Call');
      await advanceTime(2000);
    });

    expect(texts).toContain('Undo');
    expect(iconKeys).toEqual([]);
  });

  test('a capture re-renders no History row', async () => {
    await renderApp({ items: buildAnswers({ recalled: 3 }), initialUrl: '/history' });
    await openTab('Capture');

    const { texts } = await recordRenders(() => pressControl('Bank'));

    expect(texts).not.toContain('Call dentist');
  });

  test('a countdown tick re-renders only countdown text', async () => {
    await renderApp({ items: buildPendingItems(2), initialUrl: '/pending' });

    const renders = await recordRenders(() => advanceTime(1000));

    expect(renders).toEqual({ texts: ['00:59', '01:59'], iconKeys: [] });
  });

  test('the 30-second due check re-renders nothing when nothing is due', async () => {
    await renderApp({ items: [buildItem()] });

    const renders = await recordRenders(() => advanceTime(30_000));

    expect(renders).toEqual({ texts: [], iconKeys: [] });
  });
});

describe('timers', () => {
  // With notifications denied, the fake notifier has no timer of its own.
  const setup: AppSetup = {
    notifier: { permission: 'denied' },
    items: [
      buildItem(),
      buildItem({ id: 'due', status: 'due' }),
      ...buildAnswers({ recalled: 10 }),
    ],
  };

  async function countBackgroundTimers(app: RenderedApp) {
    await setForeground(app, false);
    // Lets the toast's 200 ms exit animation finish.
    await advanceTime(250);
    return jest.getTimerCount();
  }

  test.each(['/', '/pending', '/recall/due', '/detail/due', '/dashboard', '/history', '/settings'])(
    'none runs in the background on %s',
    async (initialUrl) => {
      const app = await renderApp({ ...setup, initialUrl });
      expect(jest.getTimerCount()).toBeGreaterThan(0);

      expect(await countBackgroundTimers(app)).toBe(0);
    },
  );

  test('none runs in the background after a capture', async () => {
    const app = await renderApp(setup);
    await pressControl('Call');

    expect(await countBackgroundTimers(app)).toBe(0);
  });

  test('none runs in the background after a toast', async () => {
    const app = await renderApp({ ...setup, initialUrl: '/pending' });
    await pressControl(/^Opens at/);

    expect(await countBackgroundTimers(app)).toBe(0);
  });
});
