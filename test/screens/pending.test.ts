import type { PostponedItem } from '@/domain/item';

import { buildItem } from '../support/buildItem';
import { advanceTime, type AppSetup, pressControl, renderApp } from '../support/renderApp';
import { reopenApp } from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  listControlNames,
} from '../support/screenQueries';
import { describeArmed, readStoredItems } from '../support/storeQueries';

const CANCEL_BUTTON = 'Cancel the task with a telephone handset';

/** Leaves the clock at 09:00:00. */
async function renderPending(items: PostponedItem[], setup: AppSetup = {}) {
  const app = await renderApp({ ...setup, items });
  await pressControl(/pending/);
  await reopenApp(app, '2027-01-08T09:00:00Z');
  return app;
}

describe('list', () => {
  test('has an empty state that leads to Capture', async () => {
    await renderPending([]);
    expectText('Nothing is waiting. Tap a picture to set a task aside.');

    await pressControl('Go to Capture');

    expectPathname('/');
  });

  test('shows the creation time and a countdown', async () => {
    await renderPending([buildItem()]);

    expectText('Set at 9:00 AM');
    expectText('60:00');
  });

  test('adds the date to a creation time on an earlier day', async () => {
    await renderPending([buildItem({ status: 'due', createdAt: '2027-01-07T20:15:00.000Z' })]);

    expectText('Set Jan 7, 8:15 PM');
  });

  test('follows the system’s 24-hour setting', async () => {
    await renderPending([buildItem()], { system: { is24Hour: true } });

    expectText('Set at 09:00');
  });

  test('describes each picture, with due items first and then the soonest', async () => {
    await renderPending([
      buildItem({ iconKey: 'drive', dueAt: '2027-01-08T11:00:00.000Z' }),
      buildItem({ iconKey: 'call' }),
      buildItem({ iconKey: 'clean', status: 'due' }),
    ]);

    expect(listControlNames('button', /Set at/)).toEqual([
      'Recall now, a broom, Set at 8:00 AM',
      'Opens at 10:00 AM, a telephone handset, Set at 9:00 AM',
      'Opens at 11:00 AM, a red car, Set at 9:00 AM',
    ]);
  });

  test('neither shows nor speaks a label or a hint, in the list or in the question', async () => {
    await renderPending([
      buildItem({ hint: 'dentist' }),
      buildItem({ iconKey: 'medicine', status: 'due' }),
    ]);

    await pressControl(CANCEL_BUTTON);

    expectNoText(/\b(call|medicine|dentist)\b/i);
  });
});

describe('countdown', () => {
  test('rounds up and ticks each second', async () => {
    await renderPending([buildItem()]);

    await advanceTime(999);
    expectText('60:00');
    await advanceTime(1);

    expectText('59:59');
  });

  test('shows hours above one hour', async () => {
    await renderPending([buildItem({ dueAt: '2027-01-08T10:30:00.000Z' })]);

    expectText('1:30:00');
  });

  test('is correct on return from the background', async () => {
    const app = await renderPending([buildItem()]);

    await reopenApp(app, '2027-01-08T09:47:30Z');

    expectText('12:30');
  });

  test('becomes due in the second in which it ends, without a notification', async () => {
    await renderPending([buildItem({ dueAt: '2027-01-08T09:00:07.000Z' })], {
      notifier: { permission: 'denied' },
    });

    await advanceTime(6999);
    expectText('00:01');
    await advanceTime(1);

    expectControl(/^Recall now/);
  });
});

describe('tapping a row', () => {
  test('opens Recall when the item is due', async () => {
    await renderPending([buildItem({ id: 'due', status: 'due' })]);

    await pressControl(/^Recall now/);

    expectPathname('/recall/due');
  });

  test('says when an earlier item opens', async () => {
    await renderPending([buildItem()]);

    await pressControl(/^Opens/);

    expectText('Not yet. It opens at 10:00 AM.');
  });

  test('names the date when the item opens on a later day', async () => {
    await renderPending([buildItem({ dueAt: '2027-01-09T08:00:00.000Z' })]);

    await pressControl(/^Opens/);

    expectText('Not yet. It opens on Jan 9 at 8:00 AM.');
  });
});

describe('the cancel button', () => {
  test('asks first, and "Keep it" keeps the item', async () => {
    const app = await renderPending([buildItem()]);
    await pressControl(CANCEL_BUTTON);
    expectText('Cancel this task?');

    await pressControl('Keep it');

    expect(readStoredItems(app)).toMatchObject([{ status: 'pending' }]);
  });

  test('cancels that item and its notifications on confirmation', async () => {
    const app = await renderPending([buildItem({ id: 'kept', iconKey: 'drive' }), buildItem()], {
      settings: { followUpsEnabled: false },
    });
    await pressControl(CANCEL_BUTTON);

    await pressControl('Cancel task');

    expectNoText(/a telephone handset/);
    expect(readStoredItems(app)).toMatchObject([{ status: 'pending' }, { status: 'cancelled' }]);
    expect(describeArmed(app)).toEqual(['first.kept 10:00']);
  });
});
