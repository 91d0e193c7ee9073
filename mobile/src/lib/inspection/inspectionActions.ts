import { getLogDate, getLogSettings, getRoadsideRange, toTimestamp, type Account, type Transfer } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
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
export async function requestTransfer(
  { adapters, clock, database, dutyTracker }: EnqueueDependencies & { dutyTracker: DutyTracker },
  { user, company }: Account,
  fields: Pick<Transfer, 'method' | 'commentKey'>,
): Promise<void> {
  await dutyTracker.performAction({ type: 'readingRequested', driverId: user.id });
  const transfer: Transfer = {
    ...fields,
    ...getRoadsideRange(getLogDate(clock.now(), getLogSettings({ user, company }))),
    id: adapters.createUuid(),
    driverId: user.id,
    requestedAt: toTimestamp(clock.now()),
    state: 'queued',
    response: '',
    submissionId: null,
  };
  await database.runTransaction((transaction) =>
    enqueueRecord(transaction, {
      kind: 'transfer',
      ownerId: user.id,
      recordId: transfer.id,
      occurredAt: transfer.requestedAt,
      payload: transfer,
    }),
  );
}
