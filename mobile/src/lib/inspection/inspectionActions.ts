import { getLogDate, getRoadsideRange, toTimestamp, type Snapshot, type Transfer } from '@dutyline/core';
import type { BaseServices } from '../appServices';
import { enqueueRecord } from '../sync/queueRows';

export async function startInspection({ adapters, session }: BaseServices): Promise<void> {
  await Promise.all([session.setPreferences({ isInspecting: true }), adapters.notifications.dismissAll()]);
}

/** Queues a roadside transfer behind the events that it covers. It keeps today's date range however late it is sent. */
export function requestTransfer(
  { adapters, clock, database }: BaseServices,
  { user, company }: Snapshot,
  fields: Pick<Transfer, 'method' | 'commentKey'>,
): Promise<void> {
  const transfer: Transfer = {
    ...fields,
    ...getRoadsideRange(getLogDate(clock.now(), company.timezone)),
    id: adapters.createUuid(),
    driverId: user.id,
    requestedAt: toTimestamp(clock.now()),
    state: 'queued',
    response: '',
    submissionId: null,
  };
  return database.runTransaction((transaction) =>
    enqueueRecord(transaction, {
      kind: 'transfer',
      ownerId: user.id,
      recordId: transfer.id,
      occurredAt: transfer.requestedAt,
      payload: transfer,
    }),
  );
}
