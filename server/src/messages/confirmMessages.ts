import { toTimestamp, type MessageReceipt } from '@dutyline/core';
import { sql } from 'kysely';
import { getAccessibleDriver } from '../accounts/users/access';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';
import { changeDriverLog } from '../logbook/duty-log/changeDriverLog';

export async function confirmMessages(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { driverId, lastSeq, state }: MessageReceipt,
): Promise<void> {
  await getAccessibleDriver(dependencies.database, caller, driverId);
  await changeDriverLog(dependencies, driverId, ({ transaction, revision, nowMs }) =>
    transaction
      .updateTable('messages')
      .set({
        revision,
        deliveredAt: sql`coalesce(delivered_at, ${toTimestamp(nowMs)})`,
        readAt: state === 'read' ? toTimestamp(nowMs) : null,
      })
      .where('driverId', '=', driverId)
      .where('isFromDriver', '=', caller.user.id !== driverId)
      .where('seq', '<=', lastSeq)
      .where(state === 'read' ? 'readAt' : 'deliveredAt', 'is', null)
      .execute(),
  );
}
