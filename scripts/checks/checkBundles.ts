import path from 'node:path';

import { canCompileBytecode, findBundleViolations, formatMegabytes } from './bundles/bundleRules';
import { readBundleSummary } from './bundles/readBundleSummary';
import { runCommand } from './runCommand';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = 'dist/bundles';

const bytecodeFlag = canCompileBytecode(process.platform, process.arch) ? '' : '--no-bytecode';
runCommand(
  `npx expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  PROJECT_DIRECTORY,
);

for (const platform of ['android', 'ios'] as const) {
  const bundle = readBundleSummary(path.join(PROJECT_DIRECTORY, OUTPUT_DIRECTORY), platform);
  const bytecodeSize =
    bundle.bytecodeBytes === null
      ? 'not measured on this CPU'
      : formatMegabytes(bundle.bytecodeBytes);
  console.log(
    `${platform}: bytecode ${bytecodeSize}, assets ${formatMegabytes(bundle.assetBytes)}`,
  );

  for (const violation of findBundleViolations(bundle)) {
    console.error(`FAIL ${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
