import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createNativeBluetooth } from './bluetooth/createNativeBluetooth';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { createDeviceClock } from './deviceClock';
import { nativeDocuments } from './documents';
import { createNativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMap } from './NativeMap';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createNativeNotifications, getNativePushToken } from './notifications';
import { nativePermissions } from './permissions';
import { nativePhotoFiles } from './photoFiles';
import { nativeSecureStorage } from './secureStorage';
import { nativeSystemActions } from './systemActions';
import type { AppAdapters } from './types';
import { WebSocketPushGateway } from './WebSocketPushGateway';

export function createNativeAdapters(apiUrl: string): AppAdapters {
  const clock = createDeviceClock();
  const connectivity = createNativeConnectivity();
  return {
    openDatabase: () => openDatabaseAsync('dutyline.db'),
    secureStorage: nativeSecureStorage,
    settings: AsyncStorage,
    httpClient: axios.create({ baseURL: apiUrl }),
    connectivity,
    clock,
    createUuid: randomUUID,
    permissions: nativePermissions,
    location: createNativeLocation(clock),
    bluetooth: createNativeBluetooth(clock),
    notifications: createNativeNotifications(clock),
    pushGateway: new WebSocketPushGateway({ apiUrl, clock, connectivity, getPushToken: getNativePushToken }),
    camera: nativeCamera,
    photoFiles: nativePhotoFiles,
    documents: nativeDocuments,
    system: nativeSystemActions,
    DateTimePicker: NativeDateTimePicker,
    Map: NativeMap,
    VideoPlayer: NativeVideoPlayer,
  };
}
