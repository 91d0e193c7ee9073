import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevApp } from './entry/DevApp';
import { startDevPhone } from './entry/startDevPhone';

const phone = startDevPhone();
registerRootComponent(() => <DevApp phone={phone} />);
