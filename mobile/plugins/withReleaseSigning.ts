import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

// Gradle reads the variables when it builds, so no secret is written to a file. Without them a release build fails.
const SIGNING_BLOCK = `
android {
    signingConfigs {
        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_FILE')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

/** Replaces the template's debug key for release builds. */
export function withReleaseSigning(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(SIGNING_BLOCK)) gradleConfig.modResults.contents += SIGNING_BLOCK;
    return gradleConfig;
  });
}
