import { buildItem } from '../support/buildItem';
import { pressControl } from '../support/renderApp';
import { navigateBack, renderDetailForm, reopenApp, saveDetail } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  listControlNames,
} from '../support/screenQueries';
import { describeArmed, listArmed, listEvents, readStoredItems } from '../support/storeQueries';

async function renderResult(setup: Parameters<typeof renderDetailForm>[0] = {}) {
  const app = await renderDetailForm(setup);
  await saveDetail('Call dentist');
  return app;
}

describe('calendar state', () => {
  test('a written event is confirmed, and no local alarm remains', async () => {
    const app = await renderResult();

    expectText('Call – Call dentist');
    expectText('In your calendar');
    expect(listArmed(app)).toEqual([]);
  });

  test('the item is stored as recalled while the permission prompt is unanswered', async () => {
    const app = await renderDetailForm();
    app.calendar.requestPermission = () => new Promise(() => {});

    await saveDetail();

    expectText('Updating calendar…');
    expectNoText('Retry');
    expect(readStoredItems(app)).toMatchObject([{ status: 'recalled' }]);
  });

  test('with the toggle off, the app rings the alarm itself', async () => {
    const app = await renderDetailForm();
    await pressControl(/^Add to calendar/, 'switch');

    await saveDetail();

    expectText('Not in calendar');
    expectText('Itta rings the alarm itself');
    expect(describeArmed(app)).toEqual(['alarm.due 10:00']);
  });

  test('no alarm is promised when notifications are denied too', async () => {
    await renderResult({ calendar: { permission: 'denied' }, notifier: { permission: 'denied' } });

    expectNoText('Itta rings the alarm itself');
    expectControl('Turn on notifications');
  });

  test('a declined prompt explains how to allow access and links to system settings', async () => {
    const app = await renderResult({ calendar: { promptAnswer: 'denied' } });
    expectText('Calendar not allowed');
    expectText('To add it, allow calendar access for Itta in system settings, then tap Retry.');

    await pressControl('Open system settings');

    expect(app.system.state.getState().openedSettings).toEqual(['app']);
  });

  test('Retry is offered once access is allowed, and writes the event', async () => {
    const app = await renderResult({ calendar: { permission: 'denied' } });
    expectNoText('Retry');
    app.calendar.state.setState({ permission: 'granted' });
    await reopenApp(app);

    await pressControl('Retry');

    expectText('In your calendar');
    expect(listEvents(app)).toHaveLength(1);
  });

  test('a failed write can be retried', async () => {
    const app = await renderResult({ calendar: { isFailing: true } });
    expectText('Not added');
    app.calendar.state.setState({ isFailing: false });

    await pressControl('Retry');

    expectText('In your calendar');
  });

  test('a retry that fails says so', async () => {
    await renderResult({ calendar: { isFailing: true } });

    await pressControl('Retry');

    expectText('That did not work. Please try again.');
  });
});

describe('score', () => {
  test('includes the item that was just saved', async () => {
    await renderResult({ items: buildAnswers({ recalled: 1, forgotten: 1 }) });

    expectText('67% today');
    expectText('2 of 3 remembered');
  });

  test('is replaced by a note for a demo item', async () => {
    await renderResult({ item: { isDemo: true } });

    expectText('Demo tasks are not scored.');
    expectNoText(/% today/);
  });
});

describe('actions', () => {
  test('Done is the only one when no other item is due, and returns to Capture', async () => {
    await renderResult({ items: [buildItem()] });
    expect(listControlNames()).toEqual(['Done']);

    await pressControl('Done');

    expectPathname('/');
    expectNoText('You have already answered this one');
  });

  test('the system’s back action returns to Capture and not to the form', async () => {
    await renderResult();

    await navigateBack();

    expectPathname('/');
  });

  test('Next opens Recall for the item that has been due longest', async () => {
    const app = await renderDetailForm({
      items: [
        buildItem({ id: 'later', dueAt: '2027-01-08T09:20:00.000Z' }),
        buildItem({ id: 'earlier', dueAt: '2027-01-08T09:10:00.000Z' }),
      ],
    });
    await reopenApp(app, '2027-01-08T09:30:00Z');
    await saveDetail();

    await pressControl('Next');

    expectPathname('/recall/earlier');
  });

  test('"Turn demo mode off" after a demo item returns to Capture with the real delay', async () => {
    await renderResult({ item: { isDemo: true }, settings: { demoMode: true } });

    await pressControl('Turn demo mode off');

    expectText('in 60 min');
  });

  test('"Turn demo mode off" is not offered after a real item', async () => {
    await renderResult({ settings: { demoMode: true } });

    expect(listControlNames()).toEqual(['Done']);
  });
});
