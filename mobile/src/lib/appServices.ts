import { LANGUAGE_SETTING } from './language/LanguageSetting';
import { SpeedHistory } from './safety/SpeedHistory';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createI18n } from '@dutyline/core';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters } from '../adapters/types';
import { removeFormerUsers } from './account/removeFormerUsers';
import { connectNotifications } from './alerts/connectNotifications';
import { HosMonitor } from './alerts/HosMonitor';
import { monitorTransfers } from './alerts/monitorTransfers';
import { BackgroundService } from './background/BackgroundService';
import { guardAgainstTermination } from './background/guardAgainstTermination';
import { LocalDatabase } from './database/LocalDatabase';
import { connectDutyTracker } from './duty-tracking/connectDutyTracker';
import { DutyTracker } from './duty-tracking/DutyTracker';
import { shareVehicleReading } from './duty-tracking/shareVehicleReading';
import { canRecordForUser, isUserDriving } from './duty-tracking/storedDutyState';
import { EngineLink } from './engine-link/EngineLink';
import { renewUnitTokens } from './engine-link/renewUnitTokens';
import { TrafficLog } from './engine-link/TrafficLog';
import { verifyInstallation } from './installation/verifyInstallation';
import { LanguageSetting } from './language/LanguageSetting';
import { LocationTracker } from './location/LocationTracker';
import { monitorRadii } from './location/monitorRadii';
import { PositionRecorder } from './location/PositionRecorder';
import { PinStore } from './pin/PinStore';
import { createQueryClient } from './queries/queryClient';
import { reportHarshBraking } from './safety/reportHarshBraking';
import { SensorRecorder } from './safety/SensorRecorder';
import { CompanyCache } from './session/CompanyCache';
import { Session } from './session/Session';
import { listDriverAccounts } from './session/sessionState';
import { TokenStore } from './session/TokenStore';
import { ChangeFeed } from './sync/ChangeFeed';
import { SyncEngine } from './sync/SyncEngine';
import { AppClock } from './time/AppClock';

interface BaseServices {
  adapters: AppAdapters;
  database: LocalDatabase;
  clock: AppClock;
  tokens: TokenStore;
  pins: PinStore;
  companyCache: CompanyCache;
  session: Session;
  i18n: I18n;
  trafficLog: TrafficLog;
}

interface RecordingServices extends BaseServices {
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
}

/** The parts of the app that run without a screen, for the life of the process. */
export interface AppServices extends RecordingServices {
  backgroundService: BackgroundService;
  locationTracker: LocationTracker;
  hosMonitor: HosMonitor;
  languageSetting: LanguageSetting;
  queryClient: QueryClient;
  sensorRecorder: SensorRecorder;
  sync: SyncEngine;
}

async function createBaseServices(adapters: AppAdapters): Promise<BaseServices> {
  const database = new LocalDatabase(await adapters.openDatabase(), adapters.logger);
  await database.migrateSchema();
  const tokens = new TokenStore(adapters);
  await verifyInstallation({ adapters, database, tokens });

  const clock = new AppClock(adapters, database);
  await clock.restoreState();
  const pins = new PinStore({ adapters, database, clock });
  const companyCache = new CompanyCache(database);
  const session = new Session({
    clock,
    companyCache,
    database,
    pins,
    tokens,
    canRecordForUser: (userId) => canRecordForUser(database, userId),
    isDriving: (userId) => isUserDriving(database, userId),
  });
  await session.restoreState();
  const i18n = createI18n([await adapters.settings.getItem(LANGUAGE_SETTING), ...adapters.system.listLanguageCodes()]);
  return {
    adapters,
    database,
    clock,
    tokens,
    pins,
    companyCache,
    session,
    i18n,
    trafficLog: new TrafficLog(adapters.clock),
  };
}

async function startRecording(baseServices: BaseServices): Promise<RecordingServices> {
  const dutyTracker = new DutyTracker(baseServices);
  const services = { ...baseServices, dutyTracker, engineLink: new EngineLink(baseServices, dutyTracker) };
  await dutyTracker.restoreState();
  await connectDutyTracker(services);
  await services.engineLink.startLinking();
  return services;
}

/** Creates the sync engine, with a feed that follows the selected vehicle. */
function createSync(services: RecordingServices): SyncEngine {
  const { adapters, dutyTracker, engineLink } = services;
  const getSelectedVehicleId = (): string | undefined => dutyTracker.store.getState().equipment.vehicle?.id;
  const feed = new ChangeFeed({ ...services, getSelectedVehicleId });
  feed.subscribeToVehiclePulls(async (userId, vehicleId, reading) => {
    if (reading) await shareVehicleReading(services, vehicleId, reading);
    await engineLink.reconcileUnit(userId, vehicleId);
    const [operator] = listDriverAccounts(services.session.store.getState());
    if (operator?.user.id === userId) await renewUnitTokens(services, userId);
  });
  const sync = new SyncEngine({ ...services, feed, getSelectedVehicleId });

  adapters.pushGateway.followVehicle(getSelectedVehicleId() ?? null);
  dutyTracker.store.subscribe(({ equipment }, previous) => {
    if (equipment.vehicle?.id === previous.equipment.vehicle?.id) return;
    adapters.pushGateway.followVehicle(equipment.vehicle?.id ?? null);
    void sync.pullNow();
  });
  // Another phone can have been linked meanwhile.
  engineLink.store.subscribe(({ isConnected }, previous) => {
    if (isConnected && !previous.isConnected) void sync.pullNow();
  });
  return sync;
}

/** Restores the stored state and starts the background work. It needs no network. */
export async function createAppServices(adapters: AppAdapters): Promise<AppServices> {
  const recording = await startRecording(await createBaseServices(adapters));
  const services = {
    ...recording,
    backgroundService: new BackgroundService(recording),
    locationTracker: new LocationTracker(recording),
    hosMonitor: new HosMonitor(recording),
    languageSetting: new LanguageSetting(recording),
    queryClient: createQueryClient(recording.database, adapters.logger),
    sensorRecorder: new SensorRecorder(recording),
    sync: createSync(recording),
  };
  services.locationTracker.startTracking();
  new PositionRecorder(services).startRecording();
  monitorRadii(services);
  await services.backgroundService.startService();
  guardAgainstTermination(services);
  services.sensorRecorder.startRecording();
  reportHarshBraking(recording);
  new SpeedHistory(recording).startRecording();
  services.hosMonitor.startMonitoring();
  services.sync.startSyncing();
  monitorTransfers(services);
  removeFormerUsers(services);
  connectNotifications(services);
  return services;
}
