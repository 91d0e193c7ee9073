import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getAvailableMs } from '../../core/src/hos/clocks';
import { buildHosLog, extendLog } from '../../core/src/hos/hosLog';
import { planTrip } from '../../core/src/hos/planTrip';
import { RULE_SETS } from '../../core/src/hos/ruleSets';
import { getHosState } from '../../core/src/hos/usage';
import { CYCLE_RULES } from '../../core/src/schemas';
import { buildLog } from '../../core/src/testing/logBuilders';
import { HOUR_MS, listDates } from '../../core/src/time';

const REST_LENGTHS_MS = [0, 0.5, ...Array.from({ length: 34 }, (_, index) => index + 1)].map(
  (hours) => hours * HOUR_MS,
);

/** Tries every sequence of up to `restCount` rests and whole hours of driving. Rests are SB, which every rule accepts. */
function canArriveBefore(log, drivingMs, deadlineMs, restCount = 3) {
  if (drivingMs === 0 || restCount === 0) return drivingMs === 0;
  for (const restMs of REST_LENGTHS_MS) {
    if (log.endMs + restMs + drivingMs >= deadlineMs) break;
    let continuedLog = extendLog(log, 'SB', restMs);
    for (let leftMs = drivingMs; leftMs > 0 && getAvailableMs(getHosState(continuedLog).remainingMs) >= HOUR_MS;) {
      continuedLog = extendLog(continuedLog, 'D', HOUR_MS);
      leftMs -= HOUR_MS;
      if (canArriveBefore(continuedLog, leftMs, deadlineMs, restCount - 1)) return true;
    }
  }
  return false;
}

const segmentArbitrary = fc.tuple(
  fc.constantFrom('D', 'D', 'ON', 'OFF', 'SB'),
  fc.constantFrom(60, 120, 180, 300, 420, 480, 540),
);

it.each(CYCLE_RULES)('finds the earliest legal arrival under %s', (cycleRule) => {
  const { limitMs, dayCount } = RULE_SETS[cycleRule];
  const tripArbitrary = fc.record({
    segments: fc.array(segmentArbitrary, { minLength: 1, maxLength: 6 }),
    hours: fc.integer({ min: 1, max: 12 }),
    priorHoursPerDay: fc.constantFrom(0, 0, Math.floor(limitMs.cycle / HOUR_MS / dayCount)),
  });
  const findsEarliestArrival = ({ segments, hours, priorHoursPerDay }) => {
    const priorDuty = listDates('2026-12-28', '2027-01-03').map((date) => ({
      date,
      onDutyMs: priorHoursPerDay * HOUR_MS,
    }));
    const input = { ...buildLog(segments), cycleRule, priorDuty };

    const [{ arrivalMs }] = planTrip(input, { drivingMs: hours * HOUR_MS, stopsMs: 0 });

    expect(canArriveBefore(buildHosLog(input), hours * HOUR_MS, arrivalMs)).toBe(false);
  };

  fc.assert(fc.property(tripArbitrary, findsEarliestArrival), {
    seed: CYCLE_RULES.indexOf(cycleRule),
    numRuns: 12,
    endOnFailure: true,
  });
});
