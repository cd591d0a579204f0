import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import * as v from 'valibot';

import type { PrebuildCheck } from './types';

const DictionarySchema = v.record(v.string(), v.unknown());

function readIosFile(projectDirectory: string, filePath: string): string {
  return readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
}

function readPropertyList(projectDirectory: string, fileName: string): Record<string, unknown> {
  return v.parse(DictionarySchema, plist.parse(readIosFile(projectDirectory, `Itta/${fileName}`)));
}

function readKoreanStrings(projectDirectory: string): string {
  return readIosFile(projectDirectory, 'Itta/Supporting/ko.lproj/InfoPlist.strings');
}

export const IOS_CHECKS: PrebuildCheck[] = [
  {
    name: 'iOS has no entitlements',
    expected: {},
    readActual: (projectDirectory) => readPropertyList(projectDirectory, 'Itta.entitlements'),
  },
  {
    name: 'iOS has no background modes',
    expected: undefined,
    readActual: (projectDirectory) =>
      readPropertyList(projectDirectory, 'Info.plist').UIBackgroundModes,
  },
  {
    name: 'iOS declares only the allowed usage descriptions',
    expected: [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocalNetworkUsageDescription', // Debug builds only: see the next check.
    ],
    readActual: (projectDirectory) =>
      Object.keys(readPropertyList(projectDirectory, 'Info.plist'))
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
  },
  {
    name: "iOS release builds strip the development launcher's local network keys",
    expected: true,
    readActual: (projectDirectory) => {
      const xcodeProject = readIosFile(projectDirectory, 'Itta.xcodeproj/project.pbxproj');
      return xcodeProject.includes('Strip Local Network Keys for Release');
    },
  },
  {
    name: 'iOS excludes AsyncStorage from backups',
    expected: true,
    readActual: (projectDirectory) =>
      readPropertyList(projectDirectory, 'Info.plist').RCTAsyncStorageExcludeFromBackup,
  },
  {
    name: 'iOS localizes the app name',
    expected: { default: 'Itta', ko: '이따' },
    readActual: (projectDirectory) => ({
      default: readPropertyList(projectDirectory, 'Info.plist').CFBundleDisplayName,
      ko: readKoreanStrings(projectDirectory).match(/"CFBundleDisplayName" = "(.*)"/)?.[1],
    }),
  },
  {
    name: 'iOS has Korean text for each calendar prompt',
    expected: ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription'],
    readActual: (projectDirectory) => {
      const keyWithHangulValue = /\w+UsageDescription(?=" = ".*\p{Script=Hangul})/gu;
      return readKoreanStrings(projectDirectory).match(keyWithHangulValue)?.sort();
    },
  },
];
