import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n';
// In a debug build the dev launcher chooses the bundle later, so it must start React Native itself.
const HOST_START = `
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif
`;

/**
 * With scene support, React Native starts when a scene connects, and a launch for Bluetooth or location has no scene.
 * This starts JavaScript at every launch. A scene that connects later uses the same host.
 */
export function withBackgroundLaunch(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (delegateConfig) => {
    const { contents } = delegateConfig.modResults;
    if (!contents.includes(FACTORY_ASSIGNMENT))
      throw new Error(`AppDelegate.swift must contain "${FACTORY_ASSIGNMENT.trim()}"`);
    if (!contents.includes('initializeReactHost'))
      delegateConfig.modResults.contents = contents.replace(FACTORY_ASSIGNMENT, FACTORY_ASSIGNMENT + HOST_START);
    return delegateConfig;
  });
}
