import type { Coordinates } from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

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

export type PermissionName = 'location';

export interface LocationFix extends Coordinates {
  speedMph: number | null;
  heading: number | null;
}

export interface LocationSource {
  /** Resolves to null without permission or without a valid fix. */
  getCurrentFix(): Promise<LocationFix | null>;
}

export interface SystemActions {
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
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

/** Everything outside JavaScript that the app uses. */
export interface AppAdapters {
  openDatabase(): Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  settings: KeyValueStorage;
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  clock: DeviceClock;
  createUuid(): string;
  permissions: Record<PermissionName, Permission>;
  location: LocationSource;
  system: SystemActions;
  /** Shown while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
