import { toTimestamp } from '@dutyline/core';
import type { RecordingServices } from '../appServices';
import type { PayloadByKind, RecordKind } from './queuedRecords';
import { enqueueRecord } from './queueRows';

/** Queues a record of the selected vehicle for its driver's token or, with nobody logged in, its ELD unit's. */
export async function enqueueTelemetry<Kind extends RecordKind>(
  { adapters, clock, database, dutyTracker }: RecordingServices,
  kind: Kind,
  payload: PayloadByKind[Kind],
): Promise<void> {
  const { operatorId, equipment } = dutyTracker.store.getState();
  const ownerId = operatorId ?? equipment.vehicle?.id;
  if (!ownerId) return;
  await database.runTransaction((transaction) =>
    enqueueRecord(transaction, {
      kind,
      ownerId,
      recordId: adapters.createUuid(),
      occurredAt: toTimestamp(clock.now()),
      payload,
    }),
  );
}
