const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_SCRIPT = `
android {
    if (project.hasProperty('CALLWORTH_KEYSTORE_FILE')) {
        signingConfigs {
            release {
                storeFile project.file(project.property('CALLWORTH_KEYSTORE_FILE'))
                storePassword project.property('CALLWORTH_KEYSTORE_PASSWORD')
                keyAlias project.property('CALLWORTH_KEY_ALIAS')
                keyPassword project.property('CALLWORTH_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('release')
}
`;

/**
 * Signs the release variant with the key named by Gradle properties; see docs/release.md. Without
 * them the APK is unsigned, where Expo's template would use its publicly known debug key.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(SIGNING_SCRIPT)) {
      modConfig.modResults.contents += SIGNING_SCRIPT;
    }
    return modConfig;
  });
