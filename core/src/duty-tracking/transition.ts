import { formatRecordName } from '../accounts';
import type { EventDraft } from '../duty-log';
import type { Coordinates } from '../geo';
import type { EventStatus } from '../schemas';
import { toTimestamp } from '../time';
import { isMalfunction, type DutyProfile, type DutyState, type PendingEvent } from './state';
import { MAX_MILES_SINCE_FIX } from './thresholds';

// 49 CFR 395 Appendix A 7.9
const MAX_RECORDED_MILES_SINCE_FIX = 6;
// 7.43
const MAX_VALUE_SINCE_POWER_UP = 9999;

/** One run of the reducer. The rules change `state`, which is a private copy, and append to `events`. */
export interface Transition {
  state: DutyState;
  events: PendingEvent[];
  nowMs: number;
  createId: () => string;
}

export function getValidFix({ lastFix, milesSinceFix }: DutyState): Coordinates | undefined {
  return lastFix && milesSinceFix <= MAX_MILES_SINCE_FIX ? lastFix : undefined;
}

export function subtractReadings(total: number | null, totalAtPowerUp: number | null): number | null {
  return total === null || totalAtPowerUp === null
    ? null
    : Math.min(MAX_VALUE_SINCE_POWER_UP, Math.max(0, total - totalAtPowerUp));
}

/** Appends an event for `profile` with the present location, engine values and indicators. */
export function emitEvent(
  { state, events, nowMs, createId }: Transition,
  profile: DutyProfile,
  status: EventStatus,
  atMs: number,
  fields: Partial<EventDraft> = {},
): void {
  const {
    engine,
    activeFaults,
    equipment: { vehicle, ...load },
  } = state;
  const coDriver = profile.driver && state.profiles.find((other) => other !== profile)?.driver;
  const engineValues = {
    odometer: engine.odometer,
    engineHours: engine.engineHours,
    accumulatedMiles: subtractReadings(engine.odometer, engine.powerUpOdometer),
    elapsedEngineHours: subtractReadings(engine.engineHours, engine.powerUpEngineHours),
  };
  events.push({
    driver: profile.driver,
    vehicle,
    previousStatus: profile.status ?? undefined,
    draft: {
      id: createId(),
      status,
      origin: 'auto',
      startAt: toTimestamp(atMs),
      recordedAt: toTimestamp(nowMs),
      coDriverId: coDriver?.id ?? null,
      coDriverName: coDriver ? formatRecordName(coDriver) : '',
      drivingPeriodId: profile.drivingPeriodId,
      coordinates: getValidFix(state),
      milesSinceFix: Math.min(MAX_RECORDED_MILES_SINCE_FIX, Math.floor(state.milesSinceFix)),
      hasPositioningMalfunction: activeFaults.includes('L'),
      isVinFromEngine: engine.vin === vehicle?.vin,
      hasMalfunction: activeFaults.some(isMalfunction),
      hasDiagnostic: activeFaults.some((code) => !isMalfunction(code)),
      // Without engine data the last values can be old, so a driver's entry leaves them blank.
      ...((engine.hasData || fields.origin !== 'driver') && engineValues),
      ...load,
      ...fields,
    },
  });
}
