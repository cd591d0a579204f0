export const FONT_FAMILIES = { medium: 'Pretendard-Medium', bold: 'Pretendard-Bold' } as const;

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeightRatio: 1.22, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 28, lineHeightRatio: 1.22, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 20, lineHeightRatio: 1.3, fontFamily: FONT_FAMILIES.bold },
  subheading: { fontSize: 20, lineHeightRatio: 1.3, fontFamily: FONT_FAMILIES.medium },
  body: { fontSize: 17, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.medium },
  bodyBold: { fontSize: 17, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.bold },
  caption: { fontSize: 15, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.medium },
  captionBold: { fontSize: 15, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.bold },
  small: { fontSize: 13, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.medium },
  smallBold: { fontSize: 13, lineHeightRatio: 1.35, fontFamily: FONT_FAMILIES.bold },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** As in both systems' own text styles, a heading grows by as many points as body text does. */
export function getFontStyle(variant: TextVariant, fontScale: number): FontStyle {
  const { fontSize: baseSize, lineHeightRatio, fontFamily } = TEXT_VARIANTS[variant];
  const fontSize = baseSize + Math.min(baseSize, TEXT_VARIANTS.body.fontSize) * (fontScale - 1);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}
