export function buildEventFields(overrides = {}) {
  return {
    calendarId: '1',
    itemId: 'a',
    title: 'Call – Call dentist',
    startAt: new Date('2027-01-09T10:00:00.000Z'),
    durationMin: 30,
    alarmOffsetMin: 15,
    ...overrides,
  };
}
