import { getDistanceMiles } from '@dutyline/core';
import { AppState, Platform } from 'react-native';

const METERS_PER_MILE = 1609.344;
const METERS_PER_SECOND_PER_MPH = 0.44704;

/** expo-location and expo-task-manager with each platform's rules. Registered tasks outlive the process. */
export class FakeLocationManager {
  hasBackgroundPermission = true;
  /** Android's foreground service, or iOS's background location session. */
  isKeepingProcessAlive = false;
  private readonly optionsByTaskName = new Map();
  private readonly executorByTaskName = new Map();
  private geofence;
  private lastFixMs = 0;

  get isUsingGps() {
    return [...this.optionsByTaskName.values()].some(({ accuracy }) => accuracy === 'high');
  }

  defineTask(taskName: string, executor) {
    this.executorByTaskName.set(taskName, executor);
  }

  isTaskRegistered(taskName: string) {
    return this.optionsByTaskName.has(taskName) || this.geofence?.taskName === taskName;
  }

  unregisterTask(taskName: string) {
    if (this.optionsByTaskName.get(taskName)?.foregroundService) this.isKeepingProcessAlive = false;
    if (this.geofence?.taskName === taskName) this.geofence = undefined;
    this.optionsByTaskName.delete(taskName);
  }

  startUpdates(taskName: string, options) {
    const isInBackground = AppState.currentState === 'background';
    if (Platform.OS === 'android' && options.foregroundService && isInBackground)
      throw new Error('Foreground service cannot be started when the application is in the background');
    this.optionsByTaskName.set(taskName, options);
    // With "While Using", iOS accepts a start in the background and still suspends the app.
    if (options.foregroundService && (!isInBackground || this.hasBackgroundPermission))
      this.isKeepingProcessAlive = true;
  }

  startGeofencing(taskName: string, [region]) {
    if (!this.hasBackgroundPermission) throw new Error('Background location permission is required');
    this.geofence = { taskName, ...region, isInside: true };
  }

  /** Returns true once for each exit. */
  detectGeofenceExit(position) {
    if (!this.geofence) return false;
    const { latitude, longitude, radius, isInside: wasInside } = this.geofence;
    this.geofence.isInside = getDistanceMiles({ lat: latitude, lon: longitude }, position) * METERS_PER_MILE <= radius;
    return wasInside && !this.geofence.isInside;
  }

  deliverFixIfDue({ deviceClock, truck }) {
    const timestamp = deviceClock.now();
    const dueTask = [...this.optionsByTaskName].find(
      ([, { timeInterval }]) => timestamp - this.lastFixMs >= timeInterval,
    );
    if (!dueTask) return;
    this.lastFixMs = timestamp;
    const { lat, lon } = truck.getPosition();
    const speed = truck.readEngine().speedMph * METERS_PER_SECOND_PER_MPH;
    const coords = { latitude: lat, longitude: lon, accuracy: 10, speed, heading: -1 };
    void this.executorByTaskName.get(dueTask[0])({ data: { locations: [{ timestamp, coords }] } });
  }

  endProcess() {
    this.executorByTaskName.clear();
    this.isKeepingProcessAlive = false;
  }
}
