import { RecentErrorLog } from '@dutyline/mobile/src/adapters/RecentErrorLog';
import {
  PERMISSION_NAMES,
  type AppAdapters,
  type AppLifecycle,
  type Connectivity,
  type Permission,
  type PermissionName,
} from '@dutyline/mobile/src/adapters/types';
import { createSimulatedCamera, createSimulatedDocuments, createSimulatedPhotoFiles } from './simulatedFiles';
import { createSimulatedBluetooth, createSimulatedLocation } from './simulatedRadios';
import type { Simulation } from './Simulation';

/** The adapters that differ between the dev entry and the tests. */
export type PlatformAdapters = Pick<
  AppAdapters,
  'httpClient' | 'openDatabase' | 'secureStorage' | 'settings' | 'createUuid' | 'pushGateway' | 'logger'
>;

type HeadlessAdapters = Omit<AppAdapters, 'DateTimePicker' | 'Map' | 'VideoPlayer'>;

function createPermission(simulation: Simulation, name: PermissionName): Permission {
  const getStatus: Permission['getStatus'] = async () => simulation.getPermission(name);
  return {
    getStatus,
    async request() {
      if ((await getStatus()) === 'undetermined') simulation.setPermission(name, 'granted');
      return getStatus();
    },
  };
}

export function createConnectivity({ store }: Simulation): Connectivity {
  return {
    subscribe(listener) {
      listener(!store.getState().isAirplaneMode);
      return store.subscribe(({ isAirplaneMode }, previous) => {
        if (isAirplaneMode !== previous.isAirplaneMode) listener(!isAirplaneMode);
      });
    },
  };
}

function createLifecycle(simulation: Simulation): AppLifecycle {
  const { store } = simulation;
  return {
    isActive: () => !store.getState().isInBackground,
    subscribeToActivations: (listener) =>
      store.subscribe(({ isInBackground }, previous) => {
        if (previous.isInBackground && !isInBackground) listener();
      }),
    setWakeUpsEnabled(isEnabled) {
      simulation.hasWakeUps = isEnabled;
    },
  };
}

/** Creates every stand-in that needs no React Native, so that the phone's services also run under Node. */
export function createSimulatedAdapters(simulation: Simulation, platform: PlatformAdapters): HeadlessAdapters {
  const { store } = simulation;
  const logger = new RecentErrorLog(platform.logger, simulation.deviceClock, platform.settings);
  platform.httpClient.interceptors.request.use((request) => {
    if (store.getState().isAirplaneMode) throw new Error('airplane mode is on');
    return request;
  });

  return {
    ...platform,
    clock: simulation.deviceClock,
    connectivity: createConnectivity(simulation),
    logger,
    listRecentErrors: () => logger.listErrors(),
    privacyPolicyUrl: 'https://example.com/privacy',
    lifecycle: createLifecycle(simulation),
    permissions: Object.fromEntries(
      PERMISSION_NAMES.map((name) => [name, createPermission(simulation, name)]),
    ) as AppAdapters['permissions'],
    location: createSimulatedLocation(simulation),
    bluetooth: createSimulatedBluetooth(simulation),
    notifications: simulation.notifications,
    camera: createSimulatedCamera(simulation),
    photoFiles: createSimulatedPhotoFiles(simulation, platform.httpClient),
    documents: createSimulatedDocuments(simulation),
    system: {
      shareText: (text) => simulation.recordOutput(`Shared: ${text}`),
      openSettings: () => simulation.recordOutput('Opened Settings'),
      openUrl: (url) => simulation.recordOutput(`Opened ${url}`),
      describePlatform: () => 'simulator',
      getPhoneName: () => 'Simulated phone',
      dialNumber: (phoneNumber) => simulation.recordOutput(`Dialled ${phoneNumber}`),
      listLanguageCodes: () => [new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2)],
    },
  };
}
