import { formatRecordName } from '../accounts';
import type { EventDraft } from '../duty-log';
import { isMalfunction, MALFUNCTION } from '../eld-fields';
import type { Coordinates } from '../geo';
import type { EventStatus } from '../schemas';
import { toTimestamp } from '../time';
import type { EngineState } from './engineState';
import type { DutyProfile, DutyState, PendingEvent } from './state';
import { MAX_FIX_AGE_MS, MAX_MILES_SINCE_FIX, STOP_DEADLINE_MS } from './thresholds';

// 49 CFR 395 Appendix A 7.9: the distance since the last valid fix is recorded as 0 to 6 miles.
const MAX_RECORDED_MILES_SINCE_FIX = 6;
// 7.43: the miles since a power-up have at most 4 digits.
const MAX_VALUE_SINCE_POWER_UP = 9999;

/** One run of the reducer. The rules change `state`, which is a private copy, and append to `events`. */
export interface Transition {
  state: DutyState;
  events: PendingEvent[];
  nowMs: number;
  createId: () => string;
}

/** Returns true when the last sample still describes the vehicle at `atMs`. */
function isEngineStateKnown(engine: EngineState, atMs: number): boolean {
  const wasJustShutDown = !engine.isOn && atMs - engine.lastSampleMs <= STOP_DEADLINE_MS;
  return engine.hasData || wasJustShutDown;
}

export function getValidFix(
  { engine, lastFix, lastFixMs, milesSinceFix }: DutyState,
  atMs: number,
): Coordinates | undefined {
  if (!lastFix || milesSinceFix > MAX_MILES_SINCE_FIX) return undefined;
  return isEngineStateKnown(engine, atMs) || Math.abs(atMs - lastFixMs) <= MAX_FIX_AGE_MS ? lastFix : undefined;
}

export function subtractReadings(total: number | null, totalAtPowerUp: number | null): number | null {
  if (total === null || totalAtPowerUp === null) return null;
  return Math.min(MAX_VALUE_SINCE_POWER_UP, Math.max(0, total - totalAtPowerUp));
}

function getEngineValues(engine: EngineState, atMs: number): Partial<EventDraft> {
  if (!isEngineStateKnown(engine, atMs)) return {};
  return {
    odometer: engine.odometer,
    engineHours: engine.engineHours,
    accumulatedMiles: subtractReadings(engine.odometer, engine.powerUpOdometer),
    elapsedEngineHours: subtractReadings(engine.engineHours, engine.powerUpEngineHours),
  };
}

/** Appends an event for `profile` with the present location, engine values and indicators. */
export function emitEvent(
  { state, events, nowMs, createId }: Transition,
  profile: DutyProfile,
  status: EventStatus,
  atMs: number,
  fields: Partial<EventDraft> = {},
): void {
  const { engine, activeFaults } = state;
  const { vehicle, trailerNumbers, shippingDocument } = state.equipment;
  const isLoggedIn = state.profiles.includes(profile);
  const coDriver = isLoggedIn ? state.profiles.find((other) => other !== profile)?.driver : undefined;
  events.push({
    driver: profile.driver,
    // 4.3.1.7: the databus VIN applies when there is one.
    vehicle: vehicle && { ...vehicle, vin: engine.vin ?? vehicle.vin },
    previousStatus: profile.status ?? undefined,
    draft: {
      id: createId(),
      status,
      origin: 'auto',
      startAt: toTimestamp(atMs),
      recordedAt: toTimestamp(nowMs),
      coDriverId: coDriver?.id ?? null,
      coDriverName: coDriver ? formatRecordName(coDriver) : '',
      // An event during a stop must not extend the period past a status that the driver chooses on another phone.
      drivingPeriodId: engine.isMoving ? profile.drivingPeriodId : null,
      coordinates: getValidFix(state, atMs),
      milesSinceFix: Math.min(MAX_RECORDED_MILES_SINCE_FIX, Math.floor(state.milesSinceFix)),
      hasPositioningMalfunction: activeFaults.includes(MALFUNCTION.positioning),
      isVinFromEngine: engine.vin !== null,
      hasMalfunction: activeFaults.some(isMalfunction),
      hasDiagnostic: profile.hasMissingData || !activeFaults.every(isMalfunction),
      trailerNumbers,
      shippingDocument: isLoggedIn ? shippingDocument : '',
      ...getEngineValues(engine, atMs),
      ...fields,
    },
  });
}
