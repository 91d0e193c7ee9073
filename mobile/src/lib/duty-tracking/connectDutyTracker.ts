import {
  evaluateLog,
  hasUnassignedDiagnostic,
  MAX_CLOCK_ERROR_MS,
  NO_EQUIPMENT,
  TRANSFER_MALFUNCTION_FAILURE_COUNT,
  type Snapshot,
} from '@dutyline/core';
import type { RecordingServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { DRIVER_LOG_TOPICS, readDriverLog } from '../duty-log/readDriverLog';
import { readUnclaimedDrives } from '../log-edits/unassignedDrives';
import { listDriverAccounts } from '../session/sessionState';

/** Tells the tracker who is signed in, and passes on the time zone, the vehicle and the transfer self-test. */
async function applySession({ session, dutyTracker }: RecordingServices): Promise<void> {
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
    const vehicle = state.account.vehicles.find(({ id }) => id === equipment.vehicle?.id);
    dutyTracker.timezone = state.account.company.timezone;
    // A vehicle that the snapshot lacks belongs to the company of an earlier user.
    if (equipment.vehicle)
      void dutyTracker.observeInput({
        type: 'equipmentSelected',
        equipment: vehicle ? { ...equipment, vehicle } : NO_EQUIPMENT,
      });
  }
  await dutyTracker.observeInput({ type: 'driversChanged', drivers });

  if (!state.account || drivers.length === 0) return;
  const { transferFailureCount } = state.account;
  await dutyTracker.observeInput({ type: 'faultChanged', code: '4', isActive: transferFailureCount > 0 });
  await dutyTracker.observeInput({
    type: 'faultChanged',
    code: 'S',
    isActive: transferFailureCount >= TRANSFER_MALFUNCTION_FAILURE_COUNT,
  });
}

/** Tells the tracker the status by the log. A phone that has never had a truck selected takes the log's last one. */
async function applyLog(
  { database, clock, dutyTracker }: RecordingServices,
  { user, company, vehicles }: Snapshot,
): Promise<void> {
  const { events } = await database.runTransaction((reader) =>
    readDriverLog(reader, user.id, { startMs: clock.now(), endMs: clock.now() }),
  );
  const { currentEvent } = evaluateLog(events, company, clock.now());
  if (!currentEvent) return;
  const { status, startAt, vehicleId, trailerNumbers, shippingDocument } = currentEvent;
  const vehicle = vehicles.find(({ id, deleted }) => id === vehicleId && !deleted) ?? null;
  await dutyTracker.observeInput({
    type: 'logChanged',
    driverId: user.id,
    status,
    startMs: Date.parse(startAt),
    equipment: { vehicle, trailerNumbers, shippingDocument },
  });
}

async function applyUnassignedDiagnostic({ database, clock, dutyTracker, session }: RecordingServices): Promise<void> {
  const accounts = listDriverAccounts(session.store.getState());
  if (accounts.length === 0) return;

  const vehicleId = dutyTracker.getState().equipment.vehicle?.id ?? null;
  const drivesByDriver = await database.runTransaction((reader) =>
    Promise.all(accounts.map((account) => readUnclaimedDrives(reader, account, vehicleId, clock.now()))),
  );
  await dutyTracker.observeInput({
    type: 'faultChanged',
    code: '5',
    isActive: drivesByDriver.every(hasUnassignedDiagnostic),
  });
}

/** Feeds the tracker from the clock, the session and the stored log. */
export async function connectDutyTracker(services: RecordingServices): Promise<void> {
  const { adapters, clock, database, session, dutyTracker } = services;
  const applyLogs = (): void => {
    for (const account of listDriverAccounts(session.store.getState())) runInBackground(applyLog(services, account));
    runInBackground(applyUnassignedDiagnostic(services));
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
  session.store.subscribe(() => applySession(services).then(applyLogs));
  await applySession(services).then(applyLogs);
}
