import { enqueueNow, type EnqueueDependencies } from '../records/enqueueNow';
import type { PayloadByKind, QueuedKind } from '../records/recordKinds';
import type { DutyTracker } from './DutyTracker';

/** Queues a record of the selected vehicle for its driver's token or, with nobody logged in, its ELD unit's. */
export async function enqueueTelemetry<Kind extends QueuedKind>(
  dependencies: EnqueueDependencies & { dutyTracker: DutyTracker },
  kind: Kind,
  payload: PayloadByKind[Kind],
): Promise<void> {
  const { operatorId, equipment } = dependencies.dutyTracker.store.getState();
  const ownerId = operatorId ?? equipment.vehicle?.id;
  if (ownerId) await enqueueNow(dependencies, kind, ownerId, payload);
}
