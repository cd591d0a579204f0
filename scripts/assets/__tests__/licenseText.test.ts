import { extractCopyright, extractTerms, unwrapParagraphs } from '../licenseText';

describe('extractCopyright', () => {
  test('keeps every copyright holder', () => {
    const text = 'MIT License\n\nCopyright (c) 2015 A\nCopyright (c) 2020 B\n\nPermission';

    expect(extractCopyright(text)).toBe('Copyright (c) 2015 A\nCopyright (c) 2020 B');
  });

  test('ignores a wrapped line of the terms that starts with "Copyright"', () => {
    expect(extractCopyright('granted by the\nCopyright Holder.')).toBeNull();
  });
});

describe('extractTerms', () => {
  test('drops the text before firstWords', () => {
    expect(extractTerms('Copyright (c) A\n\nPermission is', 'Permission')).toBe('Permission is');
  });

  test('throws when firstWords is absent', () => {
    expect(() => extractTerms('Other terms', 'Permission')).toThrow(
      'licenseText must contain "Permission"',
    );
  });
});

describe('unwrapParagraphs', () => {
  test('joins the lines of each paragraph', () => {
    expect(unwrapParagraphs('one \ntwo\n\nthree\nfour\n')).toBe('one two\n\nthree four');
  });

  test('separates a heading from its paragraph', () => {
    expect(unwrapParagraphs('Title\n\nPREAMBLE\nThe goals')).toBe('Title\n\nPREAMBLE\n\nThe goals');
  });

  test('removes horizontal rules', () => {
    expect(unwrapParagraphs('Title\n-----\n\nTerms')).toBe('Title\n\nTerms');
  });
});
