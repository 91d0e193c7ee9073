import {
  canRecordForDriver,
  createDutyState,
  getOperator,
  isRecordingDrive,
  readStoredDutyState,
  type DutyState,
  type StoredDutyState,
} from '@dutyline/core';
import type { SqlReader, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

interface TrackerState {
  duty: DutyState;
  /** The company's time zone, which events still need after the last user signs out. */
  timezone: string;
}

export const storedTrackerState = new StoredValue('dutyState', {
  readStored: ({ duty, timezone }: { duty: StoredDutyState; timezone: string }): TrackerState => ({
    duty: readStoredDutyState(duty),
    timezone,
  }),
});

export async function canRecordForUser(reader: SqlReader, userId: string): Promise<boolean> {
  const state = await storedTrackerState.read(reader);
  return state !== null && canRecordForDriver(state.duty, userId);
}

export async function isUserDriving(reader: SqlReader, userId: string): Promise<boolean> {
  const state = await storedTrackerState.read(reader);
  return state !== null && getOperator(state.duty).driver?.id === userId && isRecordingDrive(state.duty);
}

/** Keeps only the selected equipment, and records no event. */
export async function resetTrackerState(transaction: Transaction): Promise<void> {
  const state = await storedTrackerState.read(transaction);
  if (!state) return;
  const { equipment, hasSelectedEquipment, loadDriverIds } = state.duty;
  await storedTrackerState.write(transaction, {
    ...state,
    duty: { ...createDutyState(), equipment, hasSelectedEquipment, loadDriverIds },
  });
}
