import { DELAY_PRESETS_MIN } from './delay';
import { compareNewestFirst, isScored, type PostponedItem } from './item';
import type { Settings } from './settings';
import { countRecalls } from './statistics';
import { DAY_MS } from './time';

const SAMPLE_SIZE = 10;
const LONGER_MIN_RECALLED = 9;
const SHORTER_MAX_RECALLED = 4;
const DISMISSAL_MS = 7 * DAY_MS;

export interface DelayOffer {
  direction: 'longer' | 'shorter';
  delayMin: number;
  /** Out of the last 10 items at the default delay. */
  recalled: number;
}

export function getDelayOffer(
  items: readonly PostponedItem[],
  { defaultDelayMin, delayOfferDismissedAt }: Settings,
  now: number,
): DelayOffer | null {
  if (delayOfferDismissedAt !== null && now < Date.parse(delayOfferDismissedAt) + DISMISSAL_MS) {
    return null;
  }
  const sample = items
    .filter(isScored)
    .filter((item) => item.delaySeconds === defaultDelayMin * 60)
    .sort(compareNewestFirst)
    .slice(0, SAMPLE_SIZE);
  if (sample.length < SAMPLE_SIZE) return null;

  const { recalled } = countRecalls(sample);
  const longerDelayMin = DELAY_PRESETS_MIN.find((preset) => preset > defaultDelayMin);
  if (recalled >= LONGER_MIN_RECALLED && longerDelayMin !== undefined) {
    return { direction: 'longer', delayMin: longerDelayMin, recalled };
  }
  const shorterDelayMin = DELAY_PRESETS_MIN.findLast((preset) => preset < defaultDelayMin);
  if (recalled <= SHORTER_MAX_RECALLED && shorterDelayMin !== undefined) {
    return { direction: 'shorter', delayMin: shorterDelayMin, recalled };
  }
  return null;
}
