import type { EventCounters } from '@dutyline/core';
import type { LocalDatabase, SqlReader } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

export const storedEventCounters = new StoredValue<EventCounters>('eventCounters');

/** Gives a new installation its id. */
export function initializeEventCounters(database: LocalDatabase, createUuid: () => string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await storedEventCounters.read(transaction)) return;
    await storedEventCounters.write(transaction, { installationId: createUuid(), seq: 0, sequenceId: 0 });
  });
}

export async function readEventCounters(reader: SqlReader): Promise<EventCounters> {
  const counters = await storedEventCounters.read(reader);
  if (!counters) throw new Error('initializeEventCounters must run before readEventCounters');
  return counters;
}
