import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Firebase requires both flags to be false before it stops registering for a push token. */
const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_messaging_auto_init_enabled',
];

/** expo-notifications links Firebase Messaging on Android even when all notifications are local. */
const withFirebaseAutoInitDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

export default withFirebaseAutoInitDisabled;
