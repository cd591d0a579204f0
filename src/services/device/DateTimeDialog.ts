import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types';

import { logError } from './logError';

/**
 * Shows Android's dialog once per mount and `mode`. The library's component resets the selection
 * or reopens the dialog whenever `value` or the identity of a callback changes.
 */
export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  is24Hour,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, is24Hour }));
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    // The cleanup's `dismiss` also triggers `onDismiss`, which would close the next picker.
    let isActive = true;
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => {
        if (isActive) reportChange(date);
      },
      onDismiss: () => {
        if (isActive) reportDismissal();
      },
      onError: (error) => {
        logError('DateTimePickerAndroid.open', error);
        if (isActive) reportDismissal();
      },
    });
    return () => {
      isActive = false;
      DateTimePickerAndroid.dismiss(mode).catch((error: unknown) => {
        logError('DateTimePickerAndroid.dismiss', error);
      });
    };
  }, [mode]);

  return null;
}
