import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS, NIGHT_COLORS, type ThemeColors } from './colors';

/** Below this width, measured in unscaled text, side-by-side text no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 290;

const MIN_TALL_WINDOW_HEIGHT = 780;

const FIXED_COLORS = {
  brandContainer: BRAND_COLORS.container,
  onBrand: BRAND_COLORS.content,
  onWhite: BRAND_COLORS.onContent,
  onHighlight: BRAND_COLORS.onHighlight,
  onNight: NIGHT_COLORS.text,
  onNightSecondary: NIGHT_COLORS.textSecondary,
};

export interface Theme {
  colors: ThemeColors & typeof FIXED_COLORS;
  isDark: boolean;
  cardShadow: string;
  fontScale: number;
  windowWidth: number;
  /** Whether rows must stack. */
  isLargeText: boolean;
  /** Whether decorative pictures must shrink. */
  isShortWindow: boolean;
}

export type ThemeColorName = keyof Theme['colors'];

export function createTheme(
  isDark: boolean,
  fontScale: number,
  windowWidth: number,
  windowHeight: number,
): Theme {
  return {
    colors: { ...(isDark ? DARK_COLORS : LIGHT_COLORS), ...FIXED_COLORS },
    isDark,
    cardShadow: `0 3px 12px ${isDark ? '#00000033' : '#16172B12'}`,
    fontScale,
    windowWidth,
    isLargeText: windowWidth / fontScale < MIN_ROW_LAYOUT_WIDTH,
    isShortWindow: windowHeight < MIN_TALL_WINDOW_HEIGHT,
  };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useAppTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('ThemeContext has no provider; ThemeProvider supplies it');
  return theme;
}

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyleSheet() {
    const theme = useAppTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}
