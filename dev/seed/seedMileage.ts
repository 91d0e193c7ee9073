import {
  addDays,
  DAY_MS,
  formatTown,
  getDurationMs,
  getLogDate,
  getQuarter,
  getQuarterRange,
  MAX_TELEMETRY_BATCH_SIZE,
  MINUTE_MS,
  positionRoutes,
  receiptRoutes,
  splitIntoChunks,
  toTimestamp,
  type Position,
} from '@dutyline/core';
import { listPublishedRates } from '@dutyline/server/src/mileage/ifta/rates';
import { findJurisdiction } from '@dutyline/server/src/mileage/jurisdictions/jurisdictions';
import { pairDevice, type ApiCaller } from '../api/testAccounts';
import { buildUnitSerial } from '../simulators/EldSimulator';
import { getLanePosition } from '../simulators/lanes';
import { CRUISE_SPEED_MPH, getOdometerAt, type ScheduleEntry } from './schedule';
import type { SeededDriver } from './SeededDriver';
import { SEED_TIMEZONE } from './SeedLog';

const POSITION_INTERVAL_MS = 8 * MINUTE_MS;
/** A longer history would start before the trucks' odometers do. */
const MAX_DAY_COUNT = 330;
const MILES_PER_FILL = 800;
const MPG = 6.4;
const DOLLARS_PER_GALLON = 3.79;

function hasFinalRates(quarter: string): boolean {
  return listPublishedRates(quarter).some(({ isProvisional }) => !isProvisional);
}

/** Counts the days back to the start of the last quarter that has final rates. */
export function countMileageDays(nowMs: number): number {
  let quarter = getQuarter(getLogDate(nowMs, SEED_TIMEZONE));
  while (!hasFinalRates(quarter)) quarter = getQuarter(addDays(getQuarterRange(quarter).firstDate, -1));
  const startMs = Date.parse(getQuarterRange(quarter).firstDate);
  return Math.min(MAX_DAY_COUNT, Math.ceil((nowMs - startMs) / DAY_MS));
}

export function pairSeedUnit({ manager, vehicle }: SeededDriver): Promise<ApiCaller> {
  return pairDevice(manager, vehicle.id, { type: 'eld', serial: buildUnitSerial(vehicle.unitNumber) });
}

export async function seedMileage(seeded: SeededDriver): Promise<void> {
  const {
    driver,
    vehicle: { id: vehicleId },
    profile,
    schedule,
    nowMs,
  } = seeded;
  const buildPosition = (entry: ScheduleEntry, atMs: number, speedMph: number): Position & { odometer: number } => {
    const odometer = getOdometerAt(entry, atMs);
    return {
      vehicleId,
      at: toTimestamp(atMs),
      ...getLanePosition(profile.lane, odometer),
      speedMph,
      heading: null,
      odometer,
      isPersonal: entry.status === 'PC',
    };
  };

  const positions = schedule.flatMap((entry) => {
    const speedMph = entry.status === 'D' ? CRUISE_SPEED_MPH : 0;
    const positionCount = speedMph > 0 ? Math.ceil(getDurationMs(entry) / POSITION_INTERVAL_MS) : 1;
    const timesMs = Array.from({ length: positionCount }, (_, index) => entry.startMs + index * POSITION_INTERVAL_MS);
    if (entry.endMs === nowMs && entry.status !== 'OFF') timesMs.push(nowMs);
    return timesMs.map((atMs) => buildPosition(entry, atMs, speedMph));
  });
  await pairSeedUnit(seeded);
  for (const chunk of splitIntoChunks(positions, MAX_TELEMETRY_BATCH_SIZE))
    await driver.send(positionRoutes.upload, { body: { positions: chunk } });

  let lastFillOdometer = positions[0]?.odometer ?? 0;
  for (const position of positions.filter(({ speedMph }) => speedMph === 0)) {
    if (position.odometer - lastFillOdometer < MILES_PER_FILL) continue;
    const gallons = Number(((position.odometer - lastFillOdometer) / MPG).toFixed(2));
    lastFillOdometer = position.odometer;
    await driver.send(receiptRoutes.save, {
      body: {
        id: crypto.randomUUID(),
        vehicleId,
        gallons,
        updatedAt: position.at,
        amount: gallons * DOLLARS_PER_GALLON,
        date: getLogDate(Date.parse(position.at), SEED_TIMEZONE),
        jurisdiction: findJurisdiction(position) ?? '',
        seller: `Crossroads Fuel, ${formatTown(position)}`,
      },
    });
  }
}
