import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

export function TabTitle({ title }: { title: string }): ReactNode {
  return (
    <Text variant="title" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 0,
    paddingHorizontal: 20,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
