import { toTimestamp, type Profile } from '@dutyline/core';
import type { BaseServices } from '../appServices';
import { enqueueRecord } from '../sync/queueRows';

export function enqueueProfileChange(
  { adapters, clock, database }: Pick<BaseServices, 'adapters' | 'clock' | 'database'>,
  userId: string,
  payload: Profile,
): Promise<void> {
  return database.runTransaction((transaction) =>
    enqueueRecord(transaction, {
      kind: 'profile',
      ownerId: userId,
      recordId: adapters.createUuid(),
      occurredAt: toTimestamp(clock.now()),
      payload,
    }),
  );
}
