import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle, withXcodeProject } from 'expo/config-plugins';

/** Gradle reads the variables when it builds, so no password is written into the project. */
const ANDROID_SIGNING = `
// The template signs release builds with a debug key that is public, so anyone could forge an update.
def releaseKeyVariables = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS']
def hasReleaseKey = releaseKeyVariables.every { System.getenv(it) }
def releaseKey = android.signingConfigs.create('release')
if (hasReleaseKey) {
    releaseKey.storeFile = file(System.getenv('ANDROID_KEYSTORE'))
    releaseKey.storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
    releaseKey.keyAlias = System.getenv('ANDROID_KEY_ALIAS')
    releaseKey.keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: releaseKey.storePassword
}
android.buildTypes.release.signingConfig = releaseKey
gradle.taskGraph.whenReady { graph ->
    if (!hasReleaseKey && [':app:packageRelease', ':app:bundleRelease'].any { graph.hasTask(it) }) {
        throw new GradleException("A release build needs a key of your own. Set \${releaseKeyVariables.join(', ')}.")
    }
}
`;

/** Signs Android's release builds with the builder's key, and makes iOS keep a source map, as Android already does. */
export function withReleaseBuilds(config: ExpoConfig): ExpoConfig {
  const signed = withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(ANDROID_SIGNING)) gradle.modResults.contents += ANDROID_SIGNING;
    return gradle;
  });
  return withXcodeProject(signed, (xcode) => {
    xcode.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return xcode;
  });
}
