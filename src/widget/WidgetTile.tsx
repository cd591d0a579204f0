import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, TextWidget } from 'react-native-android-widget';

import { GLYPH_SOURCES } from '@/components/glyphSources';
import type { ThemeColors } from '@/components/theme/colors';
import { RADIUS } from '@/components/theme/metrics';
import { TILE_COLORS } from '@/domain/icons';

import { TILE_INSET, type WidgetLayout } from './widgetLayout';
import type { WidgetTileModel } from './widgetModel';

interface WidgetTileProps {
  tile: WidgetTileModel;
  layout: WidgetLayout;
  colors: ThemeColors;
}

/** Its click action is its icon key. */
export function WidgetTile({ tile, layout, colors }: WidgetTileProps): ReactElement {
  // An asset id. A release build resolves it to a drawable resource, so no network is involved.
  const glyph = GLYPH_SOURCES[tile.iconKey].small;
  return (
    <FlexWidget
      clickAction={tile.iconKey}
      accessibilityLabel={tile.accessibilityLabel}
      style={{
        width: layout.targetWidth,
        height: layout.targetHeight,
        padding: TILE_INSET,
        // Shapes the ripple.
        borderRadius: RADIUS.sm + TILE_INSET,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 'match_parent',
          alignItems: 'center',
          justifyContent: 'center',
          paddingTop: TILE_INSET,
          borderRadius: RADIUS.sm,
          backgroundColor: colors[TILE_COLORS[tile.iconKey]],
        }}
      >
        <ImageWidget image={glyph} imageWidth={layout.glyphSize} imageHeight={layout.glyphSize} />
        <TextWidget
          text={tile.label}
          maxLines={1}
          allowFontScaling={false}
          style={{
            width: 'match_parent',
            height: layout.labelHeight,
            color: colors.text,
            fontSize: layout.labelFontSize,
            fontWeight: 'bold',
            textAlign: 'center',
            adjustsFontSizeToFit: true,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
