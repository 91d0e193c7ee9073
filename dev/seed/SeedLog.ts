import {
  createDutyEvent,
  dutyLogRoutes,
  isDutyStatus,
  MAX_EVENT_BATCH_SIZE,
  toTimestamp,
  type DutyEvent,
  type EventContext,
  type EventDraft,
  type Vehicle,
} from '@dutyline/core';
import type { ApiCaller } from '../api/testAccounts';

export const SEED_TIMEZONE = 'America/Chicago';

/** Records events as one phone would, and uploads them through the API. */
export class SeedLog {
  readonly events: DutyEvent[] = [];
  readonly context: EventContext;

  constructor(driver: EventContext['driver'], vehicle: Vehicle | null) {
    this.context = {
      driver,
      vehicle,
      timezone: SEED_TIMEZONE,
      previousStatus: undefined,
      counters: { installationId: crypto.randomUUID(), seq: 0, sequenceId: 0 },
    };
  }

  recordEvent(draft: Omit<EventDraft, 'id'>): DutyEvent {
    const { event, counters } = createDutyEvent({ id: crypto.randomUUID(), ...draft }, this.context);
    this.context.counters = counters;
    if (isDutyStatus(event.status)) this.context.previousStatus = event.status;
    this.events.push(event);
    return event;
  }

  async uploadEvents(caller: ApiCaller, nowMs: number): Promise<void> {
    const { installationId } = this.context.counters;
    for (let startIndex = 0; startIndex < this.events.length; startIndex += MAX_EVENT_BATCH_SIZE) {
      const endIndex = startIndex + MAX_EVENT_BATCH_SIZE;
      const syncWatermarkAt = this.events[endIndex]?.startAt ?? toTimestamp(nowMs);
      const { refused } = await caller.send(dutyLogRoutes.uploadEvents, {
        body: { installationId, syncWatermarkAt, events: this.events.slice(startIndex, endIndex) },
      });
      if (refused[0]) throw new Error(`the server refused a seed event: ${refused[0].message}`);
    }
  }
}
