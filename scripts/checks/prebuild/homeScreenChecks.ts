import { existsSync } from 'node:fs';
import path from 'node:path';

import { ICON_KEYS } from '@/domain/icons';

import {
  MAIN_SOURCE_SET,
  readApplicationElement,
  readProjectFile,
  readTranslations,
} from './androidProject';
import type { PrebuildCheck } from './types';

const PACKAGE_DIRECTORY = 'java/app/itta/recall';

function findMissingFiles(projectDirectory: string, filePaths: string[]): string[] {
  return filePaths.filter(
    (filePath) => !existsSync(path.join(projectDirectory, MAIN_SOURCE_SET, filePath)),
  );
}

export const HOME_SCREEN_CHECKS: PrebuildCheck[] = [
  {
    name: 'Android declares the widget receiver, and other apps cannot send it taps',
    expected: [
      {
        'android:name': '.widget.Capture',
        'android:exported': 'false',
        'android:label': '@string/widget_label',
      },
    ],
    readActual: async (projectDirectory) => {
      const { receiver = [] } = await readApplicationElement(projectDirectory);
      return receiver.map(({ $ }) => ({ ...$ }));
    },
  },
  {
    name: "Android has the widget's class, provider description and preview",
    expected: [],
    readActual: (projectDirectory) =>
      findMissingFiles(projectDirectory, [
        `${PACKAGE_DIRECTORY}/widget/Capture.java`,
        'res/xml/widgetprovider_capture.xml',
        'res/drawable/capture_preview.png',
      ]),
  },
  {
    name: "Android localizes the widget's label",
    expected: { default: 'Set aside', ko: '바로 담기' },
    readActual: (projectDirectory) => readTranslations(projectDirectory, 'widget_label'),
  },
  {
    name: "Android localizes the widget's description",
    expected: {
      // An escaped "@" would show the reference itself in the widget picker.
      reference: '@string/widget_description',
      default: 'Set a task aside with one tap, without opening Itta.',
      ko: '앱을 열지 않고 그림 한 번만 눌러 할 일을 담아요.',
    },
    readActual: async (projectDirectory) => {
      const strings = readProjectFile(
        projectDirectory,
        `${MAIN_SOURCE_SET}/res/values/strings.xml`,
      );
      return {
        reference: strings.match(/"widget_capture_description"[^>]*>([^<]*)/)?.[1],
        ...(await readTranslations(projectDirectory, 'widget_description')),
      };
    },
  },
  {
    name: 'Android has a shortcut icon for every picture',
    expected: [],
    readActual: (projectDirectory) =>
      findMissingFiles(
        projectDirectory,
        ICON_KEYS.flatMap((iconKey) => [
          `res/drawable/shortcut_${iconKey}.xml`,
          `res/drawable-v26/shortcut_${iconKey}.xml`,
          `res/drawable-nodpi/shortcut_${iconKey}_glyph.webp`,
        ]),
      ),
  },
  {
    name: 'Android does not shrink resources, because shortcut icons are looked up by name',
    expected: false,
    readActual: (projectDirectory) =>
      readProjectFile(projectDirectory, 'android/gradle.properties').includes(
        'android.enableShrinkResourcesInReleaseBuilds=true',
      ),
  },
  {
    name: 'Android removes a replayed link before the libraries read it',
    expected: ['intent.setData(null)', 'super.onCreate(null)'],
    readActual: (projectDirectory) =>
      readProjectFile(
        projectDirectory,
        `${MAIN_SOURCE_SET}/${PACKAGE_DIRECTORY}/MainActivity.kt`,
      ).match(/(intent\.setData|super\.onCreate)\(\w+\)/g),
  },
  {
    name: "Android minification keeps WorkManager's constructors",
    expected: ['androidx.room.RoomDatabase', 'androidx.work.InputMerger'],
    readActual: (projectDirectory) =>
      readProjectFile(projectDirectory, 'android/app/proguard-rules.pro').match(
        /androidx\S+(?= \{ <init>\(\); \})/g,
      ),
  },
];
