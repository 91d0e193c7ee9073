import type { DutyEvent } from '../schemas';
import { isOwnEvent } from './importedEvents';
import { buildTimeline, listOverriddenStatuses, type StatusEvent } from './timeline';

/**
 * Returns `events` as every view and file presents them: a status inside automatic driving is inactive, and an event
 * that was recorded without a location has the one that the driver typed later.
 */
export function resolveEvents(events: DutyEvent[]): DutyEvent[] {
  const overriddenIds = new Set(listOverriddenStatuses(events).map(({ id }) => id));
  const locationEntries = events.filter(({ status }) => status === 'LOCATION_ENTRY');
  const locationByEventId = new Map(locationEntries.map((entry) => [entry.annotatedEventId, entry.locationText]));
  return events.map((event) => {
    if (overriddenIds.has(event.id)) return { ...event, recordState: 'inactive_changed' };
    const enteredLocation = locationByEventId.get(event.id);
    return enteredLocation && event.locationText === '' ? { ...event, locationText: enteredLocation } : event;
  });
}

/** Lists the automatic status changes whose location the driver still has to enter (49 CFR 395 Appendix A 4.6.1.4(d)). */
export function listMissingLocations(events: DutyEvent[]): StatusEvent[] {
  return buildTimeline(resolveEvents(events)).filter(
    (event) => event.origin === 'auto' && event.locationText === '' && isOwnEvent(event),
  );
}
