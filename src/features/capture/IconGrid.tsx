import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useAppTheme } from '@/components/theme';
import { ICON_KEYS, type IconKey } from '@/domain/icons';

import { getGridLayout } from './gridLayout';
import { IconTile } from './IconTile';
import { TileGrid } from './TileGrid';

const VERTICAL_PADDING = SPACING.md;

interface IconGridProps {
  /** Scrolls with the grid, because in large text it would leave no room for it. */
  warning: ReactNode;
  onPress: (iconKey: IconKey) => void;
  onLongPress: (iconKey: IconKey) => void;
}

export function IconGrid({ warning, ...tileHandlers }: IconGridProps): ReactNode {
  const { windowWidth, fontScale } = useAppTheme();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [warningHeight, setWarningHeight] = useState(0);
  const height = viewportHeight - warningHeight - 2 * VERTICAL_PADDING;
  const layout = useMemo(
    () => getGridLayout(windowWidth, height, fontScale),
    [windowWidth, height, fontScale],
  );

  return (
    <ScrollView
      // Hidden until measured, so that the tiles do not visibly resize.
      style={viewportHeight === 0 && styles.hidden}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View
        style={{ paddingHorizontal: layout.padding }}
        onLayout={({ nativeEvent }) => setWarningHeight(nativeEvent.layout.height)}
      >
        {warning}
      </View>
      <TileGrid layout={layout}>
        {ICON_KEYS.map((iconKey) => (
          <IconTile key={iconKey} iconKey={iconKey} layout={layout} {...tileHandlers} />
        ))}
      </TileGrid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  content: { paddingVertical: VERTICAL_PADDING },
});
