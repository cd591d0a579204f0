import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

export const MAIN_SOURCE_SET = 'android/app/src/main';

export function readProjectFile(projectDirectory: string, filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

export async function readApplicationElement(
  projectDirectory: string,
): Promise<AndroidConfig.Manifest.ManifestApplication> {
  const manifestPath = path.join(projectDirectory, MAIN_SOURCE_SET, 'AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

export async function readTranslations(
  projectDirectory: string,
  stringName: string,
): Promise<Record<'default' | 'ko', string | undefined>> {
  async function readString(valuesDirectory: string): Promise<string | undefined> {
    const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: path.join(projectDirectory, MAIN_SOURCE_SET, 'res', valuesDirectory, 'strings.xml'),
    });
    return resources.string?.find(({ $ }) => $.name === stringName)?._;
  }
  return { default: await readString('values'), ko: await readString('values-b+ko') };
}
