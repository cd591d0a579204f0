import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Resolves a path below node_modules. `require.resolve` rejects files that a package does not export. */
export function getPackagePath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', ...segments);
}

export function writeAsset(relativePath: string, contents: Buffer | string): void {
  const outputPath = path.join(PROJECT_DIRECTORY, 'assets', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, contents);
}
