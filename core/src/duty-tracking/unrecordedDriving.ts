import { DIAGNOSTIC, MALFUNCTION } from '../eld-fields';
import { getDistanceMiles, MAX_TRUCK_SPEED_MPH, ODOMETER_TOLERANCE_MILES } from '../geo';
import type { StoredEngineRecord } from '../protocols';
import { getDurationMs, HOUR_MS, MINUTE_MS, SECOND_MS, type Interval } from '../time';
import { markUnseenPowerCycle, stopExpectingData } from './dataGaps';
import type { DataGap } from './engineState';
import { addOutage, clearFault, raiseFault } from './faults';
import { addEstimatedMiles, measureMiles } from './sampleValidation';
import { getOperator } from './state';
import { ASSUMED_SPEED_MPH, MAX_MILES_SINCE_FIX } from './thresholds';
import { emitEvent, getValidFix, type Transition } from './transition';

/** The time for the server to say whether another phone has recorded those miles. */
const REVIEW_DELAY_MS = 15 * SECOND_MS;
const FIX_TIMEOUT_MS = 5 * MINUTE_MS;

/** Takes over what another phone has recorded while this one had no data. */
export function applySharedReading(transition: Transition, vehicleId: string, reading: StoredEngineRecord): void {
  const { engine, equipment } = transition.state;
  if (vehicleId !== equipment.vehicle?.id || reading.atMs === engine.sharedReading?.atMs) return;
  engine.sharedReading = reading;
  if (engine.hasData || reading.atMs <= engine.lastSampleMs) return;

  stopExpectingData(transition);
  engine.odometer = reading.odometer ?? engine.odometer;
  engine.engineHours = reading.engineHours ?? engine.engineHours;
}

/** For a vehicle without an odometer: the least distance that it covered in the gap, or null while there is no fix. */
function estimateMilesByPosition(
  { state, nowMs }: Transition,
  start: StoredEngineRecord,
  endMs: number,
): number | null {
  if (!start.coordinates) return 0;
  const fix = getValidFix(state, nowMs);
  if (!fix) return nowMs - endMs < FIX_TIMEOUT_MS ? null : 0;
  const maxMilesSinceEnd = (MAX_TRUCK_SPEED_MPH * (nowMs - endMs)) / HOUR_MS;
  const miles = getDistanceMiles(start.coordinates, fix) - maxMilesSinceEnd;
  // The first position can be this far behind the vehicle.
  return miles > MAX_MILES_SINCE_FIX ? miles : 0;
}

/** 49 CFR 395 Appendix A 4.6.1.1: unrecorded driving is a diagnostic, and 30 minutes in 24 hours a malfunction. */
function reportUnrecordedDriving(transition: Transition, gap: Interval, miles: number): void {
  const missedMs = Math.min(getDurationMs(gap), Math.round((miles / ASSUMED_SPEED_MPH) * HOUR_MS));
  const limitReachedMs = addOutage(transition.state.engine, MALFUNCTION.power, {
    startMs: gap.endMs - missedMs,
    endMs: gap.endMs,
  });
  // Each gap gets an event of its own, also while the diagnostic is still active from an earlier one.
  clearFault(transition, DIAGNOSTIC.power);
  raiseFault(transition, DIAGNOSTIC.power);
  if (limitReachedMs !== null) raiseFault(transition, MALFUNCTION.power);
}

function advanceDerivedOdometer(transition: Transition, miles: number): void {
  const operator = getOperator(transition.state);
  addEstimatedMiles(transition.state.engine, miles);
  // The miles of the present drive count from this reading, not across the jump.
  if (operator.status === 'D') emitEvent(transition, operator, 'ENGINE_READING', transition.nowMs);
}

function reviewGap(transition: Transition, gap: DataGap, end: StoredEngineRecord): void {
  const { engine } = transition.state;
  const { sharedReading } = engine;
  const start = sharedReading && sharedReading.atMs > gap.start.atMs ? sharedReading : gap.start;

  const measuredMiles = measureMiles(start, end);
  const miles = measuredMiles ?? estimateMilesByPosition(transition, start, end.atMs);
  if (miles === null) return;
  gap.isReviewed = true;
  if (end.odometer === undefined && !gap.wasOdometerEntered && miles > 0) advanceDerivedOdometer(transition, miles);

  // Without engine hours, only the distance shows that an engine which was off has run since.
  if (!gap.wasEngineOn && end.engineHours === undefined && miles > 0)
    markUnseenPowerCycle(transition.state, gap, end.atMs);

  const isReportedAsLinkLoss = gap.isOutage && !gap.wasAppStopped;
  const unrecordedMiles = miles - gap.storedMiles;
  if (!isReportedAsLinkLoss && unrecordedMiles > ODOMETER_TOLERANCE_MILES)
    reportUnrecordedDriving(transition, { startMs: start.atMs, endMs: end.atMs }, unrecordedMiles);
}

/** Reports the miles of an ended gap that neither the unit nor another phone has recorded. */
export function reviewEndedGaps(transition: Transition): void {
  const { engine } = transition.state;
  if (engine.isDownloading) return;
  for (const gap of engine.gaps) {
    if (gap.end && !gap.isReviewed && transition.nowMs >= gap.end.atMs + REVIEW_DELAY_MS)
      reviewGap(transition, gap, gap.end);
  }
}
