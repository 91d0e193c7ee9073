import { sumBy } from '../collections';
import type { EngineSample, StoredEngineRecord } from '../protocols';
import { isSpecialStatus, type EventStatus } from '../schemas';
import { MAX_CLOCK_ERROR_MS } from '../time';
import { applyEngineSample } from './engineRules';
import type { DataGap, LoggedMove } from './engineState';
import { measureMiles, removeInvalidTotals } from './sampleValidation';
import { markPowerCycle } from './specialStatusRules';
import { createDutyProfile, getOperator, type DutyProfile } from './state';
import { enterStatus, resetStopTimer } from './statusRules';
import { groupDrives, listLegs, listPowerChanges, splitLegs, type Leg, type PowerChange } from './storedLegs';
import { INTERMEDIATE_INTERVAL_MS, STOP_DEADLINE_MS, STOP_THRESHOLD_MS } from './thresholds';
import { emitEvent, subtractReadings, type Transition } from './transition';

/** The import of the records of one gap. */
interface GapImport {
  transition: Transition;
  gap: DataGap;
  /** The time up to which the vehicle's motion is known. */
  endMs: number;
  powerChanges: PowerChange[];
}

function emitRecord(
  { transition, powerChanges }: GapImport,
  profile: DutyProfile,
  status: EventStatus,
  record: StoredEngineRecord,
  drivingPeriodId: string | null = null,
): void {
  const { engine } = transition.state;
  const { odometer = null, engineHours = null } = record;
  const powerUp = powerChanges.findLast((change) => change.isOn && change.record.atMs <= record.atMs)?.record;
  emitEvent(transition, profile, status, record.atMs, {
    drivingPeriodId,
    coordinates: record.coordinates,
    milesSinceFix: 0,
    hasPositioningMalfunction: false,
    odometer,
    engineHours,
    accumulatedMiles: subtractReadings(odometer, powerUp?.odometer ?? engine.powerUpOdometer),
    elapsedEngineHours: subtractReadings(engineHours, powerUp?.engineHours ?? engine.powerUpEngineHours),
  });
}

/** Records the last reading of each hour of `legs`. Returns the time of the last log. */
function emitIntermediates(
  gapImport: GapImport,
  profile: DutyProfile,
  legs: Leg[],
  drivingPeriodId: string | null,
  sinceMs: number,
): number {
  let lastLoggedMs = sinceMs;
  for (const { start, end } of legs) {
    if (end.atMs - lastLoggedMs <= INTERMEDIATE_INTERVAL_MS || start.atMs <= lastLoggedMs) continue;
    emitRecord(gapImport, profile, 'INTERMEDIATE', start, drivingPeriodId);
    lastLoggedMs = start.atMs;
  }
  return lastLoggedMs;
}

function emitUnidentifiedDrive(gapImport: GapImport, legs: Leg[]): void {
  const firstLeg = legs[0];
  const lastLeg = legs.at(-1);
  if (!firstLeg || !lastLeg) return;
  const profile = createDutyProfile(null);
  const drivingPeriodId = gapImport.transition.createId();
  markPowerCycle(gapImport.transition.state, firstLeg.start.atMs);
  emitRecord(gapImport, profile, 'D', firstLeg.start, drivingPeriodId);
  emitIntermediates(gapImport, profile, legs, drivingPeriodId, firstLeg.start.atMs);
  emitRecord(gapImport, profile, 'ON', lastLeg.end, drivingPeriodId);
}

/** Adds `legs` to the automatic driving that the gap interrupted, and ends or resumes it as live samples would have. */
function continueDrive(gapImport: GapImport, move: LoggedMove, legs: Leg[]): void {
  const { transition, gap, endMs } = gapImport;
  const isStillInStatus = move.endMs === null && gap.end === null;
  const profile = isStillInStatus ? getOperator(transition.state) : createDutyProfile(move.driver);
  const lastRecord = legs.at(-1)?.end ?? gap.start;
  profile.lastLoggedMs = emitIntermediates(gapImport, profile, legs, move.drivingPeriodId, move.lastLoggedMs);

  const deadlineMs = lastRecord.atMs + STOP_DEADLINE_MS;
  if (deadlineMs < (move.endMs ?? endMs)) {
    emitRecord(gapImport, profile, 'ON', { ...lastRecord, atMs: deadlineMs }, move.drivingPeriodId);
    enterStatus(profile, 'ON', deadlineMs);
  } else {
    if (legs.length > 0) emitRecord(gapImport, profile, 'ENGINE_DATA_GAP', lastRecord, move.drivingPeriodId);
    profile.drivingPeriodId = move.drivingPeriodId;
    resetStopTimer(profile, lastRecord.atMs);
  }
}

/** Returns the end of `move`. PC and YM also end at a shut-down. */
function getMoveEndMs({ endMs, powerChanges }: GapImport, move: LoggedMove): number {
  const moveEndMs = move.endMs ?? endMs;
  const shutDown = powerChanges.find(({ isOn, record }) => !isOn && record.atMs >= move.startMs);
  return shutDown && isSpecialStatus(move.status) ? Math.min(moveEndMs, shutDown.record.atMs) : moveEndMs;
}

/** Completes the driver's log with the legs that `move` covers. Returns the other legs. */
function assignLegs(gapImport: GapImport, move: LoggedMove, unassignedLegs: Leg[]): Leg[] {
  const moveEndMs = getMoveEndMs(gapImport, move);
  const legs = splitLegs(splitLegs(unassignedLegs, move.startMs), moveEndMs);
  let ownLegs = legs.filter(({ start, end }) => start.atMs >= move.startMs && end.atMs <= moveEndMs);

  if (move.drivingPeriodId !== null) {
    const [firstDrive = []] = groupDrives(ownLegs, STOP_DEADLINE_MS);
    const isContinuation = firstDrive.some(({ start }) => start.atMs - move.startMs < STOP_DEADLINE_MS);
    ownLegs = isContinuation ? firstDrive : [];
    continueDrive(gapImport, move, ownLegs);
  } else if (move.status === 'D') {
    for (const record of [ownLegs[0]?.start, ownLegs.at(-1)?.end]) {
      if (record) emitRecord(gapImport, createDutyProfile(move.driver), 'ENGINE_READING', record);
    }
  }
  return legs.filter((leg) => !ownLegs.includes(leg));
}

function endExpiredYardMove(gapImport: GapImport, powerUp: StoredEngineRecord): void {
  const operator = getOperator(gapImport.transition.state);
  const isCovered = gapImport.gap.moves.some(
    (move) => move.startMs <= powerUp.atMs && powerUp.atMs < getMoveEndMs(gapImport, move),
  );
  if (operator.status !== 'YM' || !operator.hasPassedPowerCycle || operator.statusSinceMs > powerUp.atMs || isCovered)
    return;
  emitRecord(gapImport, operator, 'ON', powerUp);
  enterStatus(operator, 'ON', powerUp.atMs);
}

function applyPowerChanges(gapImport: GapImport): void {
  const { transition, gap, powerChanges } = gapImport;
  const { engine } = transition.state;
  for (const { isOn, record } of powerChanges) {
    const move = gap.moves.find(({ startMs, endMs }) => startMs <= record.atMs && record.atMs <= (endMs ?? Infinity));
    // The status makes the location less precise during PC.
    const profile = { ...createDutyProfile(move?.driver ?? null), status: move?.status ?? null };
    emitRecord(gapImport, profile, isOn ? 'POWER_UP' : 'SHUT_DOWN', record);
    if (!isOn) markPowerCycle(transition.state, record.atMs);
    if (gap.end !== null) continue;
    if (isOn) endExpiredYardMove(gapImport, record);
    engine.isOn = isOn;
    if (isOn) {
      engine.powerUpOdometer = record.odometer ?? null;
      engine.powerUpEngineHours = record.engineHours ?? null;
    }
  }
}

function importGap(
  transition: Transition,
  gap: DataGap,
  records: StoredEngineRecord[],
  end: StoredEngineRecord | null,
): void {
  const legs = listLegs(gap.start, records, end);
  const endMs = legs.at(-1)?.end.atMs ?? gap.start.atMs;
  const gapImport = { transition, gap, endMs, powerChanges: listPowerChanges(legs, gap.wasEngineOn) };
  applyPowerChanges(gapImport);

  let motionLegs = legs.filter(({ hasMotion }) => hasMotion);
  gap.storedMiles += sumBy(motionLegs, (leg) => measureMiles(leg.start, leg.end) ?? 0);
  for (const move of gap.moves) motionLegs = assignLegs(gapImport, move, motionLegs);
  for (const drive of groupDrives(motionLegs, STOP_THRESHOLD_MS)) emitUnidentifiedDrive(gapImport, drive);
  gap.moves = [];
}

/**
 * Fills the data gaps from the unit's memory. Motion belongs to the driver whose log has D, PC or YM then, and is
 * otherwise unidentified. Records that an earlier download delivered, or that live samples cover, are skipped.
 */
export function importStoredRecords(
  transition: Transition,
  records: StoredEngineRecord[],
  sample: EngineSample | undefined,
): void {
  const { state, nowMs } = transition;
  const { engine } = state;
  const newRecords = records
    .filter(({ atMs }) => atMs > engine.lastImportedMs && atMs <= nowMs + MAX_CLOCK_ERROR_MS)
    .map((record) => ({ ...removeInvalidTotals(record), atMs: Math.min(record.atMs, nowMs) }))
    .sort((left, right) => left.atMs - right.atMs);
  const presentReading = sample ? { ...removeInvalidTotals(sample), atMs: nowMs } : null;

  for (const gap of engine.gaps) {
    const gapRecords = newRecords.filter(({ atMs }) => atMs >= gap.start.atMs && atMs <= (gap.end?.atMs ?? nowMs));
    if (gapRecords.length > 0) importGap(transition, gap, gapRecords, gap.end ?? presentReading);
  }
  engine.lastImportedMs = newRecords.at(-1)?.atMs ?? engine.lastImportedMs;
  engine.isDownloading = false;

  if (sample) applyEngineSample(transition, sample);
  // A resumed period continues only with live data.
  if (!engine.hasData) getOperator(state).drivingPeriodId = null;
}
