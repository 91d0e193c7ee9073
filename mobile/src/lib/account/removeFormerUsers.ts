import { DAY_MS, HOUR_MS } from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import type { AppAdapters } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import { DUTY_EVENTS_TOPIC } from '../database/eventRows';
import type { LocalDatabase, SqlReader, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { PinStore } from '../pin/PinStore';
import { countQueueRows } from '../records/queueRows';
import type { Session } from '../session/Session';
import { listAccounts } from '../session/sessionState';
import type { TokenStore } from '../session/TokenStore';
import type { AppClock } from '../time/AppClock';

const RETENTION_MS = 30 * DAY_MS;

interface RemovalDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
  pins: PinStore;
  session: Session;
  tokens: TokenStore;
}

const storedSignOutTimes = new StoredValue<Record<string, number>>('signOutTimes');

async function listStoredUserIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    'SELECT DISTINCT driver_id AS id FROM duty_events WHERE driver_id IS NOT NULL UNION SELECT owner_id FROM pulled_records',
  );
  return rows.map(({ id }) => id);
}

/** With the feed cursor gone, the user's next sign-in pulls their whole log again. */
async function deleteUserRecords(transaction: Transaction, userId: string): Promise<void> {
  await transaction.writeRows(DUTY_EVENTS_TOPIC, 'DELETE FROM duty_events WHERE driver_id = ?', [userId]);
  await transaction.writeRows('formerUsers', 'DELETE FROM pulled_records WHERE owner_id = ?', [userId]);
  await transaction.writeRows('formerUsers', 'DELETE FROM stored_values WHERE key LIKE ?', [`%.${userId}`]);
}

async function removeExpiredUsers({ clock, database, pins, session, tokens }: RemovalDependencies): Promise<void> {
  const signedInIds = listAccounts(session.store.getState()).map(({ user }) => user.id);
  const formerIds = (await listStoredUserIds(database)).filter((id) => !signedInIds.includes(id));
  const storedTimes = (await storedSignOutTimes.read(database)) ?? {};
  const signOutMsById = Object.fromEntries(formerIds.map((id) => [id, storedTimes[id] ?? clock.now()]));
  if (!isDeepEqual(signOutMsById, storedTimes))
    await database.runTransaction((transaction) => storedSignOutTimes.write(transaction, signOutMsById));

  for (const [userId, signOutMs] of Object.entries(signOutMsById)) {
    if (clock.now() - signOutMs < RETENTION_MS) continue;
    const { localCount, failedCount } = await countQueueRows(database, userId);
    // A token means that the user is signing in, or that the ELD can still record for them.
    if (localCount + failedCount > 0 || (await tokens.readToken(userId)) !== null) continue;
    await database.runTransaction((transaction) => deleteUserRecords(transaction, userId));
    await pins.deletePin(userId);
  }
}

/** Removes a user's records from the phone 30 days after their sign-out, once the server has all of them. */
export function removeFormerUsers(dependencies: RemovalDependencies): void {
  const { adapters, session } = dependencies;
  const task = new RetryingTask(adapters, {
    description: "removing former users' records",
    operation: () => removeExpiredUsers(dependencies),
    intervalMs: 6 * HOUR_MS,
  });
  adapters.clock.subscribeToTicks(() => task.runIfDue());
  session.store.subscribe(() => void task.requestRun());
  void task.runIfDue();
}
