import type { HosViolation } from '../hos/types';
import type { DutyEvent, Violation } from '../schemas';
import type { TimeRange } from '../time';

export function getViolationId(driverId: string, { rule, startedAt }: HosViolation): string {
  return `${driverId}_${rule}_${Date.parse(startedAt)}`;
}

/**
 * Compares the stored violations from `sinceAt` on with those that the log has now, and returns the changes:
 * a new or returning violation as `open`, and one that no longer holds as `withdrawn`.
 */
export function diffViolations(
  driverId: string,
  stored: Violation[],
  evaluated: HosViolation[],
  sinceAt: string,
): Violation[] {
  const current = evaluated.map((violation): Violation => ({
    ...violation,
    id: getViolationId(driverId, violation),
    driverId,
    state: 'open',
  }));
  const activeViolations = stored.filter(({ state }) => state !== 'withdrawn');
  const currentIds = new Set(current.map(({ id }) => id));
  const activeIds = new Set(activeViolations.map(({ id }) => id));
  return [
    ...current.filter(({ id }) => !activeIds.has(id)),
    ...activeViolations
      .filter(({ id }) => !currentIds.has(id))
      .map((violation): Violation => ({ ...violation, state: 'withdrawn' })),
  ].filter(({ startedAt }) => startedAt >= sinceAt);
}

/** Lists the times that count as driving although the vehicle had stopped. */
export function listStopsInDriving(events: DutyEvent[]): TimeRange[] {
  return events.flatMap(({ stoppedAt, startAt }) => (stoppedAt ? [{ startAt: stoppedAt, endAt: startAt }] : []));
}
