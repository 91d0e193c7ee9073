import { isHosException, type DutyEvent } from '../schemas';
import type { LogSettings } from '../settings';
import type { Interval } from '../time';
import { findShiftStartMs } from './shifts';

/** Lists the claims that are dated within `interval`, or whose shift reaches back into it. */
export function listExceptionClaims(events: DutyEvent[], settings: LogSettings, interval: Interval): DutyEvent[] {
  return events.filter(({ status, startAt }) => {
    const claimMs = Date.parse(startAt);
    if (!isHosException(status) || claimMs < interval.startMs) return false;
    return claimMs < interval.endMs || findShiftStartMs(events, settings, claimMs) < interval.endMs;
  });
}
