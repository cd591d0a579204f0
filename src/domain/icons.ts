export type TileColor = 'pink' | 'green' | 'yellow' | 'blue' | 'purple';

/** In grid order. Each key also names the icon's glyph asset and its dictionary entries. */
export const ICON_KEYS = [
  'medicine',
  'call',
  'groceries',
  'drive',
  'doctor',
  'message',
  'email',
  'meet',
  'meal',
  'laundry',
  'clean',
  'trash',
  'bank',
  'parcel',
  'papers',
  'gift',
  'exercise',
  'plants',
  'family',
  'other',
] as const;

export type IconKey = (typeof ICON_KEYS)[number];

export const TILE_COLORS: Record<IconKey, TileColor> = {
  medicine: 'pink',
  call: 'green',
  groceries: 'yellow',
  drive: 'blue',
  doctor: 'blue',
  message: 'purple',
  email: 'green',
  meet: 'pink',
  meal: 'yellow',
  laundry: 'blue',
  clean: 'purple',
  trash: 'yellow',
  bank: 'green',
  parcel: 'pink',
  papers: 'blue',
  gift: 'green',
  exercise: 'yellow',
  plants: 'purple',
  family: 'pink',
  other: 'blue',
};

export function isIconKey(value: unknown): value is IconKey {
  return ICON_KEYS.some((key) => key === value);
}
