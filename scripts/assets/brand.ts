import { BRAND_COLORS } from '@/components/theme/colors';

import { writeAsset } from './files';
import { rasterizeSvg } from './rasterizeSvg';

const VIEW_BOX_SIZE = 100;
const LOGO_CORNER_RADIUS = 25;
/** Android shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_MARK_SCALE = 72 / 108;
/** Fills the central 22 dp of Android's 24 dp status bar icon. */
const NOTIFICATION_MARK_SCALE = 1.53;

interface BrandImage {
  name: string;
  sizePx: number;
  body: string;
  isOpaque?: boolean;
}

export function drawBackground(cornerRadius = 0): string {
  return `
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${BRAND_COLORS.gradientStart}"/>
      <stop offset="1" stop-color="${BRAND_COLORS.gradientEnd}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#gradient)"/>`;
}

/** The ring is drawn with its gap and dot on the x axis, then rotated to the upper right. */
export function drawMark(scale = 1, dotColor: string = BRAND_COLORS.highlight): string {
  return `
    <g transform="translate(50 50) scale(${scale}) rotate(-45)">
      <path d="M20 15A25 25 0 1 1 20 -15" fill="none" stroke="${BRAND_COLORS.content}" stroke-width="10" stroke-linecap="round"/>
      <circle cx="25" r="6.75" fill="${dotColor}"/>
    </g>`;
}

const LOGO = drawBackground(LOGO_CORNER_RADIUS) + drawMark();

const BRAND_IMAGES: BrandImage[] = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, body: drawBackground() + drawMark(), isOpaque: true },
  { name: 'adaptive-background', sizePx: 1024, body: drawBackground(), isOpaque: true },
  { name: 'adaptive-foreground', sizePx: 1024, body: drawMark(ADAPTIVE_MARK_SCALE) },
  {
    name: 'adaptive-monochrome',
    sizePx: 1024,
    body: drawMark(ADAPTIVE_MARK_SCALE, BRAND_COLORS.content),
  },
  {
    name: 'notification',
    sizePx: 96,
    body: drawMark(NOTIFICATION_MARK_SCALE, BRAND_COLORS.content),
  },
  { name: 'splash', sizePx: 1024, body: LOGO },
  { name: 'logo', sizePx: 288, body: LOGO },
];

export async function renderBrandImages(): Promise<void> {
  for (const { name, sizePx, body, isOpaque } of BRAND_IMAGES) {
    const image = await rasterizeSvg(body, VIEW_BOX_SIZE, sizePx);
    if (isOpaque) image.removeAlpha();
    writeAsset(`brand/${name}.png`, await image.png({ compressionLevel: 9 }).toBuffer());
  }
}
