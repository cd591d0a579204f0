import { advanceTime, pressControl } from '../support/renderApp';
import {
  confirmPicker,
  DETAIL_FIELD,
  jumpClock,
  pickTargetTime,
  renderDetailForm,
  saveDetail,
  typeText,
} from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  getControl,
  listControlNames,
} from '../support/screenQueries';
import { listEvents, readStoredItems } from '../support/storeQueries';

const PASSED_ERROR = 'That time has passed. Pick a later one.';

describe('target time', () => {
  test.each([
    ['09:20:00', 'Today 10:00 AM'],
    ['09:59:10', 'Today 11:00 AM'],
    ['23:30:00', 'Tomorrow 12:00 AM'],
  ])('defaults at %s to %s', async (time, expectedTarget) => {
    await renderDetailForm({ now: `2027-01-08T${time}Z` });

    expectControl(`Change the time, now ${expectedTarget}`);
  });

  test('keeps its time of day when the date is picked', async () => {
    await renderDetailForm();
    await pickTargetTime('14:30');

    await pressControl('Date', 'radio');
    await confirmPicker('date', '2027-02-14');

    expectControl('Change the time, now Sun, Feb 14 2:30 PM');
    expect(getControl('Date', 'radio')).toBeChecked();
  });

  test('is unchanged when the picker is cancelled', async () => {
    await renderDetailForm();
    await pressControl(/^Change the time/);
    await typeText('Picker time', '14:30');

    await pressControl('Cancel');

    expectControl('Change the time, now Today 10:00 AM');
  });

  test('must be at least 1 minute ahead', async () => {
    await renderDetailForm();

    await pickTargetTime('09:01');

    expectControl(PASSED_ERROR, 'alert');
  });

  test('loses its error when Tomorrow is chosen', async () => {
    await renderDetailForm();
    await pickTargetTime('08:00');

    await pressControl('Tomorrow', 'radio');

    expectNoText(PASSED_ERROR);
  });

  test('becomes invalid while the form is open', async () => {
    await renderDetailForm({ now: '2027-01-08T09:58:56Z' });
    await typeText(DETAIL_FIELD, 'Call dentist');
    expect(getControl('Save')).toBeEnabled();

    await advanceTime(2000);

    expect(getControl('Save')).toBeDisabled();
    expectControl(PASSED_ERROR, 'alert');
  });

  test('is validated again at Save, after the clock has jumped', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');
    await jumpClock(app, '2027-01-08T10:05:00Z');
    expect(getControl('Save')).toBeEnabled();

    await pressControl('Save');

    expectControl(PASSED_ERROR, 'alert');
    expect(readStoredItems(app)).toMatchObject([{ status: 'due' }]);
  });
});

describe('alarm offset', () => {
  test('has five choices and defaults to "At time"', async () => {
    await renderDetailForm();

    expect(listControlNames('radio', /At time|before/)).toEqual([
      'At time',
      '5 min before',
      '15 min before',
      '30 min before',
      '60 min before',
    ]);
    expect(getControl('At time', 'radio')).toBeChecked();
  });

  describe('at 09:40 for 10:00, with a default of 60 minutes', () => {
    const setup = { now: '2027-01-08T09:40:00Z', settings: { defaultAlarmOffsetMin: 60 } };

    test('disables the offsets whose alarm would be in the past', async () => {
      await renderDetailForm(setup);

      expect(getControl('15 min before', 'radio')).toBeEnabled();
      expect(getControl('30 min before', 'radio')).toBeDisabled();
      expect(getControl('60 min before', 'radio')).toBeDisabled();
    });

    test('selects and saves the longest valid offset', async () => {
      const app = await renderDetailForm(setup);
      expect(getControl('15 min before', 'radio')).toBeChecked();

      await saveDetail();

      expect(listEvents(app)).toMatchObject([{ alarmOffsetMin: 15 }]);
    });

    test('returns to the default once the target allows it', async () => {
      await renderDetailForm(setup);

      await pressControl('Tomorrow', 'radio');

      expect(getControl('60 min before', 'radio')).toBeChecked();
    });
  });
});

describe('calendar toggle', () => {
  test('is on by default and names the target calendar with its account', async () => {
    await renderDetailForm({
      calendar: { permission: 'granted' },
      settings: { calendarId: 'family' },
    });

    expect(getControl('Add to calendar, Family · family@example.com', 'switch')).toBeChecked();
  });

  test('asks for calendar access at Save and not before', async () => {
    const app = await renderDetailForm();
    expect(await app.calendar.getPermission()).toBe('undetermined');

    await saveDetail();

    expect(await app.calendar.getPermission()).toBe('granted');
  });

  test('asks for no access when it is off', async () => {
    const app = await renderDetailForm();
    await pressControl(/^Add to calendar/, 'switch');

    await saveDetail();

    expect(await app.calendar.getPermission()).toBe('undetermined');
    expect(readStoredItems(app)).toMatchObject([{ status: 'recalled', calendarSync: 'none' }]);
  });

  test('uses the default calendar when the chosen one no longer exists', async () => {
    const app = await renderDetailForm({ settings: { calendarId: 'removed' } });

    await saveDetail();

    expect(listEvents(app)).toMatchObject([{ calendarId: 'personal' }]);
  });
});
