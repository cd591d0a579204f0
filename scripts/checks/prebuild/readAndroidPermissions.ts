import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import * as v from 'valibot';

import { runCommand } from '../runCommand';

import { MAVEN_PERMISSIONS } from './mavenPermissions';
import { mergePermissions, type PermissionDeclaration } from './mergePermissions';

const GradleProjectSchema = v.object({ sourceDir: v.string() });
const ExpoModulesSchema = v.object({
  modules: v.array(v.object({ projects: v.array(GradleProjectSchema) })),
});
const ReactNativeModulesSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({ platforms: v.object({ android: GradleProjectSchema }) }),
  ),
});

function findLibraryDirectories(projectDirectory: string): string[] {
  const runAutolinking = (subcommand: string): unknown =>
    JSON.parse(
      runCommand(
        `npx expo-modules-autolinking ${subcommand} --platform android --json`,
        projectDirectory,
      ),
    );

  const { modules } = v.parse(ExpoModulesSchema, runAutolinking('resolve'));
  const { dependencies } = v.parse(ReactNativeModulesSchema, runAutolinking('react-native-config'));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

async function readDeclarations(manifestPath: string): Promise<PermissionDeclaration[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Returns the permissions that the app and its autolinked libraries request in `buildType`. */
export async function readAndroidPermissions(
  projectDirectory: string,
  buildType: 'debug' | 'release',
): Promise<string[]> {
  const gradleDirectories = [
    ...findLibraryDirectories(projectDirectory),
    path.join(projectDirectory, 'android/app'),
  ];
  const manifestPaths = gradleDirectories
    .flatMap((directory) => [
      path.join(directory, 'src/main/AndroidManifest.xml'),
      path.join(directory, `src/${buildType}/AndroidManifest.xml`),
    ])
    .filter(existsSync);
  const declarations = await Promise.all(manifestPaths.map(readDeclarations));
  const mavenDeclarations = Object.values(MAVEN_PERMISSIONS)
    .flat()
    .map((name) => ({ name, isRemoved: false }));
  return mergePermissions([...mavenDeclarations, ...declarations.flat()]);
}
