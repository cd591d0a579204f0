import { Platform } from 'react-native';

import type { IconKey } from '@/domain/icons';

/** iOS draws a shortcut's icon in one colour, which would reduce a glyph to its silhouette. */
const SF_SYMBOL_NAMES: Record<IconKey, string> = {
  medicine: 'pills',
  call: 'phone',
  groceries: 'cart',
  drive: 'car',
  doctor: 'stethoscope',
  message: 'message',
  email: 'envelope',
  meet: 'person.2',
  meal: 'frying.pan',
  laundry: 'tshirt',
  clean: 'sparkles',
  trash: 'trash',
  bank: 'creditcard',
  parcel: 'shippingbox',
  papers: 'doc.text',
  gift: 'gift',
  exercise: 'figure.run',
  plants: 'leaf',
  family: 'house',
  other: 'lightbulb',
};

/** On Android, the name of a drawable that plugins/withShortcutIcons.ts generates. */
export function getShortcutIconName(iconKey: IconKey): string {
  return Platform.OS === 'android' ? `shortcut_${iconKey}` : `symbol:${SF_SYMBOL_NAMES[iconKey]}`;
}
