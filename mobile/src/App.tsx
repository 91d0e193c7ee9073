import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { Suspense, use, useEffect, type ReactNode } from 'react';
import { AppProviders } from './components/app/AppProviders';
import { DISPLAY_FONT } from './constants/theme';
import type { AppServices } from './lib/appServices';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppProps {
  services: Promise<AppServices>;
  /** Called when the first screen can be shown. */
  onReady?: () => void;
}

function LoadedApp({ services, onReady }: AppProps): ReactNode {
  const loadedServices = use(services);
  useEffect(() => {
    onReady?.();
  }, [onReady]);
  return (
    <AppProviders services={loadedServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

export function App(props: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Fraunces_600SemiBold, ...Ionicons.font });
  return <Suspense>{(areFontsLoaded || fontError) && <LoadedApp {...props} />}</Suspense>;
}
