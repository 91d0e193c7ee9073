import { toTimestamp } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { AppClock } from '../time/AppClock';
import { enqueueRecord } from './queueRows';
import type { PayloadByKind, QueuedKind } from './recordKinds';

export interface EnqueueDependencies {
  adapters: Pick<AppAdapters, 'createUuid'>;
  clock: Pick<AppClock, 'now'>;
  database: LocalDatabase;
}

/** Queues a record that has no id of its own, dated now, in a transaction of its own. */
export function enqueueNow<Kind extends QueuedKind>(
  { adapters, clock, database }: EnqueueDependencies,
  kind: Kind,
  ownerId: string,
  payload: PayloadByKind[Kind],
): Promise<void> {
  return database.runTransaction((transaction) =>
    enqueueRecord(transaction, {
      kind,
      ownerId,
      recordId: adapters.createUuid(),
      occurredAt: toTimestamp(clock.now()),
      payload,
    }),
  );
}
