import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { getApiUrl } from './src/api/getApiUrl';
import { App } from './src/App';
import { createNativeAdapters } from './src/createNativeAdapters';
import { createAppServices } from './src/lib/appServices';

// Created outside React, because the system starts the app without a screen for background work.
const adapters = createNativeAdapters(getApiUrl());
const services = createAppServices(adapters);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} logger={adapters.logger} onReady={SplashScreen.hide} />);
