import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridLayout } from './gridLayout';

interface TileGridProps extends PropsWithChildren {
  layout: GridLayout;
}

export function TileGrid({ layout, children }: TileGridProps): ReactNode {
  const { columnCount, tileWidth, gap } = layout;
  // One point of slack keeps pixel rounding from wrapping the last column.
  const width = columnCount * (tileWidth + gap) - gap + 1;
  return <View style={[styles.grid, { width, gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
});
