import { MIN_TARGET_SIZE } from '@/components/theme/metrics';
import { TEXT_VARIANTS } from '@/components/theme/typography';

export const COLUMN_COUNT = 4;
/** The space around the grid, and between a tap target's edge and its painted tile. */
export const TILE_INSET = 3;

const MIN_HEADER_HEIGHT = 26;
const MAX_HEADER_HEIGHT = 44;
const MIN_GLYPH_SIZE = 16;
const MAX_GLYPH_SIZE = 72;
const GLYPH_FILL_RATIO = 0.8;

// The space that the longest text needs, in multiples of its font size.
const HEADER_WIDTH_EM = 17.4;
const TARGET_WIDTH_EM = 5.3;
const TARGET_HEIGHT_EM = 4.5;
/** Fits the system's Korean font, whose lines are taller than its Latin ones. */
const LINE_HEIGHT_RATIO = 1.5;

/** In dp, as is every size in `WidgetLayout`. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetLayout {
  rowCount: number;
  headerHeight: number;
  headerFontSize: number;
  targetWidth: number;
  targetHeight: number;
  glyphSize: number;
  labelFontSize: number;
  labelHeight: number;
}

/** Returns how much of `height` is left after the smallest header and `rowCount` smallest rows. */
function getSpareHeight(height: number, rowCount: number): number {
  return height - MIN_HEADER_HEIGHT - 2 * TILE_INSET - rowCount * MIN_TARGET_SIZE;
}

/** A widget cannot scroll, so text follows `fontScale` only as far as the size allows. */
export function getWidgetLayout({ width, height }: WidgetSize, fontScale: number): WidgetLayout {
  const rowCount = getSpareHeight(height, 2) >= 0 ? 2 : 1;
  const spareHeight = Math.max(0, getSpareHeight(height, rowCount));
  const headerHeight = Math.min(MAX_HEADER_HEIGHT, MIN_HEADER_HEIGHT + Math.floor(spareHeight / 4));
  const targetWidth = (width - 2 * TILE_INSET) / COLUMN_COUNT;
  const targetHeight = (height - headerHeight - 2 * TILE_INSET) / rowCount;

  const labelFontSize = Math.floor(
    Math.min(
      TEXT_VARIANTS.caption.fontSize * fontScale,
      targetWidth / TARGET_WIDTH_EM,
      targetHeight / TARGET_HEIGHT_EM,
    ),
  );
  const labelHeight = Math.ceil(labelFontSize * LINE_HEIGHT_RATIO);
  const glyphSpace = Math.min(targetWidth, targetHeight - labelHeight) - 2 * TILE_INSET;
  return {
    rowCount,
    headerHeight,
    headerFontSize: Math.floor(
      Math.min(
        TEXT_VARIANTS.caption.fontSize * fontScale,
        headerHeight / LINE_HEIGHT_RATIO,
        width / HEADER_WIDTH_EM,
      ),
    ),
    targetWidth,
    targetHeight,
    glyphSize: Math.max(
      MIN_GLYPH_SIZE,
      Math.min(MAX_GLYPH_SIZE, Math.floor(glyphSpace * GLYPH_FILL_RATIO)),
    ),
    labelFontSize,
    labelHeight,
  };
}
