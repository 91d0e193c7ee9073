import { isDefined } from '../collections';
import { getCoordinates, getDistanceMiles, type Coordinates } from '../geo';
import { isRestStatus, type DutyEvent, type ErrorCode, type HosException } from '../schemas';
import type { LogSettings } from '../settings';
import { addDays, getDayStartMs, getLogDate, toTimestamp } from '../time';
import { evaluateLog } from './evaluateLog';
import { listShifts } from './shifts';
import { buildTimeline, findStatusAt } from './timeline';

// 49 CFR 395.1(o): no use in the previous 6 days, and a release at the reporting location after the last 5 tours.
const SIXTEEN_HOUR_INTERVAL_DAY_COUNT = 6;
const RETURN_TOUR_COUNT = 5;
/** Wide enough for the reduced precision of a PC location. */
const REPORTING_LOCATION_RADIUS_MILES = 15;

/** Returns true when GPS shows that one of the last five duty tours ended away from where the present one began. */
function wasReleasedElsewhere(events: DutyEvent[], settings: LogSettings, shiftStartMs: number): boolean {
  const timeline = buildTimeline(events);
  const getLocationAt = (atMs: number): Coordinates | undefined => {
    const event = findStatusAt(timeline, toTimestamp(atMs));
    return event && getCoordinates(event);
  };
  const reportingLocation = getLocationAt(shiftStartMs);
  return listShifts(events, settings, shiftStartMs)
    .filter(({ hasEnded }) => hasEnded)
    .slice(-RETURN_TOUR_COUNT)
    .map(({ endMs }) => getLocationAt(endMs))
    .filter(isDefined)
    .some(
      (releaseLocation) =>
        reportingLocation && getDistanceMiles(reportingLocation, releaseLocation) > REPORTING_LOCATION_RADIUS_MILES,
    );
}

/** Returns the reason for which the log rules out a claim of `exception` at `nowMs`, or undefined. */
export function findExceptionRefusal(
  events: DutyEvent[],
  exception: HosException,
  settings: LogSettings,
  nowMs: number,
): ErrorCode | undefined {
  const { usage, currentEvent } = evaluateLog(events, settings, nowMs);
  if (!usage.rules.ruleSet.extendedClocks[exception]) return 'rule_not_allowed';
  if (!currentEvent || (usage.shift.resetEndMs === nowMs && isRestStatus(currentEvent.status)))
    return 'shift_not_started';
  if (usage.exceptions.includes(exception)) return 'exception_already_claimed';
  if (exception === 'ADVERSE_CONDITIONS') return undefined;

  const firstDate = addDays(getLogDate(nowMs, settings), -SIXTEEN_HOUR_INTERVAL_DAY_COUNT);
  const sinceAt = toTimestamp(Math.max(getDayStartMs(firstDate, settings), usage.cycle.startMs));
  if (events.some(({ status, startAt }) => status === exception && startAt >= sinceAt))
    return 'exception_used_this_week';
  return wasReleasedElsewhere(events, settings, usage.shift.resetEndMs) ? 'not_released_at_terminal' : undefined;
}
