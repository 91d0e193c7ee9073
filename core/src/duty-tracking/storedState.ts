import { DIAGNOSTIC } from '../eld-fields';
import { createDataGap, createEngineState, type EngineState } from './engineState';
import { createDutyProfile, createDutyState, listLoggedInIds, type DutyProfile, type DutyState } from './state';
import type { TrackedDriver } from './trackedDriver';

type Format1Profile = Pick<
  DutyProfile,
  'status' | 'drivingPeriodId' | 'lastLoggedMs' | 'stopTimerStartMs' | 'isLogoutPending'
> & {
  driver: Omit<TrackedDriver, 'forbiddenStatuses'> | null;
};

/** Format 1 knew one vehicle, and kept its outages and the missing data diagnostic on the ELD. */
interface Format1DutyState
  extends
    Pick<DutyState, 'equipment' | 'hasSelectedEquipment' | 'lastFix' | 'milesSinceFix' | 'activeFaults'>,
    Pick<EngineState, 'outages' | 'lastImportedMs'> {
  profiles: Format1Profile[];
  unidentifiedProfile: Format1Profile;
  engine: Partial<EngineState>;
}

export type StoredDutyState = DutyState | Format1DutyState;

function convertProfile({
  driver,
  status,
  drivingPeriodId,
  lastLoggedMs,
  stopTimerStartMs,
  isLogoutPending,
}: Format1Profile): DutyProfile {
  const profile = createDutyProfile(driver && { ...driver, forbiddenStatuses: [] });
  return {
    ...profile,
    status,
    statusSinceMs: lastLoggedMs,
    drivingPeriodId,
    lastLoggedMs,
    stopTimerStartMs,
    isLogoutPending,
  };
}

function convertEngine({ engine: storedEngine, outages, lastImportedMs }: Format1DutyState): EngineState {
  const engine = { ...createEngineState(), ...storedEngine, outages, lastImportedMs };
  if (engine.hasData) return { ...engine, gaps: [] };
  const gap = createDataGap({
    atMs: engine.lastSampleMs,
    odometer: engine.odometer ?? undefined,
    engineHours: engine.engineHours ?? undefined,
  });
  return { ...engine, gaps: [{ ...gap, wasEngineOn: engine.isOn, isOutage: engine.isOn }] };
}

export function readStoredDutyState(stored: StoredDutyState): DutyState {
  if ('otherEngines' in stored) return stored;
  const { equipment, hasSelectedEquipment, lastFix, milesSinceFix } = stored;
  const profiles = stored.profiles.map(convertProfile);
  if (profiles[0]) profiles[0].hasMissingData = stored.activeFaults.includes(DIAGNOSTIC.missingData);
  return {
    ...createDutyState(),
    profiles,
    unidentifiedProfile: convertProfile(stored.unidentifiedProfile),
    equipment,
    hasSelectedEquipment,
    loadDriverIds: listLoggedInIds({ profiles }),
    engine: convertEngine(stored),
    lastFix,
    milesSinceFix,
    activeFaults: stored.activeFaults.filter((code) => code !== DIAGNOSTIC.missingData),
  };
}
