import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DELAY_PRESETS_MIN, parseDelay } from '@/domain/delay';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Choice } from './Choice';
import { ChoiceGroup } from './ChoiceGroup';
import { SectionLabel } from './SectionLabel';
import { TextField } from './TextField';
import { createStyleHook } from './theme';

interface DelayPickerProps {
  selectedDelayMin?: number;
  /** The button that submits a custom delay. A preset is submitted by its own tap. */
  submitLabel: string;
  isDisabled?: boolean;
  onSubmit: (delayMin: number) => void;
}

export function DelayPicker({
  selectedDelayMin,
  submitLabel,
  isDisabled = false,
  onSubmit,
}: DelayPickerProps): ReactNode {
  const styles = useStyles();
  const { t, formatDelay } = useLocale();
  const [customText, setCustomText] = useState<string | null>(null);

  if (customText === null) {
    const hasSelection = selectedDelayMin !== undefined;
    const isCustom =
      hasSelection && DELAY_PRESETS_MIN.every((preset) => preset !== selectedDelayMin);
    return (
      <ChoiceGroup>
        {DELAY_PRESETS_MIN.map((delayMin) => (
          <Choice
            key={delayMin}
            label={formatDelay(delayMin)}
            isSelected={hasSelection ? delayMin === selectedDelayMin : undefined}
            isDisabled={isDisabled}
            onPress={() => onSubmit(delayMin)}
            style={styles.choice}
          />
        ))}
        <Choice
          label={t('delay.custom')}
          isSelected={hasSelection ? isCustom : undefined}
          onPress={() => setCustomText(isCustom ? String(selectedDelayMin) : '')}
          style={styles.choice}
        />
      </ChoiceGroup>
    );
  }

  const customDelayMin = parseDelay(customText);
  const submitCustomDelay = (): void => {
    if (customDelayMin !== null && !isDisabled) onSubmit(customDelayMin);
  };
  return (
    <>
      <View>
        <SectionLabel label={t('delay.minutes')} />
        <TextField
          autoFocus
          inputMode="numeric"
          label={t('delay.minutes')}
          value={customText}
          onChangeText={setCustomText}
          onSubmitEditing={submitCustomDelay}
          error={customDelayMin === null && customText !== '' ? t('delay.error') : null}
          helpText={t('delay.error')}
        />
      </View>
      <Button
        label={submitLabel}
        isDisabled={customDelayMin === null || isDisabled}
        onPress={submitCustomDelay}
      />
    </>
  );
}

const useStyles = createStyleHook(({ fontScale, isLargeText }) => ({
  choice: {
    flexGrow: 1,
    flexBasis: isLargeText ? '45%' : '30%',
    minWidth: 72 * Math.max(1, fontScale),
  },
}));
