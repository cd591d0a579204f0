export const LIGHT_COLORS = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEDF6',
  outline: '#DCDDEA',
  outlineStrong: '#84879F',
  text: '#16172B',
  textSecondary: '#4A4D66',
  primary: '#3F34C0',
  primaryMuted: '#8B85E6',
  primaryContainer: '#EEEDFD',
  onPrimary: '#FFFFFF',
  success: '#0B5A2D',
  successContainer: '#DCFCE7',
  warning: '#753C00',
  warningContainer: '#FEF3C7',
  error: '#8F1717',
  errorContainer: '#FEE2E2',
  pink: '#FFE1E7',
  green: '#D5F3E3',
  yellow: '#FFEDC2',
  blue: '#D6EAFF',
  purple: '#E4E0FD',
} as const;

type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, `#${string}`>;

export const DARK_COLORS: ThemeColors = {
  background: '#0F1020',
  surface: '#1A1B2E',
  surfaceVariant: '#25263D',
  outline: '#34365A',
  outlineStrong: '#6F7296',
  text: '#ECECF6',
  textSecondary: '#B6B8D2',
  primary: '#B4B2FF',
  primaryMuted: '#6C68C9',
  primaryContainer: '#26264D',
  onPrimary: '#0F1020',
  success: '#6EE7A0',
  successContainer: '#153322',
  warning: '#FCD34D',
  warningContainer: '#3A2D10',
  error: '#FCA5A5',
  errorContainer: '#3D1719',
  pink: '#3A2236',
  green: '#18352F',
  yellow: '#392F20',
  blue: '#1B2E4B',
  purple: '#2C2856',
};

/** The logo and the gradient cards. The same in both themes. */
export const BRAND_COLORS = {
  gradientStart: '#4338CA',
  gradientEnd: '#6D28D9',
  container: '#4A21A8',
  content: '#FFFFFF',
  onContent: '#3F34C0',
  track: '#FFFFFF3D',
  highlight: '#FCD34D',
  onHighlight: '#16172B',
} as const;

/** The Recall screen. The same in both themes. */
export const NIGHT_COLORS = {
  gradientStart: '#221F52',
  gradientEnd: '#0B0C1A',
  container: '#282938',
  halo: '#8B85E6',
  text: '#FFFFFF',
  textSecondary: '#C3C4DE',
} as const;
