import type { FeedCursor } from '@dutyline/core';
import { DUTY_EVENTS_TOPIC } from '../database/eventRows';
import type { Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

/** Null until the user's snapshot has been stored. */
export function getFeedCursor(userId: string): StoredValue<FeedCursor> {
  return new StoredValue(`feedCursor.${userId}`);
}

export function deleteFeedCursors(transaction: Transaction): Promise<void> {
  return transaction.writeRows('feedCursors', "DELETE FROM stored_values WHERE key LIKE 'feedCursor.%'");
}

/** The time from which this phone has the driver's whole log. Null before the first page. */
export function getLogCompleteSince(driverId: string): StoredValue<string> {
  return new StoredValue(`logCompleteSince.${driverId}`, { topic: DUTY_EVENTS_TOPIC });
}
