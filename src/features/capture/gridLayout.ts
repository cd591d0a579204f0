import { getFontStyle, MIN_TARGET_SIZE, SPACING } from '@/components/theme';
import { ICON_KEYS } from '@/domain/icons';

const MAX_COLUMN_COUNT = 4;

/** The longest label's unscaled width, with a margin. */
const LABEL_WIDTH = 69;

const TILE_PADDING = 10;
const MAX_GLYPH_SIZE = 96;

export interface GridLayout {
  columnCount: number;
  padding: number;
  gap: number;
  tileWidth: number;
  tileHeight: number;
  glyphSize: number;
}

/** Four columns fill `height`. Where the labels need fewer columns, the grid scrolls. */
export function getGridLayout(width: number, height: number, fontScale: number): GridLayout {
  const { padding, gap } = getGridSpacing(width);
  const rowWidth = width - 2 * padding + gap;
  const fittingCount = Math.floor(rowWidth / (LABEL_WIDTH * fontScale + gap));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const tileWidth = Math.floor(rowWidth / columnCount - gap);
  const labelHeight = getFontStyle('captionBold', fontScale).lineHeight;
  const fullGlyphSize = Math.min(MAX_GLYPH_SIZE, Math.round(tileWidth * 0.66));

  const rowCount = ICON_KEYS.length / MAX_COLUMN_COUNT;
  const tileHeight =
    columnCount === MAX_COLUMN_COUNT
      ? Math.max(MIN_TARGET_SIZE, Math.floor((height + gap) / rowCount - gap))
      : fullGlyphSize + labelHeight + 2 * TILE_PADDING;
  const glyphSize = Math.min(fullGlyphSize, tileHeight - labelHeight - TILE_PADDING);
  return { columnCount, padding, gap, tileWidth, tileHeight, glyphSize };
}

export function getGridSpacing(width: number): Pick<GridLayout, 'padding' | 'gap'> {
  return width < 360 ? { padding: SPACING.sm, gap: 6 } : { padding: SPACING.lg, gap: SPACING.sm };
}
