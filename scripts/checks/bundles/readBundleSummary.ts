import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { BundleSummary } from './bundleRules';

const PlatformFilesSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const ExportMetadataSchema = v.object({
  fileMetadata: v.object({ android: PlatformFilesSchema, ios: PlatformFilesSchema }),
});
const SourceMapSchema = v.object({ sources: v.array(v.string()) });

/** Reads the output of `expo export --source-maps`. */
export function readBundleSummary(
  exportDirectory: string,
  platform: BundleSummary['platform'],
): BundleSummary {
  const readJson = (filePath: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
  const getFileSize = (filePath: string): number =>
    statSync(path.join(exportDirectory, filePath)).size;

  const { fileMetadata } = v.parse(ExportMetadataSchema, readJson('metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  return {
    platform,
    sources: v.parse(SourceMapSchema, readJson(`${bundle}.map`)).sources,
    bytecodeBytes: bundle.endsWith('.hbc') ? getFileSize(bundle) : null,
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
  };
}
