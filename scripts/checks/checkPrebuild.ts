import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspect, isDeepStrictEqual } from 'node:util';

import { ANDROID_CHECKS } from './prebuild/androidChecks';
import { HOME_SCREEN_CHECKS } from './prebuild/homeScreenChecks';
import { IOS_CHECKS } from './prebuild/iosChecks';
import type { PrebuildCheck } from './prebuild/types';
import { runCommand } from './runCommand';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXCLUDED_PATHS = ['.expo', '.git', 'android', 'dist', 'ios', 'node_modules'];

/** Works in a copy, because prebuild replaces android/ and ios/ and may edit package.json. */
function generateNativeProjects(outputDirectory: string): void {
  cpSync(PROJECT_DIRECTORY, outputDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATHS.includes(path.relative(PROJECT_DIRECTORY, source)),
  });
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runCommand(
    'npx expo prebuild --no-install --template ./node_modules/expo/template.tgz',
    outputDirectory,
  );
}

async function runCheck(
  { name, expected, readActual }: PrebuildCheck,
  projectDirectory: string,
): Promise<void> {
  const actual = await readActual(projectDirectory);
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`PASS ${name}`);
  } else {
    console.error(`FAIL ${name}\n${inspect({ expected, actual }, { depth: null })}`);
    process.exitCode = 1;
  }
}

async function checkPrebuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'itta-prebuild-'));
  try {
    generateNativeProjects(temporaryDirectory);
    for (const check of [...ANDROID_CHECKS, ...HOME_SCREEN_CHECKS, ...IOS_CHECKS]) {
      await runCheck(check, temporaryDirectory);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkPrebuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
