import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const GLYPH_DIRECTORY = 'assets/glyphs/small';
const ANDROID_NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
/** Keeps a square glyph inside the 66 dp safe circle of a 108 dp adaptive icon. */
const GLYPH_INSET = '29%';

async function writeIcon(
  glyphPath: string,
  resourceDirectory: string,
  backgroundColor: string,
): Promise<void> {
  const iconName = `shortcut_${path.parse(glyphPath).name}`;
  const glyphReference = `@drawable/${iconName}_glyph`;
  await cp(glyphPath, path.join(resourceDirectory, `drawable-nodpi/${iconName}_glyph.webp`));
  // Android 7.1 has shortcuts but no adaptive icons.
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, `drawable/${iconName}.xml`),
    xml: { bitmap: { $: { ...ANDROID_NAMESPACE, 'android:src': glyphReference } } },
  });
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, `drawable-v26/${iconName}.xml`),
    xml: {
      'adaptive-icon': {
        $: ANDROID_NAMESPACE,
        background: { color: { $: { 'android:color': backgroundColor } } },
        foreground: {
          inset: { $: { 'android:drawable': glyphReference, 'android:inset': GLYPH_INSET } },
        },
      },
    },
  });
}

/**
 * Adds a `shortcut_<iconKey>` drawable for each glyph, since any of them can become a favourite.
 * The plugin of expo-quick-actions would rasterize 15 PNG files for each.
 */
const withShortcutIcons: ConfigPlugin<{ backgroundColor: string }> = (
  config,
  { backgroundColor },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const glyphDirectory = path.join(projectRoot, GLYPH_DIRECTORY);
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      for (const fileName of await readdir(glyphDirectory)) {
        if (!fileName.endsWith('.webp')) continue;
        await writeIcon(path.join(glyphDirectory, fileName), resourceDirectory, backgroundColor);
      }
      return modConfig;
    },
  ]);

export default withShortcutIcons;
