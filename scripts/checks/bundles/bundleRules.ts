const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;
const MAX_ASSET_BYTES = 5_500_000;

const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/dev\//,
  /^\/test\//,
  /\/__tests__\//,
  /\/node_modules\/react-native-web\//,
];

export interface BundleSummary {
  platform: 'android' | 'ios';
  /** The source map's paths, which Metro writes from the project root with a leading slash. */
  sources: string[];
  /** Null when the export was not compiled to bytecode. */
  bytecodeBytes: number | null;
  assetBytes: number;
}

/** The Hermes compiler that ships with React Native has no binary for Arm Linux. */
export function canCompileBytecode(hostPlatform: string, hostArchitecture: string): boolean {
  return !(hostPlatform === 'linux' && hostArchitecture.startsWith('arm'));
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function isForbiddenSource(source: string): boolean {
  return FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source));
}

export function findBundleViolations(bundle: BundleSummary): string[] {
  const { platform, sources, bytecodeBytes, assetBytes } = bundle;
  const violations = sources
    .filter(isForbiddenSource)
    .map((source) => `sources must not include ${source}`);

  // Without this, a change in Metro's path format would make every pattern above match nothing.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`sources must include ${ENTRY_SOURCE}`);

  if (
    platform === 'android' &&
    bytecodeBytes !== null &&
    bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES
  ) {
    violations.push(
      `bytecodeBytes must be at most ${MAX_ANDROID_BYTECODE_BYTES}, received ${bytecodeBytes}`,
    );
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    violations.push(`assetBytes must be at most ${MAX_ASSET_BYTES}, received ${assetBytes}`);
  }
  return violations;
}
