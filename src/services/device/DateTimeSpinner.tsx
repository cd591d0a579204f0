import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../types';

export function DateTimeSpinner({
  mode,
  value,
  minimumDate,
  language,
  is24Hour,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      // iOS has no `is24Hour` prop: the locale selects the hour cycle, through its `hours` keyword.
      locale={`${language}@hours=${is24Hour ? 'h23' : 'h12'}`}
      onValueChange={(_event, date) => {
        onChange(date);
      }}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  // The native view overrides `width` with its measured size, which can exceed a narrow sheet.
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
