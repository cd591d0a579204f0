import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { Text } from '@/components/Text';
import { RADIUS, useAppTheme } from '@/components/theme';
import { type IconKey, TILE_COLORS } from '@/domain/icons';
import { useLocale } from '@/hooks/useLocale';

import type { GridLayout } from './gridLayout';

interface TileFaceProps extends PropsWithChildren {
  iconKey: IconKey;
  layout: GridLayout;
}

export function TileFace({ iconKey, layout, children }: TileFaceProps): ReactNode {
  const { colors } = useAppTheme();
  const { icons } = useLocale();
  const { tileWidth: width, tileHeight: height, glyphSize } = layout;
  const backgroundColor = colors[TILE_COLORS[iconKey]];
  return (
    <View style={[styles.face, { width, height, gap: height > 90 ? 4 : 0, backgroundColor }]}>
      <Glyph iconKey={iconKey} size={glyphSize} />
      <Text variant="captionBold" isCentered>
        {icons[iconKey].label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
