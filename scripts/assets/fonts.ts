import { readFileSync } from 'node:fs';

import { getPackagePath, writeAsset } from './files';

const FONT_FILE_NAMES = ['Pretendard-Medium.otf', 'Pretendard-Bold.otf'];

/** The files are copied whole: the licence reserves the name Pretendard for unmodified fonts. */
export function copyFonts(): void {
  for (const fileName of FONT_FILE_NAMES) {
    const font = readFileSync(getPackagePath('pretendard/dist/public/static', fileName));
    writeAsset(`fonts/${fileName}`, font);
  }
}
