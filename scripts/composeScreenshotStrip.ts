import sharp, { type OverlayOptions } from 'sharp';

const SCREENSHOTS = [
  'en-light/capture-banner',
  'en-light/recall',
  'en-light/form',
  'en-light/dashboard',
  'ko-dark/history',
];
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 24;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

async function createOverlay(name: string, index: number): Promise<OverlayOptions> {
  const input = await sharp(`dist/screenshots/${WIDTH}x${HEIGHT}/${name}.png`)
    .resize(WIDTH)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: GAP + index * (WIDTH + GAP), top: GAP };
}

async function composeStrip(): Promise<void> {
  const size = { width: GAP + SCREENSHOTS.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#D9DAE8' } })
    .composite(await Promise.all(SCREENSHOTS.map(createOverlay)))
    .toFile('docs/screenshots.png');
}

void composeStrip();
