import { getDurationMs, type Interval } from '../time';
import { isReset, isSplitPair, listSplitPeriods, truncateRest, type Rest, type SplitPeriod } from './rests';
import { findIntervalIndex, getTotalsAt, type Segments } from './segments';
import type { ShiftUsage } from './types';

/** Returns the end of the last reset before `atMs`, and the periods since then that can still affect the clocks. */
function findShiftRests(rests: Rest[], atMs: number): { resetEndMs: number; periods: SplitPeriod[] } {
  const periods: SplitPeriod[] = [];
  let longSleeperCount = 0;
  for (let index = findIntervalIndex(rests, atMs); index >= 0; index -= 1) {
    const completeRest = rests[index];
    const rest = completeRest && truncateRest(completeRest, atMs);
    if (!rest) continue;
    // Two long periods always pair with each other, so no earlier period can leave more time.
    if (longSleeperCount < 2) periods.push(...listSplitPeriods(rest));
    if (rest.longSleeper) longSleeperCount += 1;
    if (isReset(rest)) return { resetEndMs: rest.endMs, periods };
  }
  return { resetEndMs: atMs, periods };
}

/** Returns true when the next long sleeper period of the shift, in the whole log, pairs with the short `period`. */
function isPairedLater(period: SplitPeriod, rests: Rest[]): boolean {
  for (let index = findIntervalIndex(rests, period.startMs) + 1; index < rests.length; index += 1) {
    const rest = rests[index];
    if (rest && (rest.longSleeper || isReset(rest))) {
      return listSplitPeriods(rest).some((second) => isSplitPair(period, second));
    }
  }
  return false;
}

/** Returns the use of the drive and window clocks at `atMs` under the split sleeper pairing that leaves the most time. */
export function getShiftUsage(segments: Segments, rests: Rest[], atMs: number): ShiftUsage {
  const { resetEndMs, periods } = findShiftRests(rests, atMs);
  const totalDrivingMs = getTotalsAt(segments, atMs).drivingMs;

  const measureFrom = (calculationPointMs: number, excludedRest: Interval | null): ShiftUsage => ({
    calculationPointMs,
    resetEndMs,
    drivingMs: totalDrivingMs - getTotalsAt(segments, calculationPointMs).drivingMs,
    windowMs: atMs - calculationPointMs - (excludedRest ? getDurationMs(excludedRest) : 0),
    excludedRest,
  });

  const candidates = [measureFrom(resetEndMs, null)];
  const longPeriods = periods.filter((period) => period.isLong);
  for (const period of periods) {
    if (period.startMs < resetEndMs) continue;
    // As the first of a pair. A long period counts at once, because the next reset pairs with it at the latest.
    if (period.isLong || isPairedLater(period, rests)) candidates.push(measureFrom(resetEndMs, period));
    // As the second of a pair: 49 CFR 395.1(g)(1)(iii).
    for (const first of period.isLong ? periods : longPeriods) {
      if (isSplitPair(first, period)) candidates.push(measureFrom(first.endMs, period));
    }
  }
  return candidates.reduce((best, candidate) =>
    (candidate.drivingMs - best.drivingMs || candidate.windowMs - best.windowMs) < 0 ? candidate : best,
  );
}
