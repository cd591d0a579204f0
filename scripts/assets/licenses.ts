import { readdirSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import { dependencies } from '../../package.json';

import { getPackagePath, writeAsset } from './files';
import { extractCopyright, extractTerms, unwrapParagraphs } from './licenseText';

interface LicenseEntry {
  name: string;
  license: string;
  copyright: string | null;
}

const PackageManifestSchema = v.object({ license: v.string() });

// The npm packages that redistribute these two sets omit their upstream copyright lines.
const FLUENT_EMOJI_COPYRIGHT = 'Copyright (c) Microsoft Corporation.';
const IONICONS_COPYRIGHT = 'Copyright (c) 2015-present Ionic (http://ionic.io/)';

function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(getPackagePath(packageName, fileName), 'utf8');
}

function readLicenseId(packageName: string): string {
  const manifest: unknown = JSON.parse(readPackageFile(packageName, 'package.json'));
  return v.parse(PackageManifestSchema, manifest).license;
}

function readLicenseEntry(packageName: string): LicenseEntry {
  const fileName = readdirSync(getPackagePath(packageName)).find((name) => /^license/i.test(name));
  return {
    name: packageName,
    license: readLicenseId(packageName),
    copyright: fileName ? extractCopyright(readPackageFile(packageName, fileName)) : null,
  };
}

/** Writes the notices that sit beside the fonts and pictures, and the About screen's list. */
export function writeLicenses(): void {
  const fontLicense = readPackageFile('pretendard', 'dist/LICENSE.txt');
  const mitTerms = extractTerms(readPackageFile('react', 'LICENSE'), 'Permission is hereby');

  const texts = {
    MIT: unwrapParagraphs(mitTerms),
    'OFL-1.1': unwrapParagraphs(extractTerms(fontLicense, 'SIL OPEN FONT LICENSE')),
  };
  const packages: LicenseEntry[] = [
    {
      name: 'Pretendard',
      license: readLicenseId('pretendard'),
      copyright: extractCopyright(unwrapParagraphs(fontLicense)),
    },
    {
      name: 'Fluent Emoji',
      license: readLicenseId('@iconify-json/fluent-emoji'),
      copyright: FLUENT_EMOJI_COPYRIGHT,
    },
    { name: 'Ionicons', license: 'MIT', copyright: IONICONS_COPYRIGHT },
    ...Object.keys(dependencies).map(readLicenseEntry),
  ];
  for (const { name, license } of packages) {
    if (!(license in texts)) throw new Error(`texts has no entry for ${license}, used by ${name}`);
  }

  const emojiLicense = `Fluent Emoji: MIT License\n\n${FLUENT_EMOJI_COPYRIGHT}\n\n${mitTerms}`;
  writeAsset('glyphs/LICENSE.txt', emojiLicense);
  writeAsset('illustrations/LICENSE.txt', emojiLicense);
  writeAsset('fonts/OFL.txt', fontLicense);
  writeAsset('licenses.json', `${JSON.stringify({ packages, texts }, null, 2)}\n`);
}
