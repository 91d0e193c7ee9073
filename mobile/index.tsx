import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { getApiUrl } from './src/api/getApiUrl';
import { App } from './src/App';
import { createAppServices } from './src/lib/appServices';

// Created outside React, because the system starts the app without a screen for background work.
const services = createAppServices(createNativeAdapters(getApiUrl()));

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} onReady={SplashScreen.hide} />);
