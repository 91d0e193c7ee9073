import { compareText, mergeById } from '../collections';
import { compareEvents, selectEventsWithin } from '../duty-log';
import { isDutyStatus, type DutyEvent } from '../schemas';
import type { Interval } from '../time';

export interface EditHistoryEntry
  extends NonNullable<DutyEvent['edit']>, Pick<DutyEvent, 'recordedAt' | 'recordState'> {
  replacedEvents: DutyEvent[];
  addedEvents: DutyEvent[];
}

/** Lists the edits and proposals that added or replaced an event within `day`, newest first. */
export function listEditHistory(events: DutyEvent[], day: Interval): EditHistoryEntry[] {
  const statusEvents = events.filter(({ status }) => isDutyStatus(status)).sort(compareEvents);
  const edits = mergeById(
    [],
    statusEvents.flatMap(({ edit, recordedAt, recordState }) => (edit ? [{ ...edit, recordedAt, recordState }] : [])),
  );
  return edits
    .map((edit) => ({
      ...edit,
      replacedEvents: statusEvents.filter(({ id }) => edit.replacedEventIds.includes(id)),
      addedEvents: statusEvents.filter((event) => event.edit?.id === edit.id),
    }))
    .filter(
      ({ replacedEvents, addedEvents }) => selectEventsWithin([...replacedEvents, ...addedEvents], day).length > 0,
    )
    .sort((left, right) => compareText(right.recordedAt, left.recordedAt));
}
