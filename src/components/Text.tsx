import type { ReactNode } from 'react';
import {
  Text as NativeText,
  Platform,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { joinClockTimes, joinKoreanSyllables } from './lineBreaking';
import { getFontStyle, type TextVariant, type ThemeColorName, useAppTheme } from './theme';

interface TextProps {
  children: string;
  variant?: TextVariant;
  color?: ThemeColorName;
  role?: 'heading' | 'alert';
  isCentered?: boolean;
  hasTabularDigits?: boolean;
  /** For tab labels and chart axes only. */
  maxFontScale?: number;
  style?: StyleProp<TextStyle>;
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  role,
  isCentered = false,
  hasTabularDigits = false,
  maxFontScale = Infinity,
  style,
}: TextProps): ReactNode {
  const { colors, fontScale } = useAppTheme();
  // Android breaks Korean between syllables, and React Native has no setting against it there.
  const text = Platform.OS === 'android' ? joinKoreanSyllables(children) : children;

  return (
    <NativeText
      role={role}
      aria-label={text === children ? undefined : children}
      // `getFontStyle` applies the system's scale, on a curve that keeps long headings readable.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        getFontStyle(variant, Math.min(fontScale, maxFontScale)),
        { color: colors[color] },
        isCentered && styles.centered,
        hasTabularDigits && styles.tabular,
        style,
      ]}
    >
      {joinClockTimes(text)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, letterSpacing: -0.2, includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
