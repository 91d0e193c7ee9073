// Nothing runs after a force quit, so the running app leaves a notification and a geofence with the system.
import { getDistanceMiles, MINUTE_MS, type Coordinates } from '@dutyline/core';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import { RetryingTask } from '../../utils/RetryingTask';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';
import type { LocationTracker } from '../location/LocationTracker';
import type { BackgroundService } from './BackgroundService';
import { isPermissionMissing } from './recordingConditions';

interface GuardDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'location' | 'logger' | 'notifications' | 'permissions'>;
  backgroundService: BackgroundService;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  i18n: I18n;
  locationTracker: LocationTracker;
}

const NOTIFICATION_ID = 'recordingStopped';
const NOTIFICATION_DELAY_MS = 5 * MINUTE_MS;
const POSTPONE_INTERVAL_MS = MINUTE_MS;
/** A parked phone's fixes differ by less than this. */
const MIN_GEOFENCE_MOVE_MILES = 0.05;

async function postponeNotification({
  adapters,
  backgroundService,
  dutyTracker,
  i18n: { t },
}: GuardDependencies): Promise<void> {
  const isRunning = backgroundService.store.getState().state === 'running';
  // Battery optimization delays the wake-ups, so the notification would appear while the app is alive.
  const canBeDelayed = isPermissionMissing(await adapters.permissions.batteryExemption.getStatus());
  if (!isRunning || canBeDelayed) return adapters.notifications.cancel(NOTIFICATION_ID);

  const notification = {
    id: NOTIFICATION_ID,
    title: t('recording.stopped.title'),
    body: t('recording.stopped.text'),
    isSilent: dutyTracker.store.getState().operatorStatus === 'SB',
  };
  await adapters.notifications.scheduleAfterDelay(notification, NOTIFICATION_DELAY_MS);
}

function keepPostponingNotification(dependencies: GuardDependencies): void {
  const { adapters, backgroundService } = dependencies;
  const task = new RetryingTask(adapters, {
    description: 'postponing the stop notification',
    operation: () => postponeNotification(dependencies),
    intervalMs: POSTPONE_INTERVAL_MS,
  });
  adapters.clock.subscribeToTicks(() => task.runIfDue());
  backgroundService.store.subscribe(() => void task.requestRun());
}

function keepGeofenceAtTruck({
  adapters,
  backgroundService,
  dutyTracker,
  engineLink,
  locationTracker,
}: GuardDependencies): void {
  let center: Coordinates | null = null;
  const moveGeofence = (newCenter: Coordinates | null): void => {
    center = newCenter;
    runInBackground(adapters.logger, 'setting the geofence', adapters.location.setGeofence(center));
  };

  locationTracker.subscribeToFixes(({ lat, lon }) => {
    const isParked = engineLink.store.getState().isConnected && !dutyTracker.store.getState().isRolling;
    if (!isParked || backgroundService.store.getState().state === 'stopped') return;
    if (!center || getDistanceMiles(center, { lat, lon }) > MIN_GEOFENCE_MOVE_MILES) moveGeofence({ lat, lon });
  });
  backgroundService.store.subscribe(({ state }) => {
    if (state === 'stopped') moveGeofence(null);
    // A restart follows a change of permissions, which can allow a geofence that was refused.
    else if (center) moveGeofence(center);
  });
}

export function guardAgainstTermination(dependencies: GuardDependencies): void {
  keepPostponingNotification(dependencies);
  keepGeofenceAtTruck(dependencies);
}
