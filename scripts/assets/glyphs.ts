import { icons as fluentEmoji } from '@iconify-json/fluent-emoji';

import type { IconKey } from '@/domain/icons';

import { writeAsset } from './files';
import { rasterizeSvg } from './rasterizeSvg';

const EMOJI_VIEW_BOX_SIZE = 32;
/** The emoji's inner-shadow filters threshold alpha, so edges are jagged unless downsampled. */
export const SUPERSAMPLING_FACTOR = 3;

const ICON_EMOJI_NAMES: Record<IconKey, string> = {
  medicine: 'pill',
  call: 'telephone-receiver',
  groceries: 'shopping-cart',
  drive: 'automobile',
  doctor: 'stethoscope',
  message: 'mobile-phone-with-arrow',
  email: 'e-mail',
  meet: 'handshake',
  meal: 'cooking',
  laundry: 't-shirt',
  clean: 'broom',
  trash: 'wastebasket',
  bank: 'credit-card',
  parcel: 'package',
  papers: 'memo',
  gift: 'wrapped-gift',
  exercise: 'running-shoe',
  plants: 'potted-plant',
  family: 'house-with-garden',
  other: 'light-bulb',
};

const ILLUSTRATION_EMOJI_NAMES = {
  hourglass: 'hourglass-not-done',
  party: 'party-popper',
  seedling: 'seedling',
  calendar: 'spiral-calendar',
  bell: 'bell',
  notebook: 'open-book',
  compass: 'compass',
  wrench: 'hammer-and-wrench',
  lock: 'locked',
  check: 'check-mark-button',
  alarm: 'alarm-clock',
  trophy: 'trophy',
  teacup: 'teacup-without-handle',
};

/** Their dark purple bodies vanish on the dark tiles and on the Recall screen. */
const DARK_EMOJI_NAMES = ['stethoscope', 'cooking'];
const MAX_DARK_CHANNEL_SUM = 400;
const LIGHTENING_STEP = 60;

function lightenDarkColor(hexColor: string): string {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  if (channels.reduce((sum, channel) => sum + channel) > MAX_DARK_CHANNEL_SUM) return hexColor;
  return `rgb(${channels.map((channel) => channel + LIGHTENING_STEP).join()})`;
}

function getEmojiBody(emojiName: string): string {
  const emoji = fluentEmoji.icons[emojiName];
  if (!emoji) throw new Error(`emojiName must name a Fluent Emoji icon, received "${emojiName}"`);
  if (!DARK_EMOJI_NAMES.includes(emojiName)) return emoji.body;
  return emoji.body.replace(/#[0-9A-F]{6}(?=")/g, lightenDarkColor);
}

export function drawGlyph(iconKey: IconKey, size: number): string {
  return `<g transform="scale(${size / EMOJI_VIEW_BOX_SIZE})">${getEmojiBody(ICON_EMOJI_NAMES[iconKey])}</g>`;
}

async function renderEmojiSet(
  emojiNames: Record<string, string>,
  outputDirectory: string,
  sizePx: number,
): Promise<void> {
  for (const [assetName, emojiName] of Object.entries(emojiNames)) {
    const image = await rasterizeSvg(
      getEmojiBody(emojiName),
      EMOJI_VIEW_BOX_SIZE,
      sizePx * SUPERSAMPLING_FACTOR,
    );
    const webp = await image.resize(sizePx).webp({ quality: 95, smartSubsample: true }).toBuffer();
    writeAsset(`${outputDirectory}/${assetName}.webp`, webp);
  }
}

/** Each size is 3 times the largest size in points at which the set is shown. */
export async function renderGlyphs(): Promise<void> {
  await Promise.all([
    renderEmojiSet(ICON_EMOJI_NAMES, 'glyphs', 576),
    renderEmojiSet(ICON_EMOJI_NAMES, 'glyphs/small', 216),
    renderEmojiSet(ILLUSTRATION_EMOJI_NAMES, 'illustrations', 360),
  ]);
}
