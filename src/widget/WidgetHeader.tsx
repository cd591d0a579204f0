import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { BRAND_COLORS, type ThemeColors } from '@/components/theme/colors';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { TONE_COLORS } from '@/components/theme/tones';

import type { WidgetLayout } from './widgetLayout';
import type { WidgetModel } from './widgetModel';

const BRAND_BACKGROUND: FlexWidgetStyle = {
  backgroundGradient: {
    from: BRAND_COLORS.gradientStart,
    to: BRAND_COLORS.gradientEnd,
    orientation: 'TL_BR',
  },
};

export interface WidgetViewProps {
  model: WidgetModel;
  layout: WidgetLayout;
  colors: ThemeColors;
}

export function WidgetHeader({ model, layout, colors }: WidgetViewProps): ReactElement {
  const { status, countText } = model;
  const tone = status.tone === 'brand' ? null : TONE_COLORS[status.tone];
  const textStyle: TextWidgetStyle = {
    color: tone === null ? BRAND_COLORS.content : colors[tone.content],
    fontSize: layout.headerFontSize,
    fontWeight: 'bold',
  };

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: layout.headerHeight,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.lg,
        borderTopLeftRadius: RADIUS.md,
        borderTopRightRadius: RADIUS.md,
        ...(tone === null ? BRAND_BACKGROUND : { backgroundColor: colors[tone.container] }),
      }}
    >
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <TextWidget
          text={status.text}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...textStyle, width: 'match_parent', adjustsFontSizeToFit: true }}
        />
      </FlexWidget>
      {countText !== null && (
        <TextWidget
          text={countText}
          allowFontScaling={false}
          style={{ ...textStyle, marginLeft: SPACING.sm }}
        />
      )}
    </FlexWidget>
  );
}
