import { fireEvent, screen } from 'expo-router/testing-library';

import { type AppSetup, pressControl, renderApp, waitUntilInteractive } from '../support/renderApp';
import { typeText } from '../support/screenActions';
import { longPressControl } from '../support/screenGestures';
import {
  expectControl,
  expectText,
  getControl,
  listControlNames,
  queryOpenSheet,
} from '../support/screenQueries';
import { readStoredItems } from '../support/storeQueries';

const HINT_FIELD = 'Hint, shown after you answer';

async function renderDelaySheet(setup: AppSetup = {}) {
  const app = await renderApp(setup);
  await longPressControl('Bank');
  return app;
}

describe('opening and closing', () => {
  test('a long press offers five presets and Custom, and captures nothing', async () => {
    const app = await renderApp();

    await longPressControl('Bank');

    expect(listControlNames().slice(0, 6)).toEqual([
      '15 min',
      '30 min',
      '60 min',
      '2 hours',
      '4 hours',
      'Custom',
    ]);
    expect(readStoredItems(app)).toEqual([]);
  });

  test('a screen reader opens it with a named action', async () => {
    await renderApp();
    const tile = getControl('Bank');
    const [action] = tile.props.accessibilityActions;

    await fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

    expect(action.label).toBe('Choose when to be asked');
    expectControl('When should I ask?', 'heading');
  });

  test('Cancel closes it without a capture', async () => {
    await renderDelaySheet();

    await pressControl('Cancel');

    expectControl('0 pending');
  });

  test('the Android back button closes it without a capture', async () => {
    await renderDelaySheet();

    await fireEvent(queryOpenSheet()!, 'requestClose');
    await waitUntilInteractive();

    expectControl('0 pending');
  });
});

describe('presets', () => {
  test.each([
    ['15 min', 900],
    ['30 min', 1800],
    ['60 min', 3600],
    ['2 hours', 7200],
    ['4 hours', 14_400],
  ])('%s captures with delaySeconds %i', async (preset, delaySeconds) => {
    const app = await renderDelaySheet();

    await pressControl(preset);

    expect(readStoredItems(app)).toMatchObject([{ iconKey: 'bank', delaySeconds }]);
  });

  test('the choice applies to one item only', async () => {
    const app = await renderDelaySheet();
    await pressControl('15 min');

    await pressControl('Bank');

    expect(readStoredItems(app)).toMatchObject([{ delaySeconds: 900 }, { delaySeconds: 3600 }]);
  });

  test('demo mode overrides the choice, and the sheet says so', async () => {
    const app = await renderDelaySheet({ settings: { demoMode: true } });
    expectText('Demo mode is on, so I’ll ask in 5 seconds whichever you choose.');

    await pressControl('4 hours');

    expect(readStoredItems(app)).toMatchObject([{ delaySeconds: 5, isDemo: true }]);
  });
});

describe('Custom', () => {
  test.each([
    ['1', 60],
    ['1440', 86_400],
    [' 045 ', 2700],
    ['９０', 5400],
  ])('accepts "%s" as delaySeconds %i', async (text, delaySeconds) => {
    const app = await renderDelaySheet();
    await pressControl('Custom');

    await typeText('Minutes', text);
    await pressControl('Set aside');

    expect(readStoredItems(app)).toMatchObject([{ delaySeconds }]);
  });

  test.each(['0', '1441', '1.5', 'ten'])('rejects "%s" with the range', async (text) => {
    await renderDelaySheet();
    await pressControl('Custom');

    await typeText('Minutes', text);

    expectControl('Enter a whole number from 1 to 1440.', 'alert');
    expect(getControl('Set aside')).toBeDisabled();
  });

  test.each([
    ['20', 1],
    ['0', 0],
  ])('the return key with "%s" stores %i items', async (text, expectedCount) => {
    const app = await renderDelaySheet();
    await pressControl('Custom');
    await typeText('Minutes', text);

    await fireEvent(screen.getByDisplayValue(text), 'submitEditing');

    expect(readStoredItems(app)).toHaveLength(expectedCount);
  });
});

describe('hint', () => {
  test('is stored with its item and not carried to the next', async () => {
    const app = await renderDelaySheet();
    await pressControl('Add a hint');
    await typeText(HINT_FIELD, ' gas bill ');
    await pressControl('30 min');

    await longPressControl('Gift');
    await pressControl('30 min');

    expect(readStoredItems(app).map(({ hint }) => hint)).toEqual(['gas bill', undefined]);
  });

  test('blocks the capture at 31 characters', async () => {
    await renderDelaySheet();
    await pressControl('Add a hint');

    await typeText(HINT_FIELD, 'a'.repeat(31));

    expectControl('Keep the hint to 30 characters.', 'alert');
    expect(getControl('30 min')).toBeDisabled();
  });
});
