import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/components/theme';

/** Outlines a tile and puts `children` in a badge at its corner. */
export function TileMark({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <View style={styles.badge}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  outline: {
    position: 'absolute',
    inset: -2,
    alignItems: 'flex-end',
    padding: 3,
    borderRadius: RADIUS.md + 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22 * fontScale,
    height: 22 * fontScale,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
