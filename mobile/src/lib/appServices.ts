import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters } from '../adapters/types';
import { AppClock } from './AppClock';
import { LocalDatabase } from './database/LocalDatabase';
import { initializeEventCounters } from './duty-log/eventCounters';
import { DutyTracker } from './duty-tracking/DutyTracker';
import { createI18n } from './i18n';
import { createQueryClient } from './queryClient';
import { Session } from './session/Session';
import { TokenStore } from './session/TokenStore';
import { SyncEngine } from './sync/SyncEngine';

/** The parts of the app that run without a screen, for the life of the process. */
export interface AppServices {
  adapters: AppAdapters;
  database: LocalDatabase;
  clock: AppClock;
  tokens: TokenStore;
  session: Session;
  i18n: I18n;
  queryClient: QueryClient;
  sync: SyncEngine;
  dutyTracker: DutyTracker;
}

/** Restores the stored state and starts the background work. It needs no network. */
export async function createAppServices(adapters: AppAdapters): Promise<AppServices> {
  const database = new LocalDatabase(await adapters.openDatabase());
  await database.migrateSchema();
  await initializeEventCounters(database, adapters.createUuid);

  const clock = new AppClock(adapters.clock, database);
  await clock.restoreState();
  const tokens = new TokenStore(adapters);
  const session = new Session(database, tokens, clock);
  await session.restoreState();

  const baseServices = {
    adapters,
    database,
    clock,
    tokens,
    session,
    i18n: await createI18n(),
    queryClient: createQueryClient(database),
  };
  const sync = new SyncEngine(baseServices);
  const dutyTracker = new DutyTracker(baseServices);
  sync.startSyncing();
  return { ...baseServices, sync, dutyTracker };
}
