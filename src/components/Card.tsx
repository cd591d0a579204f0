import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
