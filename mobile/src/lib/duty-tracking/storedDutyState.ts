import { createDutyState, type DutyState } from '@dutyline/core';
import type { SqlReader, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

interface TrackerState {
  duty: DutyState;
  /** The company's time zone, which events still need after the last user signs out. */
  timezone: string;
}

export const storedTrackerState = new StoredValue<TrackerState>('dutyState');

/** Returns true until the user's logout event is recorded. */
export async function isLoggedInToEld(reader: SqlReader, userId: string): Promise<boolean> {
  const state = await storedTrackerState.read(reader);
  return state?.duty.profiles.some(({ driver }) => driver?.id === userId) ?? false;
}

/** Keeps only the selected equipment, and records no event. */
export async function resetTrackerState(transaction: Transaction): Promise<void> {
  const state = await storedTrackerState.read(transaction);
  if (!state) return;
  const { equipment, hasSelectedEquipment } = state.duty;
  await storedTrackerState.write(transaction, {
    ...state,
    duty: { ...createDutyState(), equipment, hasSelectedEquipment },
  });
}
