import { device, emitResponse, tapNotification } from './nativeNotifications';
import { scheduleAndDeliver, setUpNotifier } from './notifierFixtures';

jest.mock('expo', () =>
  require('./nativeModules').createExpoMock(require('./nativeNotifications').nativeModules),
);

let notifier;

beforeEach(async () => {
  notifier = await setUpNotifier();
});

function recordResponses() {
  const responses = [];
  const unsubscribe = notifier.addResponseListener((response) => responses.push(response));
  return { responses, unsubscribe };
}

describe('response listener', () => {
  beforeEach(() => scheduleAndDeliver(notifier, { itemId: 'a', notificationId: 'a.first' }));

  test('reports a tap as open', () => {
    const { responses } = recordResponses();

    tapNotification('a.first');

    expect(responses).toEqual([{ notificationId: 'a.first', itemId: 'a', action: 'open' }]);
  });

  test('reports the action button as snooze', () => {
    const { responses } = recordResponses();

    tapNotification('a.first', 'snooze');

    expect(responses).toEqual([{ notificationId: 'a.first', itemId: 'a', action: 'snooze' }]);
  });

  test('removes a snoozed notification from the tray', () => {
    recordResponses();

    tapNotification('a.first', 'snooze');

    expect([...device.tray.keys()]).toEqual([]);
  });

  test('reports a null item id for the test notification', async () => {
    await scheduleAndDeliver(notifier, { itemId: null, notificationId: 'test' });
    const { responses } = recordResponses();

    tapNotification('test');

    expect(responses).toEqual([{ notificationId: 'test', itemId: null, action: 'open' }]);
  });

  test('reports the tap that launched the app', () => {
    tapNotification('a.first');

    const { responses } = recordResponses();

    expect(responses).toEqual([{ notificationId: 'a.first', itemId: 'a', action: 'open' }]);
  });

  test('clears the launch response', () => {
    tapNotification('a.first');

    recordResponses();

    expect(device.lastResponse).toBeNull();
  });

  test('reports the launch response once when its event arrives after subscribing', () => {
    const launchResponse = tapNotification('a.first');
    const { responses } = recordResponses();

    emitResponse(launchResponse);

    expect(responses).toHaveLength(1);
  });

  test('does not replay a reported response to the next listener', () => {
    const { unsubscribe } = recordResponses();
    tapNotification('a.first');
    unsubscribe();

    expect(recordResponses().responses).toEqual([]);
  });

  test('reports a second snooze of the same notification id', async () => {
    const { responses } = recordResponses();
    tapNotification('a.first', 'snooze');
    await scheduleAndDeliver(notifier, { dueAt: new Date('2027-01-08T10:10:00.000Z') });

    tapNotification('a.first', 'snooze');

    expect(responses.map(({ action }) => action)).toEqual(['snooze', 'snooze']);
  });

  test('reports nothing after unsubscribing', () => {
    const { responses, unsubscribe } = recordResponses();
    unsubscribe();

    tapNotification('a.first');

    expect(responses).toEqual([]);
  });
});

describe('received listener', () => {
  beforeEach(() => {
    device.isForeground = true;
  });

  test('runs for a delivery in the foreground', async () => {
    const listener = jest.fn();
    notifier.addReceivedListener(listener);

    await scheduleAndDeliver(notifier);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not run after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = notifier.addReceivedListener(listener);
    unsubscribe();

    await scheduleAndDeliver(notifier);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('dismisses every delivered notification of one item and no other', async () => {
  await scheduleAndDeliver(notifier, { itemId: 'a', notificationId: 'a.first' });
  await scheduleAndDeliver(notifier, { itemId: 'a', notificationId: 'a.followUp' });
  await scheduleAndDeliver(notifier, { itemId: 'ab', notificationId: 'ab.first' });
  await scheduleAndDeliver(notifier, { itemId: null, notificationId: 'test' });

  await notifier.dismiss('a');

  expect([...device.tray.keys()]).toEqual(['ab.first', 'test']);
});
