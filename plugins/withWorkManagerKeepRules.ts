import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const KEEP_RULES = `
-keep class * extends androidx.room.RoomDatabase { <init>(); }
-keep class * extends androidx.work.InputMerger { <init>(); }
`;

/**
 * The widget library links WorkManager 2.8, which calls these constructors by reflection. Its own
 * rules name only the classes, and from Android Gradle plugin 9 that no longer keeps a constructor.
 * Without them, a minified release build crashes at launch.
 */
const withWorkManagerKeepRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const rulesPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/proguard-rules.pro',
      );
      const rules = await readFile(rulesPath, 'utf8');
      if (!rules.includes(KEEP_RULES)) await writeFile(rulesPath, rules + KEEP_RULES);
      return modConfig;
    },
  ]);

export default withWorkManagerKeepRules;
