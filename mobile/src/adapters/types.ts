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
  /** Calls `listener` once a second on the screen, and otherwise only at wake-ups, fixes and bytes from the unit. */
  subscribeToTicks(listener: () => void | Promise<void>): Unsubscribe;
}

export interface AppLifecycle {
  /** Returns true while the app is on the screen. */
  isActive(): boolean;
  subscribeToActivations(listener: () => void): Unsubscribe;
  /** Makes the clock tick every few seconds in the background, for as long as the process lives. */
  setWakeUpsEnabled(isEnabled: boolean): void;
}

export interface Connectivity {
  /** Calls `listener` with the present state and with each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `denied` means that only the system's Settings can grant it, and `unneeded` that this platform has no such thing. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unneeded';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

/** `bluetoothPower` and `locationServices` are switches of the whole phone, which the user grants by turning them on. */
export const PERMISSION_NAMES = [
  'bluetooth',
  'bluetoothPower',
  'locationServices',
  'location',
  'backgroundLocation',
  'batteryExemption',
  'notifications',
  'exactAlarms',
  'camera',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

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
  /**
   * Starts low-power updates, which keep the process alive in the background. Android shows `notice` meanwhile.
   * It rejects in the background, except on iOS with the background permission.
   */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Adds or removes GPS updates. It also works in the background. */
  setHighAccuracy(isEnabled: boolean): Promise<void>;
  /** The system starts the app, even after a force quit, when the phone enters or leaves a circle around `center`. */
  setGeofence(center: Coordinates | null): Promise<void>;
}

export type ScanFailure = 'bluetoothPower' | 'locationServices' | 'other';

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. `failure` names the switch that is off. */
  onFailure(failure: ScanFailure): void;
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
  /** Replaces those of the previous call that are not yet due. `atMs` is by the device clock. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Shows `notification` after `delayMs`, also if the process has ended. A later call with its id removes and postpones it. */
  scheduleAfterDelay(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes a notification, whether it is waiting or shown. */
  cancel(id: string): Promise<void>;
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

export interface CapturedPhoto {
  uri: string;
  sizeBytes: number;
}

export interface Camera {
  /** Resolves to null when the user cancels. */
  capturePhoto(source: PhotoSource): Promise<CapturedPhoto | null>;
  /** Returns, once, a photo that was taken after Android had ended the app behind the camera. */
  takePendingPhoto(): Promise<CapturedPhoto | null>;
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
  /** Reads the phone's copy, or else downloads `source`. */
  readDataUri(key: string, source: MediaSource): Promise<string>;
  /** Returns a source for the server's copy that the platform's image and video views can load. */
  resolveRemoteSource(source: MediaSource): Promise<MediaSource>;
}

export interface Documents {
  shareCsv(fileName: string, text: string): Promise<void>;
  shareJson(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Downloads `source` straight to a file, and shares that. */
  shareZip(
    fileName: string,
    source: MediaSource,
    options: { onProgress(byteCount: number): void; signal: AbortSignal },
  ): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<{ name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> } | null>;
}

export interface SystemActions {
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  /** The phone's languages in order of preference, such as `pa`. */
  listLanguageCodes(): (string | null)[];
  /** Names the operating system and its version, such as `android 35`. */
  describePlatform(): string;
  /** The name by which the user knows this phone, or its model. */
  getPhoneName(): string;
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

export interface LoggedError {
  message: string;
  /** The error's own text and stack, without tokens and coordinates. */
  detail: string;
  /** By the device clock. */
  lastAt: string;
  count: number;
}

/** Everything outside JavaScript that the app uses. */
export interface AppAdapters {
  openDatabase(): Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  settings: KeyValueStorage;
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  clock: DeviceClock;
  lifecycle: AppLifecycle;
  logger: Logger;
  /** Lists what `logger` has received lately, also in earlier processes. */
  listRecentErrors(): Promise<LoggedError[]>;
  /** Null in a build that has none. */
  privacyPolicyUrl: string | null;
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
