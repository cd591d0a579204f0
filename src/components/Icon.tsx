import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ThemeColorName, useAppTheme } from './theme';

/** Icons grow less than text, which needs the room. */
const MAX_ICON_SCALE = 1.4;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors, fontScale } = useAppTheme();
  const scaledSize = Math.round(size * Math.min(fontScale, MAX_ICON_SCALE));
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={scaledSize}
      color={colors[color]}
      style={{ flexShrink: 0 }}
    />
  );
}
