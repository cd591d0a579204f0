import { LIGHT_COLORS } from '@/components/theme/colors';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { ICON_KEYS, type IconKey, TILE_COLORS } from '@/domain/icons';
import { COLUMN_COUNT, getWidgetLayout, TILE_INSET } from '@/widget/widgetLayout';

import { drawBackground, drawMark } from './brand';
import { writeAsset } from './files';
import { drawGlyph, SUPERSAMPLING_FACTOR } from './glyphs';
import { rasterizeSvg } from './rasterizeSvg';

const WIDTH = 320;
const HEIGHT = 112;
const PIXEL_RATIO = 3;
const GLYPH_SIZE = 48;
const { headerHeight, targetWidth, targetHeight } = getWidgetLayout(
  { width: WIDTH, height: HEIGHT },
  1,
);

function drawTile(iconKey: IconKey, columnIndex: number): string {
  return `
    <g transform="translate(${TILE_INSET + columnIndex * targetWidth} ${TILE_INSET + headerHeight})">
      <rect x="${TILE_INSET}" y="${TILE_INSET}" width="${targetWidth - 2 * TILE_INSET}" height="${targetHeight - 2 * TILE_INSET}"
        rx="${RADIUS.sm}" fill="${LIGHT_COLORS[TILE_COLORS[iconKey]]}"/>
      <g transform="translate(${(targetWidth - GLYPH_SIZE) / 2} ${(targetHeight - GLYPH_SIZE) / 2})">
        ${drawGlyph(iconKey, GLYPH_SIZE)}
      </g>
    </g>`;
}

/** The image in Android's widget picker. It serves every language, so it has no text. */
export async function renderWidgetPreview(): Promise<void> {
  const body = `
    <clipPath id="card"><rect width="${WIDTH}" height="${HEIGHT}" rx="${RADIUS.md}"/></clipPath>
    <g clip-path="url(#card)">
      ${drawBackground()}
      <svg x="${SPACING.sm}" width="${headerHeight}" height="${headerHeight}" viewBox="0 0 100 100">${drawMark()}</svg>
      <rect y="${headerHeight}" width="${WIDTH}" height="${HEIGHT}" fill="${LIGHT_COLORS.surface}"/>
    </g>
    ${ICON_KEYS.slice(0, COLUMN_COUNT).map(drawTile).join('')}`;
  const widthPx = WIDTH * PIXEL_RATIO;
  const squareImage = await rasterizeSvg(body, WIDTH, widthPx * SUPERSAMPLING_FACTOR);
  const image = squareImage
    .resize(widthPx)
    .extract({ left: 0, top: 0, width: widthPx, height: HEIGHT * PIXEL_RATIO });
  writeAsset('brand/widget-preview.png', await image.png({ compressionLevel: 9 }).toBuffer());
}
