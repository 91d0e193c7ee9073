import { compareText, groupBy } from '../collections';
import { buildTimeline, compareEvents, findStatusAt } from '../duty-log';
import { isDutyStatus, type DutyEvent } from '../schemas';
import { toTimeRange, type Interval } from '../time';

export interface EditHistoryEntry
  extends NonNullable<DutyEvent['edit']>, Pick<DutyEvent, 'recordedAt' | 'recordState'> {
  /** The status that was in effect where the edit starts, unless the edit replaced the event at that instant. */
  interruptedEvent: DutyEvent | undefined;
  replacedEvents: DutyEvent[];
  addedEvents: DutyEvent[];
}

/** Lists the statuses that were active just before the edit of `editEvent` was made. */
function listStatusesBefore(statusEvents: DutyEvent[], { edit, recordedAt }: DutyEvent): DutyEvent[] {
  const appliedEvents = statusEvents.filter(
    (event) =>
      (event.recordState === 'active' || event.recordState === 'inactive_changed') &&
      event.recordedAt <= recordedAt &&
      event.edit?.id !== edit?.id,
  );
  const replacedIds = new Set(appliedEvents.flatMap((event) => event.edit?.replacedEventIds ?? []));
  return appliedEvents.filter(({ id }) => !replacedIds.has(id));
}

/** Lists the edits and proposals that changed any part of `day`, newest first. */
export function listEditHistory(events: DutyEvent[], day: Interval): EditHistoryEntry[] {
  const { startAt: dayStartAt, endAt: dayEndAt } = toTimeRange(day);
  const statusEvents = events.filter(({ status }) => isDutyStatus(status)).sort(compareEvents);
  const timeline = buildTimeline(events);
  const entries: EditHistoryEntry[] = [];

  for (const addedEvents of groupBy(statusEvents, ({ edit }) => edit?.id).values()) {
    const firstEvent = addedEvents[0];
    const lastEvent = addedEvents.at(-1);
    if (!firstEvent?.edit || !lastEvent) continue;
    const { edit, recordedAt, recordState } = firstEvent;
    const replacedEvents = statusEvents.filter(({ id }) => edit.replacedEventIds.includes(id));
    const previousEvents = listStatusesBefore(statusEvents, firstEvent);

    const times = [...replacedEvents, ...addedEvents].map(({ startAt }) => startAt).sort();
    const [startAt = firstEvent.startAt, lastChangeAt = lastEvent.startAt] = [times[0], times.at(-1)];
    // Unless the last added event resumes the former status, the change lasts until the next entry.
    const isResumed = findStatusAt(previousEvents, lastChangeAt)?.status === lastEvent.status;
    const nextEntryAt = timeline.find((event) => event.startAt > lastChangeAt)?.startAt ?? recordedAt;
    const endAt = isResumed ? lastChangeAt : nextEntryAt;
    if (startAt >= dayEndAt || endAt < dayStartAt) continue;

    const eventAtStart = findStatusAt(previousEvents, startAt);
    const interruptedEvent = eventAtStart && !replacedEvents.includes(eventAtStart) ? eventAtStart : undefined;
    entries.push({ ...edit, recordedAt, recordState, interruptedEvent, replacedEvents, addedEvents });
  }
  return entries.sort((left, right) => compareText(right.recordedAt, left.recordedAt));
}
