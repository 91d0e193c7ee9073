import type { Advertisement, Coordinates, GattProfile, NotificationSubject, PushMessage } from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Logger } from '../utils/logging';

export type Unsubscribe = () => void;
export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceClock {
  /** Returns epoch milliseconds by the phone's clock, which the user can change. */
  now(): number;
  /** Returns whole milliseconds since boot, sleep included. Use it for every duration. */
  readElapsedMs(): number;
  /** Calls `listener` about once a second. Ticks stop while the system suspends the app. */
  subscribeToTicks(listener: () => void | Promise<void>): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the present state and with each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `denied` means that only the system's Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export type PermissionName = 'location' | 'backgroundLocation' | 'bluetooth' | 'notifications' | 'camera';

export interface LocationFix extends Coordinates {
  speedMph: number | null;
  heading: number | null;
  /** By the device clock. The system can deliver a fix minutes later. */
  atMs: number;
}

export interface LocationSource {
  /** Resolves to null without permission or without a valid fix. */
  getCurrentFix(): Promise<LocationFix | null>;
  subscribeToFixes(listener: (fix: LocationFix) => void): void;
  /** Updates continue in the background. Android shows `notice` meanwhile. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended, usually because Bluetooth is off. */
  onFailure(): void;
}

export interface ConnectionListener {
  onConnect(profile: GattProfile, writeBytes: (bytes: Uint8Array) => void): void;
  onBytes(bytes: Uint8Array): void;
  /** Called once, when the attempt fails or the link drops, and not after the caller has closed it. */
  onDisconnect(): void;
}

export interface Bluetooth {
  scan(listener: ScanListener): Unsubscribe;
  /** Waits for the device, then uses the first of `profiles` that it supports. */
  connect(bleId: string, profiles: GattProfile[], listener: ConnectionListener): Unsubscribe;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** A tap opens its screen. Without it, a tap only opens the app. */
  subject?: NotificationSubject;
  isSilent?: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  atMs: number;
}

export interface LocalNotifications {
  createChannels(names: { alerts: string; silent: string }): Promise<void>;
  present(notification: LocalNotification): Promise<void>;
  /** Replaces every notification that is not yet due. `atMs` is by the device clock. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  dismissAll(): Promise<void>;
  subscribeToTaps(listener: (subject: NotificationSubject | undefined) => void): Unsubscribe;
}

export interface PushGateway {
  /** Starts delivering the messages of the user whom the bearer `token` identifies. */
  register(token: string): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Names the vehicle whose changes are signalled, besides those of the registered users. */
  followVehicle(vehicleId: string | null): void;
  /** Calls `handler` when the server has something to pull. */
  onChange(handler: () => void): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

export interface Camera {
  /** Resolves to null when the user cancels. */
  capturePhoto(source: PhotoSource): Promise<{ uri: string; sizeBytes: number } | null>;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The photos that wait for upload, by media key. */
export interface PhotoFiles {
  importPhoto(uri: string, key: string): Promise<void>;
  findPhotoUri(key: string): string | null;
  deletePhoto(key: string): void;
  buildUploadForm(key: string): FormData;
  /** Returns a source for the server's copy that the platform's image and video views can load. */
  resolveRemoteSource(source: MediaSource): Promise<MediaSource>;
}

export interface Documents {
  shareCsv(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<{ sizeBytes: number; readBytes(): Promise<Uint8Array> } | null>;
}

export interface SystemActions {
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  /** The phone's languages in order of preference, such as `pa`. */
  listLanguageCodes(): (string | null)[];
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  valueMs: number;
  maximumMs?: number;
  /** The time zone in which the picker shows `valueMs`. */
  timezone: string;
  onSelect: (valueMs: number) => void;
  /** Called after a selection too. */
  onClose: () => void;
}

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  /** For screen readers. */
  description: string;
  color: string;
  onPress?: () => void;
}

export interface MapProps {
  /** The map moves there whenever it changes. */
  focusRegion: MapRegion;
  pins: MapPin[];
  lines?: Coordinates[][];
  onRegionChange?: (region: MapRegion) => void;
}

/** Everything outside JavaScript that the app uses. */
export interface AppAdapters {
  openDatabase(): Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  settings: KeyValueStorage;
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  clock: DeviceClock;
  logger: Logger;
  createUuid(): string;
  permissions: Record<PermissionName, Permission>;
  location: LocationSource;
  bluetooth: Bluetooth;
  notifications: LocalNotifications;
  pushGateway: PushGateway;
  camera: Camera;
  photoFiles: PhotoFiles;
  documents: Documents;
  system: SystemActions;
  /** Shown while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** It fills its parent. Null in an Android build without a map key. */
  Map: ComponentType<MapProps> | null;
  VideoPlayer: ComponentType<{ source: MediaSource }>;
}
