import type { IconKey } from './icons';
import { compareNewestFirst, type ResolvedItem } from './item';

const MAX_RECENT_COUNT = 3;

export interface Suggestion {
  text: string;
  isRecent: boolean;
}

/** Returns the user's latest distinct details for `iconKey`, then the unused starter phrases. */
export function getSuggestions(
  items: readonly ResolvedItem[],
  iconKey: IconKey,
  starterPhrases: readonly string[],
): Suggestion[] {
  const suggestions = new Map<string, Suggestion>();
  const addSuggestion = (text: string, isRecent: boolean): void => {
    const key = text.toLowerCase().replace(/\s/g, '');
    if (!suggestions.has(key)) suggestions.set(key, { text, isRecent });
  };

  const iconItems = items.filter((item) => item.iconKey === iconKey).sort(compareNewestFirst);
  for (const { detail } of iconItems) {
    if (suggestions.size === MAX_RECENT_COUNT) break;
    if (detail !== null) addSuggestion(detail, true);
  }
  for (const phrase of starterPhrases) addSuggestion(phrase, false);
  return [...suggestions.values()];
}
