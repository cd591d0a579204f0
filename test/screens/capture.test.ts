import { fireEvent, screen } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { pressQuickly, reopenApp } from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  getControl,
  listControlNames,
} from '../support/screenQueries';
import { buildPendingItems } from '../support/storeItems';
import { listArmed, readStoredItems } from '../support/storeQueries';

describe('grid', () => {
  test('has 20 icons in order, each with a shown and a spoken label', async () => {
    const expectedLabels = [
      ['Medicine', 'Call', 'Groceries', 'Drive'],
      ['Doctor', 'Message', 'Email', 'Meet'],
      ['Meal', 'Laundry', 'Clean', 'Trash'],
      ['Bank', 'Parcel', 'Papers', 'Gift'],
      ['Exercise', 'Plants', 'Family', 'Other'],
    ].flat();

    await renderApp();

    expect(listControlNames()).toEqual(['0 pending', ...expectedLabels]);
    for (const label of expectedLabels) expectText(label);
  });

  test('stores a tapped icon as an item that is due in one hour', async () => {
    const app = await renderApp();

    await pressControl('Drive');

    expect(readStoredItems(app)).toMatchObject([
      { iconKey: 'drive', status: 'pending', dueAt: '2027-01-08T10:00:00.750Z', isDemo: false },
    ]);
  });

  test('schedules a notification that carries the item id and no label', async () => {
    const app = await renderApp({ settings: { followUpsEnabled: false } });

    await pressControl('Drive');

    expect(listArmed(app)).toMatchObject([
      {
        itemId: readStoredItems(app)[0]!.id,
        title: 'Time to recall',
        body: 'Which task did you set aside 1 h ago?',
      },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with vibrate %s, a tap plays %i haptic pulses', async (vibrate, expectedCount) => {
    const app = await renderApp({ settings: { vibrate } });

    await pressControl('Call');

    expect(app.system.state.getState().hapticCount).toBe(expectedCount);
  });

  test.each([
    [699, '1 pending'],
    [700, '2 pending'],
  ])('a second tap on the same icon after %i ms leaves %s', async (intervalMs, expectedName) => {
    await renderApp();
    await fireEvent.press(getControl('Call'));
    await advanceTime(intervalMs);

    await pressControl('Call');

    expectControl(expectedName);
  });

  test('counts every quick tap on different icons', async () => {
    await renderApp();

    for (const label of ['Call', 'Bank', 'Gift']) await pressQuickly(label);

    expectControl('3 pending');
  });

  test('accepts the 500th open item and refuses the next with a message', async () => {
    await renderApp({ items: buildPendingItems(499) });
    await pressControl('Call');

    await pressControl('Bank');

    expectControl('500 pending');
    expectText('You have 500 tasks set aside. Recall or cancel one first.');
  });
});

describe('header', () => {
  test('shows the default delay', async () => {
    await renderApp({ settings: { defaultDelayMin: 45 } });

    expectText('in 45 min');
  });

  test('highlights the demo delay', async () => {
    await renderApp({ settings: { demoMode: true } });

    expect(screen.getByText('DEMO 5 s').parent).toHaveStyle({ backgroundColor: '#FCD34D' });
  });

  test('counts pending and due items, and no others', async () => {
    const statuses = ['pending', 'due', 'recalled', 'forgotten', 'cancelled'] as const;

    await renderApp({ items: statuses.map((status) => buildItem({ status })) });

    expectControl('2 pending, 1 ready to recall');
  });

  test('highlights the count once an item is due', async () => {
    const app = await renderApp({ items: [buildItem()] });
    expect(getControl('1 pending')).not.toHaveStyle({ backgroundColor: '#FFFFFF' });

    await reopenApp(app, '2027-01-08T10:00:00Z');

    expect(getControl('1 pending, 1 ready to recall')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });
});

describe('reminder warnings', () => {
  test.each([
    ['Turn on notifications', { permission: 'denied' }],
    ['Reminders are blocked', { isChannelBlocked: true }],
    ['Reminders may come late', { exactAlarms: 'denied' }],
    ['A reminder was not set', { isThrowing: true }],
  ] as const)('"%s" is shown with %j and opens Check reminders', async (warning, notifier) => {
    await renderApp({ items: [buildItem()], notifier });

    await pressControl(warning);

    expectPathname('/reminders');
  });

  test.each([{ permission: 'denied' }, { isThrowing: true }] as const)(
    'a capture with %j is due when the app is next opened',
    async (notifier) => {
      const app = await renderApp({ notifier });
      await pressControl('Call');

      await reopenApp(app, '2027-01-08T10:05:00Z');

      expectControl('1 pending, 1 ready to recall');
    },
  );

  test('the warning is removed on return from system settings', async () => {
    const app = await renderApp({ notifier: { permission: 'denied' } });

    app.notifier.state.setState({ permission: 'granted' });
    await reopenApp(app);

    expectNoText('Turn on notifications');
  });
});
