import { calendarGateway } from '../calendarGateway';

import { buildEventFields } from './calendarFixtures';
import { buildCalendar, device, LOCAL_SOURCE, resetDevice } from './nativeCalendar';
import { isAndroid } from './nativeModules';

jest.mock('expo', () =>
  require('./nativeModules').createExpoMock(require('./nativeCalendar').nativeModules),
);

beforeEach(resetDevice);

async function listCalendarIds() {
  return (await calendarGateway.listCalendars()).map(({ id }) => id);
}

describe('permission', () => {
  test.each(['undetermined', 'granted', 'denied'])('is reported as %s', async (permission) => {
    device.permission = permission;

    expect(await calendarGateway.getPermission()).toBe(permission);
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('a %s request resolves to %s', async (promptResult, expected) => {
    Object.assign(device, { permission: 'undetermined', promptResult });

    expect(await calendarGateway.requestPermission()).toBe(expected);
  });
});

describe('listCalendars', () => {
  test('names the account of each calendar that is not local', async () => {
    device.calendars.push(buildCalendar('2', { title: 'Home', source: LOCAL_SOURCE }));

    expect(await calendarGateway.listCalendars()).toEqual([
      { id: '1', title: 'Personal', accountName: 'user@example.com' },
      { id: '2', title: 'Home', accountName: null },
    ]);
  });

  test('puts the default calendar first', async () => {
    device.calendars.push(buildCalendar('2'), buildCalendar('3'));
    device.defaultCalendarId = '3';

    expect(await listCalendarIds()).toEqual(['3', '1', '2']);
  });

  test('lists the calendars of a phone that has no default calendar', async () => {
    device.defaultCalendarId = null;

    expect(await listCalendarIds()).toEqual(['1']);
  });

  test('omits a read-only calendar', async () => {
    device.calendars.push(buildCalendar('2', { allowsModifications: false }));

    expect(await listCalendarIds()).toEqual(['1']);
  });

  if (isAndroid) {
    test.each(['isVisible', 'isSynced'])('omits a calendar whose %s is false', async (field) => {
      device.calendars.push(buildCalendar('2', { [field]: false }));

      expect(await listCalendarIds()).toEqual(['1']);
    });

    test('uses the account name for a calendar without a title', async () => {
      device.calendars = [buildCalendar('1', { title: null })];

      expect(await calendarGateway.listCalendars()).toMatchObject([{ title: 'user@example.com' }]);
    });
  }
});

describe('createEvent', () => {
  test('writes to a new local calendar for a null calendarId', async () => {
    device.calendars = [];

    const eventId = await calendarGateway.createEvent(buildEventFields({ calendarId: null }));

    expect(await calendarGateway.listCalendars()).toEqual([
      { id: '100', title: 'Itta', accountName: null },
    ]);
    expect(device.events.get(eventId).calendarId).toBe('100');
  });

  test('creates the local calendar only once', async () => {
    device.calendars = [];

    await calendarGateway.createEvent(buildEventFields({ calendarId: null, itemId: 'a' }));
    await calendarGateway.createEvent(buildEventFields({ calendarId: null, itemId: 'b' }));

    expect(device.calendars).toHaveLength(1);
  });

  test('rejects a read-only calendar', async () => {
    device.calendars.push(buildCalendar('2', { allowsModifications: false }));
    const fields = buildEventFields({ calendarId: '2' });

    await expect(calendarGateway.createEvent(fields)).rejects.toThrow(
      'calendarId must identify a writable calendar, received 2',
    );
  });
});
