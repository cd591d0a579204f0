import { getGridLayout } from '../gridLayout';

test('five rows of four tiles fill the available height', () => {
  expect(getGridLayout(390, 532, 1)).toMatchObject({
    columnCount: 4,
    gap: 8,
    tileWidth: 83,
    tileHeight: 100,
  });
});

test('tiles are at least 64 pt tall before the height is measured', () => {
  expect(getGridLayout(390, 0, 1).tileHeight).toBe(64);
});

test('with fewer than four columns, the tile height ignores the available height', () => {
  expect([100, 2000].map((height) => getGridLayout(390, height, 2).tileHeight)).toEqual([157, 157]);
});

describe.each([
  { width: 320, fontScale: 1, expectedCount: 4 },
  { width: 360, fontScale: 1, expectedCount: 4 },
  { width: 430, fontScale: 0.8, expectedCount: 4 },
  { width: 390, fontScale: 1.5, expectedCount: 3 },
  { width: 390, fontScale: 2, expectedCount: 2 },
  { width: 320, fontScale: 2, expectedCount: 2 },
  { width: 320, fontScale: 5, expectedCount: 1 },
])('at $width pt and font scale $fontScale', ({ width, fontScale, expectedCount }) => {
  const { columnCount, padding, gap, tileWidth, tileHeight } = getGridLayout(width, 400, fontScale);

  test(`the column count is ${expectedCount}`, () => {
    expect(columnCount).toBe(expectedCount);
  });

  test('a row fits the window', () => {
    expect(columnCount * (tileWidth + gap) - gap + 2 * padding).toBeLessThanOrEqual(width);
  });

  test('a tile is at least 64 × 64 pt', () => {
    expect(Math.min(tileWidth, tileHeight)).toBeGreaterThanOrEqual(64);
  });
});
