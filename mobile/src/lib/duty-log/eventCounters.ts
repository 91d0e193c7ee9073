import type { EventCounters } from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

export const storedEventCounters = new StoredValue<EventCounters>('eventCounters');

export async function readEventCounters(reader: SqlReader): Promise<EventCounters> {
  const counters = await storedEventCounters.read(reader);
  if (!counters) throw new Error('verifyInstallation must run before readEventCounters');
  return counters;
}
