import { getByteLength, splitBySize } from '../valueSize';

test('measures text in UTF-8 bytes', () => {
  expect(getByteLength('a가😀')).toBe(8);
});

test.each([
  [262_136, [262_144, 5]],
  [262_137, [262_141, 9]],
])(
  'splits a record of %d characters and two short ones into values of %j bytes',
  (length, sizes) => {
    const chunks = splitBySize(['a'.repeat(length), 'b', 'c']);

    expect(chunks.map((chunk) => getByteLength(JSON.stringify(chunk)))).toEqual(sizes);
  },
);
