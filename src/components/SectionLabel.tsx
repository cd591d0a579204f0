import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="captionBold" color="textSecondary" role="heading" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
