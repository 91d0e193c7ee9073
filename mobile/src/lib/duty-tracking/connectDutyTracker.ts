import {
  evaluateLog,
  hasUnassignedDiagnostic,
  MAX_CLOCK_ERROR_MS,
  NO_EQUIPMENT,
  TRANSFER_MALFUNCTION_FAILURE_COUNT,
  type Account,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import { DRIVER_LOG_TOPICS, readDriverLog } from '../duty-log/readDriverLog';
import { readUnclaimedDrives } from '../log-edits/unassignedDrives';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';
import type { DutyTracker } from './DutyTracker';

interface ConnectionDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  session: Session;
}

/** Tells the tracker who is signed in, and passes on the time zone, the vehicle and the transfer self-test. */
async function applySession({ companyCache, session, dutyTracker }: ConnectionDependencies): Promise<void> {
  const state = session.store.getState();
  const drivers = listDriverAccounts(state).map(({ user: { id, firstName, lastName, eldUsername, exemptFlag } }) => ({
    id,
    firstName,
    lastName,
    eldUsername,
    exemptFlag,
  }));
  if (state.account) {
    const { equipment } = dutyTracker.getState();
    const { user, company } = state.account;
    const vehicle = companyCache.getFleet(user.id).vehicles.find(({ id }) => id === equipment.vehicle?.id);
    dutyTracker.timezone = company.timezone;
    if (vehicle) void dutyTracker.observeInput({ type: 'equipmentSelected', equipment: { ...equipment, vehicle } });
    else if (equipment.vehicle && equipment.vehicle.companyId !== company.id)
      void dutyTracker.observeInput({ type: 'equipmentSelected', equipment: NO_EQUIPMENT });
  }
  await dutyTracker.observeInput({ type: 'driversChanged', drivers });

  if (!state.account || drivers.length === 0) return;
  const { transferFailureCount } = companyCache.store.getState().serverInfo;
  await dutyTracker.observeInput({ type: 'faultChanged', code: '4', isActive: transferFailureCount > 0 });
  await dutyTracker.observeInput({
    type: 'faultChanged',
    code: 'S',
    isActive: transferFailureCount >= TRANSFER_MALFUNCTION_FAILURE_COUNT,
  });
}

/** Tells the tracker the status by the log. A phone that has never had a truck selected takes the log's last one. */
async function applyLog(
  { companyCache, database, clock, dutyTracker }: ConnectionDependencies,
  { user, company }: Account,
): Promise<void> {
  const { events } = await database.runTransaction((reader) =>
    readDriverLog(reader, user.id, { startMs: clock.now(), endMs: clock.now() }),
  );
  const { currentEvent } = evaluateLog(events, company, clock.now());
  if (!currentEvent) return;
  const { status, startAt, vehicleId, trailerNumbers, shippingDocument } = currentEvent;
  const vehicle =
    companyCache.getFleet(user.id).vehicles.find(({ id, deleted }) => id === vehicleId && !deleted) ?? null;
  await dutyTracker.observeInput({
    type: 'logChanged',
    driverId: user.id,
    status,
    startMs: Date.parse(startAt),
    equipment: { vehicle, trailerNumbers, shippingDocument },
  });
}

async function applyUnassignedDiagnostic({
  companyCache,
  database,
  clock,
  dutyTracker,
  session,
}: ConnectionDependencies): Promise<void> {
  const accounts = listDriverAccounts(session.store.getState());
  if (accounts.length === 0) return;

  const vehicleId = dutyTracker.getState().equipment.vehicle?.id ?? null;
  const drivesByDriver = await database.runTransaction((reader) =>
    Promise.all(
      accounts.map(({ user }) =>
        readUnclaimedDrives(reader, user.id, companyCache.getFleet(user.id), vehicleId, clock.now()),
      ),
    ),
  );
  await dutyTracker.observeInput({
    type: 'faultChanged',
    code: '5',
    isActive: drivesByDriver.every(hasUnassignedDiagnostic),
  });
}

/** Feeds the tracker from the clock, the session and the stored log. */
export async function connectDutyTracker(dependencies: ConnectionDependencies): Promise<void> {
  const { adapters, clock, database, session, dutyTracker } = dependencies;
  const applyLogs = (): void => {
    for (const account of listDriverAccounts(session.store.getState()))
      runInBackground(adapters.logger, 'applying the log', applyLog(dependencies, account));
    runInBackground(adapters.logger, 'checking unassigned driving', applyUnassignedDiagnostic(dependencies));
  };

  adapters.clock.subscribeToTicks(() => dutyTracker.observeInput({ type: 'tick' }));
  clock.subscribeToCorrections((correctionMs) =>
    dutyTracker.observeInput({
      type: 'faultChanged',
      code: 'T',
      isActive: Math.abs(correctionMs) > MAX_CLOCK_ERROR_MS,
    }),
  );
  database.subscribeToTopics(DRIVER_LOG_TOPICS, applyLogs);
  const applyChanges = (): void =>
    runInBackground(adapters.logger, 'applying the session', applySession(dependencies).then(applyLogs));
  session.store.subscribe(applyChanges);
  dependencies.companyCache.store.subscribe(applyChanges);
  await applySession(dependencies).then(applyLogs);
}
