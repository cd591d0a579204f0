import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';
import * as v from 'valibot';

const LocaleSchema = v.object({ android: v.record(v.string(), v.string()) });

/** `locales` writes only per-language strings, and Android needs a default for other languages. */
const withDefaultStrings: ConfigPlugin<{ localePath: string }> = (config, { localePath }) =>
  withStringsXml(config, async (modConfig) => {
    const json = await readFile(path.join(modConfig.modRequest.projectRoot, localePath), 'utf8');
    const { android: strings } = v.parse(LocaleSchema, JSON.parse(json));
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      Object.entries(strings).map(([name, value]) =>
        AndroidConfig.Resources.buildResourceItem({ name, value }),
      ),
      modConfig.modResults,
    );
    return modConfig;
  });

export default withDefaultStrings;
