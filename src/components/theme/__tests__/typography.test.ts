import { getFontStyle } from '../typography';

const VARIANTS = ['display', 'title', 'heading', 'body', 'caption', 'small'] as const;

test.each([
  [1, [34, 28, 20, 17, 15, 13]],
  [2, [51, 45, 37, 34, 30, 26]],
  [3, [68, 62, 54, 51, 45, 39]],
])('at font scale %d the sizes are %j, with no cap', (fontScale, expectedSizes) => {
  expect(VARIANTS.map((variant) => getFontStyle(variant, fontScale).fontSize)).toEqual(
    expectedSizes,
  );
});

test('text shrinks at a font scale below 1', () => {
  expect(getFontStyle('caption', 0.8).fontSize).toBeCloseTo(12);
});

test('the line height grows with the font size, in whole points', () => {
  expect([1, 2].map((fontScale) => getFontStyle('body', fontScale).lineHeight)).toEqual([23, 46]);
});

test('each weight has its own font family', () => {
  expect(getFontStyle('body', 1).fontFamily).toBe('Pretendard-Medium');
  expect(getFontStyle('bodyBold', 1).fontFamily).toBe('Pretendard-Bold');
});
