import { getLogDate, getRoadsideRange, toTimestamp, type Account, type Transfer } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';
import type { Session } from '../session/Session';

export async function startInspection({
  adapters,
  session,
}: {
  adapters: Pick<AppAdapters, 'notifications'>;
  session: Session;
}): Promise<void> {
  await Promise.all([session.setPreferences({ isInspecting: true }), adapters.notifications.dismissAll()]);
}

/** Queues a roadside transfer behind the events that it covers. It keeps today's date range however late it is sent. */
export function requestTransfer(
  { adapters, clock, database }: EnqueueDependencies,
  { user, company }: Account,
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
