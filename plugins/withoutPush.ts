// Removes the push entitlement, Firebase auto-init and the background fetch mode. All notifications are local.
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

const withoutPush: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  // expo-background-task uses only the "processing" mode.
  config = withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

  // expo-notifications links Firebase Messaging, which would otherwise request a registration token at launch.
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });
};

export default withoutPush;
