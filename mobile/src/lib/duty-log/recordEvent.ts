import { createDutyEvent, type DutyEvent, type EventContext, type EventDraft } from '@dutyline/core';
import { saveEvent } from '../database/eventRows';
import type { Transaction } from '../database/LocalDatabase';
import { enqueueRecord } from '../records/queueRows';
import { readEventCounters, storedEventCounters } from './eventCounters';

interface RecordingContext extends Omit<EventContext, 'counters'> {
  /** The user or device whose token uploads the event. */
  ownerId: string;
}

/** Numbers, stores and queues one event. */
export async function recordEvent(
  transaction: Transaction,
  draft: EventDraft,
  context: RecordingContext,
): Promise<DutyEvent> {
  const { event, counters } = createDutyEvent(draft, { ...context, counters: await readEventCounters(transaction) });
  await storedEventCounters.write(transaction, counters);
  await saveEvent(transaction, event);
  await enqueueRecord(transaction, {
    kind: 'event',
    ownerId: context.ownerId,
    recordId: event.id,
    occurredAt: event.startAt,
    payload: event,
  });
  return event;
}
