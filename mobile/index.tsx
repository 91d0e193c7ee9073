import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';
import { createAppServices } from './src/lib/appServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://'))
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);

// Created outside React, because the system starts the app without a screen for background work.
const services = createAppServices(createNativeAdapters(apiUrl));

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} onReady={SplashScreen.hide} />);
