import { fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { pressQuickly } from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectText,
  getControl,
  recordAnnouncements,
} from '../support/screenQueries';
import { listArmed, readStoredItems } from '../support/storeQueries';

test('replaces the header text with the delay and Undo', async () => {
  await renderApp();

  await pressControl('Call');

  expectControl('Set aside. Back in 60:00', 'heading');
  expectControl('Undo');
  expectNoText('in 60 min');
});

test('is outside the scrolling grid', async () => {
  await renderApp();

  await pressControl('Other');

  const grid = within(screen.container.queryAll(({ type }) => type === 'RCTScrollView')[0]!);
  expect(grid.getByRole('button', { name: 'Other' })).toBeOnTheScreen();
  expect(grid.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test.each([
  [0, 2000],
  [10_000, 10_000],
])(
  'with an accessibility timeout of %i ms, lasts %i ms',
  async (accessibleTimeoutMs, expectedMs) => {
    await renderApp({ system: { accessibleTimeoutMs } });
    await fireEvent.press(getControl('Call'));

    await advanceTime(expectedMs - 1);
    expectControl('Undo');
    await advanceTime(1);

    expectNoText('Undo');
    expectText('in 60 min');
  },
);

test('gives a second capture its own 2 seconds', async () => {
  await renderApp();
  await pressControl('Call');

  await fireEvent.press(getControl('Bank'));
  await advanceTime(1999);

  expectControl('Undo');
});

test('announces each capture to a screen reader', async () => {
  await renderApp();
  const announcements = recordAnnouncements();

  await pressControl('Call');
  await pressControl('Bank');

  expect(announcements).toEqual([
    'Set aside. I’ll ask you in 1 h.',
    'Set aside. I’ll ask you in 1 h.',
  ]);
});

test('Undo cancels only the latest of two quick captures', async () => {
  const app = await renderApp({ settings: { followUpsEnabled: false } });
  await pressQuickly('Medicine');
  await pressQuickly('Call');

  await pressControl('Undo');

  const items = readStoredItems(app);
  expect(items).toMatchObject([
    { iconKey: 'medicine', status: 'pending' },
    { iconKey: 'call', status: 'cancelled' },
  ]);
  expect(listArmed(app)).toMatchObject([{ itemId: items[0]!.id }]);
  expectNoText('Undo');
});

test.each([
  ['Call', 'Set aside until 8:00 AM'],
  ['Medicine', 'Set aside. Back in 60:00'],
])('in quiet hours, %s is confirmed with "%s"', async (label, expectedText) => {
  await renderApp({ now: '2027-01-08T23:30:00Z', settings: { quietHoursEnabled: true } });

  await pressControl(label);

  expectControl(expectedText, 'heading');
});
