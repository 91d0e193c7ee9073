import {
  buildTrackedDriver,
  DIAGNOSTIC,
  getLogSettings,
  hasUnassignedDiagnostic,
  isRecordingDrive,
  type Account,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import { DRIVER_LOG_TOPICS } from '../duty-log/readDriverLog';
import { readUnclaimedDrives } from '../log-edits/unassignedDrives';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';
import type { DutyTracker } from './DutyTracker';
import { readLoggedState } from './readLoggedState';
import { storedTrackerState } from './storedDutyState';

interface ConnectionDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  session: Session;
}

/** Tells the tracker who is signed in, and passes on the time zone and the vehicle's record. */
async function applySession({ companyCache, session, dutyTracker }: ConnectionDependencies): Promise<void> {
  const state = session.store.getState();
  const selectedVehicle = dutyTracker.getState().equipment.vehicle;
  if (state.account) {
    const { user, company } = state.account;
    dutyTracker.timezone = company.timezone;
    const vehicle = companyCache.getFleet(user.id).vehicles.find(({ id }) => id === selectedVehicle?.id);
    const isOtherCompany = selectedVehicle !== null && selectedVehicle.companyId !== company.id;
    if (vehicle || isOtherCompany) void dutyTracker.observeInput({ type: 'vehicleUpdated', vehicle: vehicle ?? null });
  }
  for (const account of listDriverAccounts(state))
    dutyTracker.calendarByDriverId.set(account.user.id, getLogSettings(account));
  await dutyTracker.observeInput({
    type: 'driversChanged',
    drivers: listDriverAccounts(state).map(buildTrackedDriver),
  });
}

/** Deselects an archived truck once its drive is over. */
function releaseArchivedVehicle({ adapters, companyCache, dutyTracker, session }: ConnectionDependencies): void {
  const state = dutyTracker.getState();
  const { account } = session.store.getState();
  const vehicle =
    account && companyCache.getFleet(account.user.id).vehicles.find(({ id }) => id === state.equipment.vehicle?.id);
  if (!vehicle?.deleted || isRecordingDrive(state) || state.engine.isMoving) return;
  const input = { type: 'equipmentSelected', equipment: { ...state.equipment, vehicle: null } } as const;
  runInBackground(adapters.logger, 'deselecting the archived truck', dutyTracker.performAction(input));
}

function applyLog(
  { companyCache, database, clock, dutyTracker }: ConnectionDependencies,
  { user }: Account,
): Promise<void> {
  return dutyTracker.observeStoredEvents(async () => {
    const log = await database.runTransaction((reader) =>
      readLoggedState(reader, user.id, companyCache.getFleet(user.id), clock.now()),
    );
    return log && { type: 'logChanged', log };
  });
}

function applyUnassignedDiagnostic({
  companyCache,
  database,
  clock,
  dutyTracker,
  session,
}: ConnectionDependencies): Promise<void> {
  return dutyTracker.observeStoredEvents(async () => {
    const accounts = listDriverAccounts(session.store.getState());
    if (accounts.length === 0) return undefined;
    const { equipment, activeFaults } = dutyTracker.getState();
    const vehicleId = equipment.vehicle?.id ?? null;
    const drivesByDriver = await database.runTransaction((reader) =>
      Promise.all(
        accounts.map(({ user }) =>
          readUnclaimedDrives(reader, user.id, companyCache.getFleet(user.id), vehicleId, clock.now()),
        ),
      ),
    );
    const code = DIAGNOSTIC.unidentifiedDriving;
    const isActive = drivesByDriver.every((drives) => hasUnassignedDiagnostic(drives, activeFaults.includes(code)));
    return { type: 'faultChanged', code, isActive };
  });
}

/** Feeds the tracker from the clock, the session and the stored log. */
export async function connectDutyTracker(dependencies: ConnectionDependencies): Promise<void> {
  const { adapters, clock, companyCache, database, session, dutyTracker } = dependencies;
  const applyLogs = (): Promise<unknown> =>
    Promise.all([
      ...listDriverAccounts(session.store.getState()).map((account) => applyLog(dependencies, account)),
      applyUnassignedDiagnostic(dependencies),
    ]);
  // The tracker applies them in this order with nothing between, so no sample finds a driver without their status.
  const applySessionAndLogs = (): Promise<unknown> => Promise.all([applySession(dependencies), applyLogs()]);
  const handleSessionChange = (): void =>
    runInBackground(adapters.logger, 'applying the session', applySessionAndLogs());

  clock.setObserver(dutyTracker);
  adapters.clock.subscribeToTicks(() => dutyTracker.observeInput({ type: 'tick' }));
  database.subscribeToTopics(DRIVER_LOG_TOPICS, () =>
    runInBackground(adapters.logger, 'applying the logs', applyLogs()),
  );
  database.subscribeToTopics([storedTrackerState.topic], () =>
    runInBackground(adapters.logger, 'closing ended sessions', session.closeEndedSessions()),
  );
  for (const { store } of [companyCache, dutyTracker]) store.subscribe(() => releaseArchivedVehicle(dependencies));
  session.store.subscribe(handleSessionChange);
  companyCache.store.subscribe(handleSessionChange);
  await applySessionAndLogs();
}
