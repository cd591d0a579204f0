import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

const addThemeAttribute: ResourceMod = (modConfig) => {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
};

/** Tints Android's date and time dialogs and text selection handles, which default to teal. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);

export default withAccentColor;
