import { MINUTE_MS, SECOND_MS, type Coordinates } from '@dutyline/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { Logger } from '../utils/logging';
import type { NativeClock } from './deviceClock';
import type { LocationFix, LocationSource } from './types';

// 49 CFR 395 Appendix A 4.3.1.6: a position is valid within half a mile.
const REQUIRED_ACCURACY_METERS = 800;
const MPH_PER_METER_PER_SECOND = 2.236936;
// Android cannot change the task that has the foreground service from the background, so GPS is a task of its own.
const SERVICE_TASK_NAME = 'dutyline-location';
const GPS_TASK_NAME = 'dutyline-gps';
const GEOFENCE_TASK_NAME = 'dutyline-geofence';
const GEOFENCE_RADIUS_METERS = 150;

const GPS_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 10 * SECOND_MS,
  distanceInterval: 0,
  // The iOS default is true, although the library documents false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};
const LOW_POWER_OPTIONS = { ...GPS_OPTIONS, accuracy: Location.Accuracy.Balanced, timeInterval: MINUTE_MS };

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

async function hasBackgroundPermission(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

async function startUpdates({ title, body }: { title: string; body: string }): Promise<void> {
  // Android would report success, and deliver no updates even after location services are turned on.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('location services must be enabled');
  const canStartInBackground = await hasBackgroundPermission();
  // iOS would report success, and then suspend the app.
  if (AppState.currentState === 'background' && !canStartInBackground)
    throw new Error('a start in the background needs the background location permission');

  await Location.startLocationUpdatesAsync(SERVICE_TASK_NAME, {
    // Without the permission, GPS could not be added when the engine starts.
    ...(canStartInBackground ? LOW_POWER_OPTIONS : GPS_OPTIONS),
    foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
  });
}

async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) await TaskManager.unregisterTaskAsync(taskName);
}

async function setHighAccuracy(isEnabled: boolean): Promise<void> {
  if (isEnabled && (await hasBackgroundPermission()))
    await Location.startLocationUpdatesAsync(GPS_TASK_NAME, GPS_OPTIONS);
  else await stopTask(GPS_TASK_NAME);
}

async function setGeofence(center: Coordinates | null): Promise<void> {
  if (!center || !(await hasBackgroundPermission())) return stopTask(GEOFENCE_TASK_NAME);
  await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, [
    { identifier: 'truck', latitude: center.lat, longitude: center.lon, radius: GEOFENCE_RADIUS_METERS },
  ]);
}

/** Call it while the bundle loads: the system can start the task with no screen. */
export function createNativeLocation(clock: NativeClock, logger: Logger): LocationSource {
  const listeners = new Set<(fix: LocationFix) => void>();
  let executionCount = 0;
  const executeTask: TaskManager.TaskManagerTaskExecutor<{ locations?: Location.LocationObject[] }> = async ({
    data,
  }) => {
    // A geofence event has no locations, and neither has an error such as a lost signal.
    for (const fix of data.locations?.map(convertLocation) ?? []) {
      if (fix) listeners.forEach((listener) => listener(fix));
    }
    clock.emitTick();

    // After a launch with no screen, Android destroys the JavaScript runtime, and with it the ELD connection, 2 s after
    // the last execution ends. One pending execution prevents that; the library still ends its job after 15 s.
    executionCount += 1;
    const isHeadlessLaunch = executionCount === 1 && AppState.currentState === 'background';
    if (Platform.OS === 'android' && isHeadlessLaunch) await new Promise(() => undefined);
  };
  for (const taskName of [SERVICE_TASK_NAME, GPS_TASK_NAME, GEOFENCE_TASK_NAME])
    TaskManager.defineTask(taskName, executeTask);

  return {
    getCurrentFix: () => getCurrentFix(logger),
    subscribeToFixes(listener) {
      listeners.add(listener);
    },
    startUpdates,
    stopUpdates: () => stopTask(SERVICE_TASK_NAME),
    setHighAccuracy,
    setGeofence,
  };
}
