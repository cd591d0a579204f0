import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateTimeDialog } from '../DateTimeDialog';
import { logError } from '../logError';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../logError');

const VALUE = new Date('2027-01-09T10:00:00.000Z');
const SELECTED_VALUE = new Date('2027-01-12T10:00:00.000Z');

let dialog;
let props;

/** Closes the simulated dialog and returns its options, so that a test can invoke one callback. */
function closeDialog() {
  const options = dialog;
  dialog = null;
  return options;
}

beforeEach(() => {
  jest.clearAllMocks();
  dialog = null;
  props = { mode: 'date', value: VALUE, is24Hour: true, onChange: jest.fn(), onDismiss: jest.fn() };
  DateTimePickerAndroid.open.mockImplementation((options) => {
    dialog = options;
  });
  DateTimePickerAndroid.dismiss.mockImplementation(async () => closeDialog()?.onDismiss());
});

test('opens with the given options', async () => {
  await render(<DateTimeDialog {...props} minimumDate={VALUE} />);

  expect(dialog).toMatchObject({ mode: 'date', value: VALUE, minimumDate: VALUE, is24Hour: true });
});

test('does not reopen when the parent renders with a new value and callbacks', async () => {
  const { rerender } = await render(<DateTimeDialog {...props} />);

  await rerender(
    <DateTimeDialog {...props} value={SELECTED_VALUE} onChange={jest.fn()} onDismiss={jest.fn()} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('opens the time dialog when the mode changes', async () => {
  const { rerender } = await render(<DateTimeDialog {...props} />);

  await rerender(<DateTimeDialog {...props} mode="time" value={SELECTED_VALUE} />);

  expect(dialog).toMatchObject({ mode: 'time', value: SELECTED_VALUE });
});

test('passes the confirmed value to the latest onChange', async () => {
  const latestOnChange = jest.fn();
  const { rerender } = await render(<DateTimeDialog {...props} />);
  await rerender(<DateTimeDialog {...props} onChange={latestOnChange} />);

  closeDialog().onValueChange({}, SELECTED_VALUE);

  expect(latestOnChange.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('calls onDismiss when the user cancels', async () => {
  await render(<DateTimeDialog {...props} />);

  closeDialog().onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('closes on unmount without calling onDismiss', async () => {
  const { unmount } = await render(<DateTimeDialog {...props} />);

  await unmount();

  expect(dialog).toBeNull();
  expect(props.onDismiss).not.toHaveBeenCalled();
});

test('logs a failure to open and treats it as a dismissal', async () => {
  const error = new Error('no activity');
  await render(<DateTimeDialog {...props} />);

  closeDialog().onError(error);

  expect(logError).toHaveBeenCalledWith('DateTimePickerAndroid.open', error);
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
