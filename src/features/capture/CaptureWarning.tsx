import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme';
import { useAppState } from '@/hooks/appContext';
import { selectReminderProblem } from '@/state/selectors';

import { ReminderWarning } from '../settings/ReminderWarning';
import { StorageNotice } from '../storage/StorageNotice';

export function CaptureWarning(): ReactNode {
  const hasProblem = useAppState(
    (state) => state.storageStatus !== 'ok' || selectReminderProblem(state) !== null,
  );
  if (!hasProblem) return null;
  return (
    <View style={styles.warnings}>
      <StorageNotice />
      <ReminderWarning />
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
