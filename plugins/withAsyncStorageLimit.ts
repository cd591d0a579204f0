import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const DATABASE_LIMIT_MB = 256;

/** Raises AsyncStorage's Android database limit from 6 MB, past which every write fails. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
