import { isDefined, sumBy } from '../collections';
import { buildTimeline, filterEventsWithin, findStatusAt } from '../duty-log';
import { formatEventTown, getCoordinates, getDistanceMiles, MAX_TRUCK_SPEED_MPH, type Coordinates } from '../geo';
import { isMovingStatus, isOffOrSleeper, type DutyEvent } from '../schemas';
import { getOverlapMs, HOUR_MS, toTimestamp, type Interval } from '../time';
import { buildDriverFinding } from './buildDriverFinding';
import type { DriverReview, FindingDraft } from './types';

/** A document has the local time, which can be three zones from the home terminal's. */
const TIME_TOLERANCE_MS = 3 * HOUR_MS;
/** The nearest listed town can be this far from a dock or a scale. */
const TOWN_TOLERANCE_MILES = 100;

/** Returns a logged location from which the driver's moves could not have reached `location` within `interval`. */
function findContradictingEvent(
  { events, entries }: DriverReview,
  location: Coordinates,
  interval: Interval,
): DutyEvent | undefined {
  const openingEvent = findStatusAt(buildTimeline(events), toTimestamp(interval.startMs));
  const nearbyEvents = [openingEvent, ...filterEventsWithin(events, interval)].filter(isDefined);
  // A resting co-driver travels too.
  if (nearbyEvents.some(({ coDriverId }) => coDriverId !== null)) return undefined;
  return nearbyEvents.find((event) => {
    const coordinates = getCoordinates(event);
    if (!coordinates || event.recordState !== 'active') return false;
    const travelInterval = { ...interval, startMs: Math.min(interval.startMs, Date.parse(event.startAt)) };
    const movingMs = sumBy(
      entries.filter(({ status }) => isMovingStatus(status)),
      (entry) => getOverlapMs(entry, travelInterval),
    );
    return getDistanceMiles(coordinates, location) > TOWN_TOLERANCE_MILES + (MAX_TRUCK_SPEED_MPH * movingMs) / HOUR_MS;
  });
}

/** The time and the town of a photo prove nothing, so only those that were read from the document are compared. */
export function listDocumentFindings(review: DriverReview): FindingDraft[] {
  return review.documents.flatMap((document) => {
    const { id, at, location, vehicleId, isTranscribed, isWithdrawn } = document;
    if (at === null || !isTranscribed || isWithdrawn) return [];
    const interval = { startMs: Date.parse(at) - TIME_TOLERANCE_MS, endMs: Date.parse(at) + TIME_TOLERANCE_MS };
    const entries = review.entries.filter((entry) => getOverlapMs(entry, interval) > 0);
    const hasSyncedSince = (review.driver.lastSyncedAt ?? '') >= toTimestamp(interval.endMs);
    if (!entries[0] || !hasSyncedSince) return [];

    const wasOffDuty = entries.every(({ status }) => isOffOrSleeper(status));
    const loggedEvent = wasOffDuty ? entries[0].event : location && findContradictingEvent(review, location, interval);
    if (!loggedEvent) return [];
    return buildDriverFinding(
      review,
      id,
      { startAt: at, vehicleId },
      {
        kind: 'document_mismatch',
        reason: wasOffDuty ? 'offDuty' : 'elsewhere',
        document,
        loggedLocation: formatEventTown(loggedEvent),
      },
    );
  });
}
