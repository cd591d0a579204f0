import { type ReactNode, useState } from 'react';

import { useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePromptProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  time: number;
  minimumTime?: number;
  onConfirm: (time: number) => void;
  onClose: () => void;
}

/** Asks for a date or a time with the system's picker. */
export function DateTimePrompt({
  isVisible,
  mode,
  time,
  minimumTime,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { presentation, Picker } = useServices().dateTimePicker;
  const { t, language, is24Hour } = useLocale();
  const [draft, setDraft] = useState<Date | null>(null);
  const value = draft ?? new Date(time);
  const minimumDate = minimumTime === undefined ? undefined : new Date(minimumTime);

  function closePrompt(): void {
    setDraft(null);
    onClose();
  }

  function confirmValue(date: Date): void {
    closePrompt();
    onConfirm(date.getTime());
  }

  const pickerProps = { mode, value, minimumDate, language, is24Hour, onDismiss: closePrompt };
  if (presentation === 'dialog') {
    return isVisible && <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet
      isVisible={isVisible}
      onClose={closePrompt}
      title={t(mode === 'date' ? 'form.pickDate' : 'form.pickTime')}
    >
      <Picker {...pickerProps} onChange={setDraft} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
