import { mergeById } from '../collections';
import type { DutyEvent, LogChange } from '../schemas';

function withRecordState(events: DutyEvent[], recordState: DutyEvent['recordState']): DutyEvent[] {
  return events.map((event) => ({ ...event, recordState }));
}

/** Lists the events that applying `change` adds or deactivates, in their new record states. */
export function listChangeEffects(events: DutyEvent[], change: LogChange): DutyEvent[] {
  const replacedEvents = events.filter(({ id }) => change.replacedEventIds.includes(id));
  return [...withRecordState(replacedEvents, 'inactive_changed'), ...withRecordState(change.events, 'active')];
}

export function listRejectionEffects(change: LogChange): DutyEvent[] {
  return withRecordState(change.events, 'rejected');
}

export function applyChange(events: DutyEvent[], change: LogChange): DutyEvent[] {
  return mergeById(events, listChangeEffects(events, change));
}
