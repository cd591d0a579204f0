import path from 'node:path';

import { XML } from 'expo/config-plugins';

import {
  MAIN_SOURCE_SET,
  readApplicationElement,
  readProjectFile,
  readTranslations,
} from './androidProject';
import { readAndroidPermissions } from './readAndroidPermissions';
import type { PrebuildCheck } from './types';

const ALL_STORAGE_EXCLUDED = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

export const ANDROID_CHECKS: PrebuildCheck[] = [
  {
    name: 'Android release builds request only the allowed permissions',
    expected: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED', // Restores scheduled notifications.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK', // Required by WorkManager, which runs widget taps.
      'android.permission.WRITE_CALENDAR',
    ],
    readActual: (projectDirectory) => readAndroidPermissions(projectDirectory, 'release'),
  },
  {
    name: 'Android debug builds keep the INTERNET permission for Metro',
    expected: true,
    readActual: async (projectDirectory) => {
      const permissions = await readAndroidPermissions(projectDirectory, 'debug');
      return permissions.includes('android.permission.INTERNET');
    },
  },
  {
    name: 'Android auto-backup is disabled',
    expected: { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
    readActual: async (projectDirectory) => {
      const { $ } = await readApplicationElement(projectDirectory);
      return {
        allowBackup: $['android:allowBackup'],
        dataExtractionRules: $['android:dataExtractionRules'],
      };
    },
  },
  {
    name: 'Android cloud backup and device transfer exclude all storage',
    expected: {
      'data-extraction-rules': {
        'cloud-backup': [ALL_STORAGE_EXCLUDED],
        'device-transfer': [ALL_STORAGE_EXCLUDED],
      },
    },
    readActual: (projectDirectory) =>
      XML.readXMLAsync({
        path: path.join(projectDirectory, MAIN_SOURCE_SET, 'res/xml/data_extraction_rules.xml'),
      }),
  },
  {
    name: 'Android does not auto-initialize Firebase',
    expected: {
      firebase_analytics_collection_enabled: 'false',
      firebase_messaging_auto_init_enabled: 'false',
    },
    readActual: async (projectDirectory) => {
      const { 'meta-data': metadata = [] } = await readApplicationElement(projectDirectory);
      return Object.fromEntries(
        metadata
          .filter(({ $ }) => $['android:name'].startsWith('firebase_'))
          .map(({ $ }) => [$['android:name'], $['android:value']]),
      );
    },
  },
  {
    name: 'Android raises the AsyncStorage database limit',
    expected: ['AsyncStorage_db_size_in_MB=256'],
    readActual: (projectDirectory) =>
      readProjectFile(projectDirectory, 'android/gradle.properties').match(/^AsyncStorage_.*/gm),
  },
  {
    name: 'Android localizes the app name',
    expected: { default: 'Itta', ko: '이따' },
    readActual: (projectDirectory) => readTranslations(projectDirectory, 'app_name'),
  },
];
