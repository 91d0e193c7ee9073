import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createNativeConnectivity } from './connectivity';
import { deviceClock } from './deviceClock';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativePermissions } from './permissions';
import { nativeSecureStorage } from './secureStorage';
import { nativeSystemActions } from './systemActions';
import type { AppAdapters } from './types';

export function createNativeAdapters(apiUrl: string): AppAdapters {
  return {
    openDatabase: () => openDatabaseAsync('dutyline.db'),
    secureStorage: nativeSecureStorage,
    settings: AsyncStorage,
    httpClient: axios.create({ baseURL: apiUrl }),
    connectivity: createNativeConnectivity(),
    clock: deviceClock,
    createUuid: randomUUID,
    permissions: nativePermissions,
    location: nativeLocation,
    system: nativeSystemActions,
    DateTimePicker: NativeDateTimePicker,
  };
}
