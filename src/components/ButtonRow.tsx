import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, SPACING } from './theme';

/** Buttons of equal width. In large text they follow their labels and may wrap. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: isLargeText ? { flexGrow: 1, maxWidth: '100%' } : { flex: 1 },
}));
