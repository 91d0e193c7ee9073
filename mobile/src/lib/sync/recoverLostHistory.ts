import { deletePendingEvents } from '../database/eventRows';
import type { Transaction } from '../database/LocalDatabase';
import { deletePulledRecords } from '../records/pulledRecords';
import type { RecordKind } from '../records/recordKinds';
import { deleteFeedCursors } from '../session/feedCursor';
import { readCheckpoint, storedCheckpoint } from './checkpoints';
import { requeueSentRecords } from './sentRecords';

/** The copies that the server sends again. A transfer and a chat request stay, because they have left the server. */
const REPULLED_KINDS: RecordKind[] = [
  'violation',
  'editRequest',
  'dvir',
  'fuelReceipt',
  'safetyEvent',
  'document',
  'message',
];

/** Queues what the server has lost, and discards what was pulled from the lost history. */
export async function recoverLostHistory(transaction: Transaction, serverRequestCount: number): Promise<void> {
  await requeueSentRecords(transaction, serverRequestCount);
  await deletePendingEvents(transaction);
  for (const kind of REPULLED_KINDS) await deletePulledRecords(transaction, kind);
  await deleteFeedCursors(transaction);
  const { id } = await readCheckpoint(transaction);
  await storedCheckpoint.write(transaction, { id, requestCount: serverRequestCount });
}
