import { calendarGateway } from '../calendarGateway';

import { buildEventFields } from './calendarFixtures';
import { buildCalendar, device, resetDevice } from './nativeCalendar';

jest.mock('expo', () =>
  require('./nativeModules').createExpoMock(require('./nativeCalendar').nativeModules),
);

let eventId;

beforeEach(async () => {
  resetDevice();
  eventId = await calendarGateway.createEvent(buildEventFields());
});

function editNativeEvent(fields) {
  Object.assign(device.events.get(eventId), fields);
}

function findEventBetween(itemId, fromTime, toTime) {
  const [from, to] = [fromTime, toTime].map((time) => new Date(`2027-01-09T${time}:00.000Z`));
  return calendarGateway.findEvent(itemId, from, to);
}

test('creates an event with its duration, alarm and marker', () => {
  expect(device.events.get(eventId)).toMatchObject({
    calendarId: '1',
    title: 'Call – Call dentist',
    startDate: '2027-01-09T10:00:00.000Z',
    endDate: '2027-01-09T10:30:00.000Z',
    alarms: [{ relativeOffset: -15, method: 'alert' }],
    notes: '[itta:a]',
  });
});

describe('updateEvent', () => {
  test('moves the same event and leaves one alarm', async () => {
    editNativeEvent({ alarms: [{ relativeOffset: -15 }, { relativeOffset: -60 }] });
    const fields = buildEventFields({ startAt: new Date('2027-01-09T11:00:00.000Z') });

    expect(await calendarGateway.updateEvent(eventId, fields)).toBe(true);
    expect([...device.events.values()]).toMatchObject([
      {
        title: 'Call – Call dentist',
        startDate: '2027-01-09T11:00:00.000Z',
        endDate: '2027-01-09T11:30:00.000Z',
        alarms: [{ relativeOffset: -15, method: 'alert' }],
      },
    ]);
  });

  test.each([
    ['notes', 'Bring the X-ray\n[itta:a]\nSecond floor'],
    ['location', 'Dental clinic'],
    ['availability', 'free'],
    ['calendarId', '2'],
  ])('keeps the %s that the user set in the calendar app', async (field, value) => {
    editNativeEvent({ [field]: value });

    await calendarGateway.updateEvent(eventId, buildEventFields({ title: 'Call – Clinic' }));

    expect(device.events.get(eventId)).toMatchObject({ title: 'Call – Clinic', [field]: value });
  });

  test('restores the time of an event that the user made all-day', async () => {
    editNativeEvent({ allDay: true });

    await calendarGateway.updateEvent(eventId, buildEventFields());

    expect(device.events.get(eventId).allDay).toBe(false);
  });

  test('resolves to false for a deleted event', async () => {
    device.events.clear();

    expect(await calendarGateway.updateEvent(eventId, buildEventFields())).toBe(false);
  });
});

describe('deleteEvent', () => {
  test("deletes the item's event", async () => {
    await calendarGateway.deleteEvent(eventId, 'a');

    expect(device.events.size).toBe(0);
  });

  test('resolves for a deleted event', async () => {
    device.events.clear();

    await expect(calendarGateway.deleteEvent(eventId, 'a')).resolves.toBeUndefined();
  });
});

describe.each([null, '[itta:ab]'])('an id reused by an event with the notes %s', (notes) => {
  beforeEach(() => editNativeEvent({ title: 'Birthday', notes }));

  test('is not updated', async () => {
    expect(await calendarGateway.updateEvent(eventId, buildEventFields())).toBe(false);
    expect(device.events.get(eventId).title).toBe('Birthday');
  });

  test('is not deleted', async () => {
    await calendarGateway.deleteEvent(eventId, 'a');

    expect(device.events.size).toBe(1);
  });

  test('is not found', async () => {
    expect(await findEventBetween('a', '09:00', '11:00')).toBeNull();
  });
});

describe('findEvent', () => {
  test('finds an event that starts on the bounds and ends after them', async () => {
    expect(await findEventBetween('a', '10:00', '10:00')).toBe('100');
  });

  test('finds an event outside the default calendar', async () => {
    device.calendars.push(buildCalendar('2'));
    editNativeEvent({ calendarId: '2' });

    expect(await findEventBetween('a', '09:00', '11:00')).toBe('100');
  });

  test.each([
    ['10:01', '11:00'],
    ['09:00', '09:59'],
  ])('ignores an event that starts outside [%s, %s]', async (fromTime, toTime) => {
    expect(await findEventBetween('a', fromTime, toTime)).toBeNull();
  });

  test('resolves to null on a phone without calendars', async () => {
    device.calendars = [];

    expect(await findEventBetween('a', '09:00', '11:00')).toBeNull();
  });
});

test.each([
  ['listCalendars', () => calendarGateway.listCalendars()],
  ['createEvent', () => calendarGateway.createEvent(buildEventFields())],
  ['updateEvent', () => calendarGateway.updateEvent(eventId, buildEventFields())],
  ['deleteEvent', () => calendarGateway.deleteEvent(eventId, 'a')],
  ['findEvent', () => findEventBetween('a', '09:00', '11:00')],
])('%s rejects without permission', async (_methodName, callMethod) => {
  device.permission = 'denied';

  await expect(callMethod()).rejects.toThrow('MISSING_PERMISSIONS');
});
