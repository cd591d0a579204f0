import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/components/theme';
import { getOpenItemsByDueTime, isDue } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref, goToCapture, openFromCapture } from '../shell/navigation';

export function SavedActions(): ReactNode {
  const { t } = useLocale();
  const nextItemId = useAppState(
    (state) => getOpenItemsByDueTime(state.items.filter(isDue))[0]?.id,
  );
  return (
    <View style={styles.row}>
      <Button
        label={t('common.done')}
        variant={nextItemId === undefined ? 'filled' : 'outlined'}
        onPress={goToCapture}
        style={styles.button}
      />
      {nextItemId !== undefined && (
        <Button
          label={t('saved.next')}
          onPress={() => openFromCapture(getItemHref('recall', nextItemId))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
