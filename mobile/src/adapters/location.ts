import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { Logger } from '../utils/logging';
import type { NativeClock } from './deviceClock';
import type { LocationFix, LocationSource } from './types';

// 49 CFR 395 Appendix A 4.3.1.6: a position is valid within half a mile.
const REQUIRED_ACCURACY_METERS = 800;
const MPH_PER_METER_PER_SECOND = 2.236936;
const TASK_NAME = 'dutyline-location';
const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function convertLocation({ coords, mocked, timestamp }: Location.LocationObject): LocationFix | null {
  if (mocked || (coords.accuracy ?? 0) > REQUIRED_ACCURACY_METERS) return null;
  // iOS reports an unknown speed or heading as -1.
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    atMs: timestamp,
    speedMph: coords.speed === null || coords.speed < 0 ? null : coords.speed * MPH_PER_METER_PER_SECOND,
    heading: coords.heading === null || coords.heading < 0 ? null : coords.heading,
  };
}

async function getCurrentFix(logger: Logger): Promise<LocationFix | null> {
  try {
    const recentLocation = await Location.getLastKnownPositionAsync({
      maxAge: MINUTE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_METERS,
    });
    return convertLocation(
      recentLocation ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        })),
    );
  } catch (error) {
    // expo-location rejects without permission, with location services off, and without a signal.
    logger.logError('reading the position failed', error);
    return null;
  }
}

async function startUpdates({ title, body }: { title: string; body: string }): Promise<void> {
  // Android would report success, and deliver no updates even after location services are turned on.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('location services must be enabled');
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: UPDATE_INTERVAL_MS,
    distanceInterval: 0,
    // The iOS default is true, although the library documents false.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
  });
}

/** Call it while the bundle loads: the system can start the task with no screen. */
export function createNativeLocation(clock: NativeClock, logger: Logger): LocationSource {
  const listeners = new Set<(fix: LocationFix) => void>();
  let executionCount = 0;
  TaskManager.defineTask<{ locations?: Location.LocationObject[] }>(TASK_NAME, async ({ data }) => {
    // iOS reports an error, such as a lost signal, with an empty `data`.
    for (const fix of data.locations?.map(convertLocation) ?? []) {
      if (fix) listeners.forEach((listener) => listener(fix));
    }
    clock.emitTick();

    // After a launch with no screen, Android destroys the JavaScript runtime, and with it the ELD connection, 2 s after
    // the last execution ends. One pending execution prevents that; the library still ends its job after 15 s.
    executionCount += 1;
    const isHeadlessLaunch = executionCount === 1 && AppState.currentState === 'background';
    if (Platform.OS === 'android' && isHeadlessLaunch) await new Promise(() => undefined);
  });

  return {
    getCurrentFix: () => getCurrentFix(logger),
    subscribeToFixes: (listener) => void listeners.add(listener),
    startUpdates,
    async stopUpdates() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
