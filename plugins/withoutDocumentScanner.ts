import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Unlinks expo-camera's document scanner, which brings in ML Kit and its usage analytics. Gradle
 * reads the property only if it compiles expo-camera: see `buildFromSource` in package.json.
 */
const withoutDocumentScanner: ConfigPlugin = config =>
  withGradleProperties(config, modConfig => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return modConfig;
  });

export default withoutDocumentScanner;
