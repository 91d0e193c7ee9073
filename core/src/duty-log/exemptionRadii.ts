import { isDefined } from '../collections';
import { getCoordinates, getDistanceMiles, type Coordinates } from '../geo';
import { MAX_RADIUS_AIR_MILES, type DutyEvent } from '../schemas';
import { getRulesAt, type LogSettings } from '../settings';
import { findOpenClaim } from './ruleClaims';
import { findOpenShortHaulShift } from './shortHaul';
import { compareEvents } from './timeline';

const MILES_PER_AIR_MILE = 1.150779;

/** The area in which an exemption holds. */
export interface ExemptionRadius {
  exemption: 'SHORT_HAUL' | 'AGRICULTURAL';
  center: Coordinates;
  radiusAirMiles: number;
}

/** Lists the radii that apply now. That of an agricultural claim is around the first location from the claim on. */
export function listActiveRadii(events: DutyEvent[], settings: LogSettings, nowMs: number): ExemptionRadius[] {
  const radii: ExemptionRadius[] = [];
  const { shortHaul } = getRulesAt(settings, nowMs);
  const shift = findOpenShortHaulShift(events, settings, nowMs);
  if (shortHaul && shift?.isOnDuty && shift.fullLogReason === null)
    radii.push({ exemption: 'SHORT_HAUL', center: shortHaul.location, radiusAirMiles: shortHaul.radiusAirMiles });

  const claim = findOpenClaim(events, settings, 'AGRICULTURAL', nowMs);
  if (claim) {
    const laterEvents = events.filter(({ startAt }) => startAt >= claim.event.startAt).sort(compareEvents);
    const [center] = laterEvents.map(getCoordinates).filter(isDefined);
    if (center) radii.push({ exemption: 'AGRICULTURAL', center, radiusAirMiles: MAX_RADIUS_AIR_MILES });
  }
  return radii;
}

export function isOutsideRadius(point: Coordinates, { center, radiusAirMiles }: ExemptionRadius): boolean {
  return getDistanceMiles(center, point) > radiusAirMiles * MILES_PER_AIR_MILE;
}
