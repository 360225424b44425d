import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android 8 and older allow plain HTTP by default. The debug manifest overrides this attribute. */
const withoutCleartextTraffic: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });

export default withoutCleartextTraffic;
