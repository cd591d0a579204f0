import { canCompileBytecode, findBundleViolations, formatMegabytes } from '../bundles/bundleRules';

function buildBundle(overrides) {
  return {
    platform: 'android',
    sources: ['/index.ts'],
    bytecodeBytes: 1,
    assetBytes: 1,
    ...overrides,
  };
}

describe('findBundleViolations', () => {
  test.each([
    '/dev/fakes/notifier.ts',
    '/test/support/buildItem.ts',
    '/src/domain/__tests__/item.test.ts',
    '/node_modules/react-native-web/dist/index.js',
    '/node_modules/expo/node_modules/react-native-web/dist/index.js',
  ])('rejects the source %s', (source) => {
    const bundle = buildBundle({ sources: ['/index.ts', source] });

    expect(findBundleViolations(bundle)).toEqual([`sources must not include ${source}`]);
  });

  test.each([
    '/src/services/device/notifier.ts',
    '/node_modules/library/dev/index.js',
    '/node_modules/react-native-webview/index.js',
  ])('accepts the source %s', (source) => {
    expect(findBundleViolations(buildBundle({ sources: ['/index.ts', source] }))).toEqual([]);
  });

  test('rejects sources that are not relative to the project root', () => {
    const bundle = buildBundle({ sources: ['/project/index.ts', '/project/dev/index.tsx'] });

    expect(findBundleViolations(bundle)).toEqual(['sources must include /index.ts']);
  });

  test('accepts sizes equal to the limits', () => {
    const bundle = buildBundle({ bytecodeBytes: 5_000_000, assetBytes: 5_500_000 });

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  test('rejects Android bytecode over 5.0 MB', () => {
    expect(findBundleViolations(buildBundle({ bytecodeBytes: 5_000_001 }))).toEqual([
      'bytecodeBytes must be at most 5000000, received 5000001',
    ]);
  });

  test('applies no bytecode limit to iOS', () => {
    const bundle = buildBundle({ platform: 'ios', bytecodeBytes: 5_000_001 });

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  test('accepts an export without bytecode', () => {
    expect(findBundleViolations(buildBundle({ bytecodeBytes: null }))).toEqual([]);
  });

  test('rejects assets over 5.5 MB', () => {
    expect(findBundleViolations(buildBundle({ assetBytes: 5_500_001 }))).toEqual([
      'assetBytes must be at most 5500000, received 5500001',
    ]);
  });
});

describe('canCompileBytecode', () => {
  test.each([
    ['linux', 'arm64', false],
    ['linux', 'x64', true],
    ['darwin', 'arm64', true],
  ])('on %s %s returns %s', (hostPlatform, hostArchitecture, expected) => {
    expect(canCompileBytecode(hostPlatform, hostArchitecture)).toBe(expected);
  });
});

describe('formatMegabytes', () => {
  test('uses decimal megabytes', () => {
    expect(formatMegabytes(4_481_650)).toBe('4.48 MB');
  });
});
