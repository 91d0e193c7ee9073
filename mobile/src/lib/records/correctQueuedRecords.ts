import { correctTimestamp, toTimestamp, type ClockCorrection } from '@dutyline/core';
import { replaceEvent } from '../database/eventRows';
import type { Transaction } from '../database/LocalDatabase';
import { getKindTopic, selectQueueRows, type QueueRow } from './queueRows';
import { getUpload, parsePayload, type PayloadByKind, type QueuedKind } from './recordKinds';

async function correctRow<Kind extends QueuedKind>(
  transaction: Transaction,
  { seq, kind, occurredAt, payloadJson }: QueueRow & { kind: Kind },
  correction: ClockCorrection,
  timezone: string,
): Promise<PayloadByKind[Kind]> {
  const storedPayload = parsePayload<Kind>(kind, payloadJson);
  const payload = getUpload<Kind>(kind).correctTimes?.(storedPayload, correction, timezone) ?? storedPayload;
  await transaction.writeRows(getKindTopic(kind), 'UPDATE sync_queue SET occurred_at = ?, payload = ? WHERE seq = ?', [
    correctTimestamp(occurredAt, correction),
    JSON.stringify(payload),
    seq,
  ]);
  return payload;
}

/** Gives the records that were made on an unconfirmed clock their true times. None of them has been uploaded. */
export async function correctQueuedRecords(
  transaction: Transaction,
  correction: ClockCorrection,
  timezone: string,
): Promise<void> {
  const [firstGap] = correction.gaps;
  if (!firstGap) return;
  for (const row of await selectQueueRows(transaction, 'occurred_at > ?', [toTimestamp(firstGap.startMs)])) {
    if (row.kind === 'event')
      await replaceEvent(transaction, await correctRow(transaction, { ...row, kind: 'event' }, correction, timezone));
    else await correctRow(transaction, row, correction, timezone);
  }
}
