import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { Suspense, use, useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from './components/app/AppProviders';
import { StartupFailureScreen } from './components/app/StartupFailureScreen';
import { DISPLAY_FONT } from './constants/theme';
import type { AppServices } from './lib/appServices';
import type { Logger } from './utils/logging';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppProps {
  services: Promise<AppServices>;
  logger: Logger;
  /** Called when the first screen can be shown. */
  onReady?: () => void;
}

function LoadedApp({ services, onReady }: { services: Promise<AppServices | null>; onReady?: () => void }): ReactNode {
  const loadedServices = use(services);
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  if (!loadedServices) return <StartupFailureScreen />;
  return (
    <AppProviders services={loadedServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

export function App({ services, logger, onReady }: AppProps): ReactNode {
  const [settledServices] = useState(() =>
    services.catch((error: unknown) => {
      logger.logError('the services failed to start', error);
      return null;
    }),
  );
  const [areFontsLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Fraunces_600SemiBold, ...Ionicons.font });
  return (
    <Suspense>{(areFontsLoaded || fontError) && <LoadedApp services={settledServices} onReady={onReady} />}</Suspense>
  );
}
