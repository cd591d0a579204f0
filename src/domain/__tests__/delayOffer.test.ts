import { NOW } from '../../../test/support/buildItem';
import { buildHistory, buildItems } from '../../../test/support/storeItems';
import { getDelayOffer } from '../delayOffer';
import { createDefaultSettings } from '../settings';
import { DAY_MS } from '../time';

const SETTINGS = createDefaultSettings('en');

function buildTenAnswers(recalled: number, delayMin = 60) {
  return buildItems(10, (ordinal) => ({
    status: ordinal <= recalled ? 'recalled' : 'forgotten',
    delaySeconds: delayMin * 60,
  }));
}

test.each([
  [9, 60, 'longer', 120],
  [10, 45, 'longer', 60],
  [4, 60, 'shorter', 30],
  [0, 1440, 'shorter', 240],
])(
  'after %d of 10 at %d minutes, offers the %s preset %d',
  (recalled, defaultDelayMin, direction, delayMin) => {
    const items = buildTenAnswers(recalled, defaultDelayMin);

    expect(getDelayOffer(items, { ...SETTINGS, defaultDelayMin }, NOW)).toEqual({
      direction,
      delayMin,
      recalled,
    });
  },
);

test.each([
  [8, 60],
  [5, 60],
  [10, 240],
  [0, 15],
])('after %d of 10 at %d minutes, offers nothing', (recalled, defaultDelayMin) => {
  const items = buildTenAnswers(recalled, defaultDelayMin);

  expect(getDelayOffer(items, { ...SETTINGS, defaultDelayMin }, NOW)).toBeNull();
});

test('needs 10 answers', () => {
  expect(getDelayOffer(buildHistory(9), SETTINGS, NOW)).toBeNull();
});

test('counts only the latest 10 answers', () => {
  expect(getDelayOffer([...buildHistory(20), ...buildTenAnswers(2)], SETTINGS, NOW)?.recalled).toBe(
    2,
  );
});

test('ignores answers at another delay', () => {
  expect(getDelayOffer(buildTenAnswers(10, 15), SETTINGS, NOW)).toBeNull();
});

test.each([
  [7 * DAY_MS - 1, undefined],
  [7 * DAY_MS, 120],
])('%d ms after a dismissal, the offered delay is %s', (elapsedMs, delayMin) => {
  const settings = { ...SETTINGS, delayOfferDismissedAt: '2027-01-08T09:00:00.000Z' };

  expect(getDelayOffer(buildTenAnswers(10), settings, NOW + elapsedMs)?.delayMin).toBe(delayMin);
});
