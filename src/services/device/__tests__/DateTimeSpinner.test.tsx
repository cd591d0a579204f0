import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateTimeSpinner } from '../DateTimeSpinner';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const VALUE = new Date('2027-01-09T10:00:00.000Z');

/** Resolves to the props that the library's picker received. */
async function renderSpinner(props) {
  await render(<DateTimeSpinner mode="time" value={VALUE} language="en" is24Hour {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

test('shows a spinner with the given options', async () => {
  expect(await renderSpinner({ mode: 'date', minimumDate: VALUE })).toMatchObject({
    display: 'spinner',
    mode: 'date',
    value: VALUE,
    minimumDate: VALUE,
  });
});

test.each([
  ['ko', true, 'ko@hours=h23'],
  ['en', false, 'en@hours=h12'],
])('maps language %s and is24Hour %s to the locale %s', async (language, is24Hour, locale) => {
  expect(await renderSpinner({ language, is24Hour })).toMatchObject({ locale });
});

test('passes a changed value to onChange', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await renderSpinner({ onChange });

  onValueChange({}, new Date('2027-01-09T11:00:00.000Z'));

  expect(onChange.mock.calls).toEqual([[new Date('2027-01-09T11:00:00.000Z')]]);
});
