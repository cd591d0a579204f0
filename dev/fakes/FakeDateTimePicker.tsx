import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { TextField } from '@/components/TextField';
import { useAppTheme } from '@/components/theme';
import type { DateTimePickerProps } from '@/services/types';

const MODES = {
  date: { label: 'Picker date', pattern: 'yyyy-MM-dd', unit: 'days', stepSize: 1 },
  time: { label: 'Picker time', pattern: 'HH:mm', unit: 'minutes', stepSize: 30 },
} as const;

/** Stands in for the system's picker with a typed value and two step buttons. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { label, pattern, unit, stepSize } = MODES[mode];
  const { isLargeText } = useAppTheme();
  const [text, setText] = useState(() => format(value, pattern));

  function changeText(newText: string): void {
    setText(newText);
    const date = parse(newText, pattern, value);
    if (isValid(date)) onChange(date);
  }

  function stepValue(direction: number): void {
    changeText(format(add(value, { [unit]: direction * stepSize }), pattern));
  }

  return (
    <View style={styles.row}>
      {!isLargeText && <Choice label="−" spokenLabel="Earlier" onPress={() => stepValue(-1)} />}
      <View style={styles.field}>
        <TextField
          label={label}
          value={text}
          onChangeText={changeText}
          error={isValid(parse(text, pattern, value)) ? null : pattern}
        />
      </View>
      {!isLargeText && <Choice label="+" spokenLabel="Later" onPress={() => stepValue(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  field: { flex: 1 },
});
