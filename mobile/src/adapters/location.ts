import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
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

async function getCurrentFix(): Promise<LocationFix | null> {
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
  } catch {
    // expo-location rejects without permission, with location services off, and without a signal.
    return null;
  }
}

/** Call it while the bundle loads: the system can start the task with no screen. */
export function createNativeLocation(clock: NativeClock): LocationSource {
  const listeners = new Set<(fix: LocationFix) => void>();
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | undefined>(TASK_NAME, async ({ data }) => {
    for (const fix of data?.locations.map(convertLocation) ?? []) {
      if (fix) listeners.forEach((listener) => listener(fix));
    }
    clock.emitTick();
  });

  return {
    getCurrentFix,
    subscribeToFixes: (listener) => void listeners.add(listener),
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        // The iOS default is true, although the library documents false.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
      }),
    async stopUpdates() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
