import { DELAY_PRESETS_MIN } from '@/domain/delay';
import { ICON_KEYS } from '@/domain/icons';
import type { PostponedItem } from '@/domain/item';
import { createItem, markDue, markForgotten, markRecalled } from '@/domain/itemTransitions';
import type { Language } from '@/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/domain/time';
import { getLocale } from '@/i18n/locale';

const RECALL_PROBABILITY = 0.76;

interface SampleOptions {
  itemCount: number;
  now: number;
  itemsPerDay?: number;
  language?: Language;
  /** An integer in [1, 2^31 - 2]. The same seed gives the same items. */
  seed?: number;
}

/** Returns resolved items, oldest first, ending just before `now`. */
export function createSampleHistory(options: SampleOptions): PostponedItem[] {
  const { itemCount, now, itemsPerDay = 15, language = 'en', seed = 20270108 } = options;
  const getRandom = createRandomGenerator(seed);
  const getRandomIndex = (length: number): number => Math.floor(getRandom() * length);
  const { icons } = getLocale(language, false);

  return Array.from({ length: itemCount }, (_, index) => {
    const resolvedTime =
      now - Math.ceil(((itemCount - index - getRandom()) * DAY_MS) / itemsPerDay);
    const iconKey = ICON_KEYS[getRandomIndex(ICON_KEYS.length)] ?? 'other';
    // Half of the indexes are out of range, which leaves most items at the default delay.
    const delayMin = DELAY_PRESETS_MIN[getRandomIndex(2 * DELAY_PRESETS_MIN.length)] ?? 60;
    const id = `${toHex(seed, 8)}-0000-4000-8000-${toHex(index, 12)}`;
    const createdTime = resolvedTime - (delayMin + getRandomIndex(12)) * MINUTE_MS;
    const item = markDue(
      createItem({ id, iconKey, delayMin, isDemo: false, hint: '' }, createdTime),
    );
    if (getRandom() > RECALL_PROBABILITY) return markForgotten(item, resolvedTime);

    const details = {
      detail: icons[iconKey].starterPhrases[getRandomIndex(3)] ?? null,
      targetAt: toTimestamp((Math.ceil(resolvedTime / HOUR_MS) + getRandomIndex(6)) * HOUR_MS),
      alarmOffsetMin: 15,
      calendarSync: 'synced' as const,
    };
    return { ...markRecalled(item, details, resolvedTime), calendarEventId: `event-${id}` };
  });
}

/** A Park–Miller generator of numbers in (0, 1). */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function toHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}
