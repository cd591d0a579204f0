import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DelayPicker } from '@/components/DelayPicker';
import { InputGuard } from '@/components/InputGuard';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/components/theme';
import { MAX_HINT_LENGTH } from '@/domain/item';
import { countCodePoints } from '@/domain/text';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

interface DelayFormProps {
  onSubmit: (options: { delayMin: number; hint: string }) => void;
}

export function DelayForm({ onSubmit }: DelayFormProps): ReactNode {
  const { t } = useLocale();
  const isDemoMode = useAppState((state) => state.settings.demoMode);
  const [hint, setHint] = useState<string | null>(null);
  const isHintTooLong = countCodePoints(hint ?? '') > MAX_HINT_LENGTH;

  return (
    <>
      {isDemoMode && <Notice text={t('delay.demoNote')} icon="flash" />}
      {hint !== null && (
        <View>
          <SectionLabel label={t('delay.hint')} />
          <TextField
            autoFocus
            multiline
            label={t('delay.hint')}
            value={hint}
            onChangeText={setHint}
            lengthLimit={MAX_HINT_LENGTH}
            error={isHintTooLong ? t('delay.hintError', { max: MAX_HINT_LENGTH }) : null}
          />
        </View>
      )}
      <InputGuard isVisible layoutKey={hint === null} style={styles.picker}>
        <DelayPicker
          submitLabel={t('delay.confirm')}
          isDisabled={isHintTooLong}
          onSubmit={(delayMin) => onSubmit({ delayMin, hint: hint ?? '' })}
        />
      </InputGuard>
      {hint === null && (
        <Button
          label={t('delay.addHint')}
          icon="create-outline"
          variant="plain"
          onPress={() => setHint('')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
});
