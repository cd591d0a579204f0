import { TILE_COLORS } from '@/domain/icons';

import { getContrastRatio } from '../../../../test/support/getContrastRatio';
import { BRAND_COLORS, NIGHT_COLORS } from '../colors';
import { createTheme } from '../theme';
import { TONE_COLORS } from '../tones';

function createPalette(isDark: boolean) {
  return {
    ...createTheme(isDark, 1, 390, 844).colors,
    brandGradientStart: BRAND_COLORS.gradientStart,
    brandGradientEnd: BRAND_COLORS.gradientEnd,
    brandContent: BRAND_COLORS.content,
    highlight: BRAND_COLORS.highlight,
    nightGradientStart: NIGHT_COLORS.gradientStart,
    nightGradientEnd: NIGHT_COLORS.gradientEnd,
    nightContainer: NIGHT_COLORS.container,
    nightButton: NIGHT_COLORS.text,
  };
}

type PaletteName = keyof ReturnType<typeof createPalette>;

function listPairs(text: PaletteName, backgrounds: PaletteName[]) {
  return backgrounds.map((background) => [text, background] as const);
}

const COLOR_PAIRS = [
  // Screens, sheets, cards, fields and the tab bar.
  ...listPairs('text', ['background', 'surface']),
  ...listPairs('textSecondary', ['background', 'surface']),
  ...listPairs('primary', ['background', 'surface']),
  ...listPairs('error', ['background', 'surface']),
  // Tiles.
  ...listPairs('text', [...new Set(Object.values(TILE_COLORS))]),
  // Badges and notices. Tonal, destructive and disabled controls use the same pairs.
  ...Object.values(TONE_COLORS).flatMap(({ content, container }) =>
    listPairs(content, [container]),
  ),
  // Filled buttons, selected choices and tile badges.
  ...listPairs('onPrimary', ['primary']),
  // The Capture header, due rows and today's score.
  ...listPairs('onBrand', ['brandGradientStart', 'brandGradientEnd', 'brandContainer']),
  ...listPairs('onWhite', ['brandContent']),
  ...listPairs('onHighlight', ['highlight']),
  // Recall.
  ...listPairs('onNight', ['nightGradientStart', 'nightGradientEnd', 'nightContainer']),
  ...listPairs('onNightSecondary', ['nightGradientStart', 'nightGradientEnd']),
  ...listPairs('onHighlight', ['nightButton']),
  // The toast.
  ...listPairs('background', ['text']),
];

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('the contrast ratio of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each(['light', 'dark'])('in the %s theme', (themeName) => {
  const palette = createPalette(themeName === 'dark');

  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 7:1', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(7);
  });
});
