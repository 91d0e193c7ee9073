import { dutyLogRoutes } from '@dutyline/core';
import type { RequestSender } from '../../api/sendRequest';
import type { LocalDatabase } from '../database/LocalDatabase';
import { savePulledRecords } from '../database/pulledRecords';
import { StoredValue } from '../database/storedValues';
import { DUTY_EVENTS_TOPIC, saveEvent } from './eventRows';

interface LogCursor {
  revision: number;
  /** False until this phone has pulled the driver's whole history once. Clocks computed before that would be wrong. */
  hasHistory: boolean;
}

export function getLogCursor(driverId: string): StoredValue<LogCursor> {
  return new StoredValue(`logCursor.${driverId}`, DUTY_EVENTS_TOPIC);
}

export async function pullLogChanges(
  database: LocalDatabase,
  sendRequest: RequestSender,
  driverId: string,
): Promise<void> {
  const storedCursor = getLogCursor(driverId);
  let hasMore = true;
  while (hasMore) {
    const cursor = (await storedCursor.read(database)) ?? { revision: 0, hasHistory: false };
    const changes = await sendRequest(dutyLogRoutes.pullChanges, { query: { afterRevision: cursor.revision } });
    if (cursor.hasHistory && changes.revision === cursor.revision) return;
    hasMore = changes.hasMore;
    await database.runTransaction(async (transaction) => {
      for (const event of changes.events) await saveEvent(transaction, event);
      await savePulledRecords(transaction, 'violation', driverId, changes.violations);
      await savePulledRecords(transaction, 'editRequest', driverId, changes.editRequests);
      await storedCursor.write(transaction, {
        revision: changes.revision,
        hasHistory: cursor.hasHistory || !changes.hasMore,
      });
    });
  }
}
