import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createNativeBluetooth } from './adapters/bluetooth/createNativeBluetooth';
import { nativeCamera } from './adapters/camera';
import { createNativeConnectivity } from './adapters/connectivity';
import { createDeviceClock } from './adapters/deviceClock';
import { nativeDocuments } from './adapters/documents';
import { createNativeLifecycle } from './adapters/lifecycle';
import { createNativeLocation } from './adapters/location';
import { createNativeNotifications, getNativePushToken } from './adapters/notifications';
import { nativePermissions } from './adapters/permissions';
import { nativePhotoFiles } from './adapters/photoFiles';
import { RecentErrorLog } from './adapters/RecentErrorLog';
import { nativeSecureStorage } from './adapters/secureStorage';
import { nativeSystemActions } from './adapters/systemActions';
import type { AppAdapters } from './adapters/types';
import { WebSocketPushGateway } from './adapters/WebSocketPushGateway';
import { NativeDateTimePicker } from './components/native/NativeDateTimePicker';
import { NativeMap } from './components/native/NativeMap';
import { NativeVideoPlayer } from './components/native/NativeVideoPlayer';
import { consoleLogger } from './utils/logging';

export function createNativeAdapters(apiUrl: string): AppAdapters {
  const clock = createDeviceClock();
  const logger = new RecentErrorLog(consoleLogger, clock, AsyncStorage);
  const connectivity = createNativeConnectivity();
  return {
    openDatabase: () => openDatabaseAsync('dutyline.db'),
    secureStorage: nativeSecureStorage,
    settings: AsyncStorage,
    httpClient: axios.create({ baseURL: apiUrl }),
    connectivity,
    clock,
    lifecycle: createNativeLifecycle(clock),
    logger,
    listRecentErrors: () => logger.listErrors(),
    privacyPolicyUrl: Constants.expoConfig?.extra?.privacyPolicyUrl ?? null,
    createUuid: randomUUID,
    permissions: nativePermissions,
    location: createNativeLocation(clock, logger),
    bluetooth: createNativeBluetooth(clock, logger),
    notifications: createNativeNotifications(clock, logger),
    pushGateway: new WebSocketPushGateway({ apiUrl, clock, connectivity, logger, getPushToken: getNativePushToken }),
    camera: nativeCamera,
    photoFiles: nativePhotoFiles,
    documents: nativeDocuments,
    system: nativeSystemActions,
    DateTimePicker: NativeDateTimePicker,
    Map: NativeMap,
    VideoPlayer: NativeVideoPlayer,
  };
}
