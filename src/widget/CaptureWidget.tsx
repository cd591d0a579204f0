import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import { DARK_COLORS, LIGHT_COLORS } from '@/components/theme/colors';
import { RADIUS } from '@/components/theme/metrics';

import { WidgetHeader, type WidgetViewProps } from './WidgetHeader';
import { COLUMN_COUNT, getWidgetLayout, TILE_INSET, type WidgetSize } from './widgetLayout';
import type { WidgetModel } from './widgetModel';
import { WidgetTile } from './WidgetTile';

/** The library calls widget components as plain functions, so they cannot use hooks. */
function CaptureWidget({ model, layout, colors }: WidgetViewProps): ReactElement {
  const rows = Array.from({ length: layout.rowCount }, (_, rowIndex) =>
    model.tiles.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={model.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
      }}
    >
      <WidgetHeader model={model} layout={layout} colors={colors} />
      <FlexWidget style={{ padding: TILE_INSET }}>
        {rows.map((tiles, rowIndex) => (
          <FlexWidget key={rowIndex} style={{ flexDirection: 'row' }}>
            {tiles.map((tile) => (
              <WidgetTile key={tile.iconKey} tile={tile} layout={layout} colors={colors} />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** With both variants, the launcher follows the system's dark mode without starting the app. */
export function renderCaptureWidget(model: WidgetModel, size: WidgetSize): WidgetRepresentation {
  const layout = getWidgetLayout(size, model.fontScale);
  const variants = {
    light: <CaptureWidget model={model} layout={layout} colors={LIGHT_COLORS} />,
    dark: <CaptureWidget model={model} layout={layout} colors={DARK_COLORS} />,
  };
  return model.theme === 'system' ? variants : variants[model.theme];
}
