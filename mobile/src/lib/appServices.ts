import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters } from '../adapters/types';
import { connectNotifications } from './alerts/connectNotifications';
import { HosMonitor } from './alerts/HosMonitor';
import { AppClock } from './AppClock';
import { LocalDatabase } from './database/LocalDatabase';
import { initializeEventCounters } from './duty-log/eventCounters';
import { connectDutyTracker } from './duty-tracking/connectDutyTracker';
import { DutyTracker } from './duty-tracking/DutyTracker';
import { EngineLink } from './engine-link/EngineLink';
import { createI18n, LANGUAGE_SETTING } from './i18n';
import { LanguageSetting } from './LanguageSetting';
import { LocationTracker } from './location/LocationTracker';
import { PositionRecorder } from './location/PositionRecorder';
import { PinStore } from './pin/PinStore';
import { createQueryClient } from './queryClient';
import { reportHarshBraking } from './safety/reportHarshBraking';
import { SensorRecorder } from './safety/SensorRecorder';
import { Session } from './session/Session';
import { TokenStore } from './session/TokenStore';
import { SyncEngine } from './sync/SyncEngine';

export interface BaseServices {
  adapters: AppAdapters;
  database: LocalDatabase;
  clock: AppClock;
  tokens: TokenStore;
  pins: PinStore;
  session: Session;
  i18n: I18n;
}

export interface RecordingServices extends BaseServices {
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
}

/** The parts of the app that run without a screen, for the life of the process. */
export interface AppServices extends RecordingServices {
  locationTracker: LocationTracker;
  hosMonitor: HosMonitor;
  languageSetting: LanguageSetting;
  queryClient: QueryClient;
  sync: SyncEngine;
}

async function createBaseServices(adapters: AppAdapters): Promise<BaseServices> {
  const database = new LocalDatabase(await adapters.openDatabase());
  await database.migrateSchema();
  await initializeEventCounters(database, adapters.createUuid);

  const clock = new AppClock(adapters.clock, database);
  await clock.restoreState();
  const tokens = new TokenStore(adapters);
  const pins = new PinStore({ adapters, database, clock });
  const session = new Session(database, tokens, pins, clock);
  await session.restoreState();
  const i18n = createI18n([await adapters.settings.getItem(LANGUAGE_SETTING), ...adapters.system.listLanguageCodes()]);
  return { adapters, database, clock, tokens, pins, session, i18n };
}

async function startRecording(baseServices: BaseServices): Promise<RecordingServices> {
  const dutyTracker = new DutyTracker(baseServices);
  const services = { ...baseServices, dutyTracker, engineLink: new EngineLink(baseServices, dutyTracker) };
  await dutyTracker.restoreState();
  await connectDutyTracker(services);
  await services.engineLink.startLinking();
  return services;
}

/** Restores the stored state and starts the background work. It needs no network. */
export async function createAppServices(adapters: AppAdapters): Promise<AppServices> {
  const recording = await startRecording(await createBaseServices(adapters));
  const services = {
    ...recording,
    locationTracker: new LocationTracker(recording),
    hosMonitor: new HosMonitor(recording),
    languageSetting: new LanguageSetting(recording),
    queryClient: createQueryClient(recording.database),
    sync: new SyncEngine(recording),
  };
  services.locationTracker.startTracking();
  new PositionRecorder(recording).startRecording();
  new SensorRecorder(recording).startRecording();
  reportHarshBraking(recording);
  services.hosMonitor.startMonitoring();
  services.sync.startSyncing();
  connectNotifications(services);
  return services;
}
