import {
  DAY_MS,
  DRIVING_ROLES,
  formatTown,
  getFullName,
  parseTimeRange,
  toTimeRange,
  type Coordinates,
  type TimeRange,
  type Vehicle,
} from '@dutyline/core';
import { listUsers } from '../../accounts/users/queries';
import { getDisclosedCoordinates } from '../../equipment/assignments/privatePeriods';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import type { Database } from '../../infrastructure/database/connection';
import { findJurisdiction } from '../jurisdictions/jurisdictions';
import { readPositions } from './readPositions';
import { readTripsByVehicle } from './tripQueries';

/** Few enough positions to hold in memory, even from a tracker that reports every second. */
const CHUNK_MS = 4 * DAY_MS;

/** The fields of IFTA's Procedures Manual, P540.200. Personal positions are rounded unless `isFullPrecision` is set. */
export async function* listPositionRows(
  database: Database,
  { id, unitNumber, vin }: Vehicle,
  range: TimeRange,
  isFullPrecision: boolean,
): AsyncIterable<CsvRow> {
  yield [
    'Unit',
    'VIN',
    'Time (UTC)',
    'Latitude',
    'Longitude',
    'Odometer',
    'Speed (mph)',
    'Jurisdiction',
    'Excluded as implausible',
    'Rounded for personal conveyance',
  ];
  const { startMs, endMs } = parseTimeRange(range);
  for (let chunkStartMs = startMs; chunkStartMs < endMs; chunkStartMs += CHUNK_MS) {
    const chunkRange = toTimeRange({ startMs: chunkStartMs, endMs: Math.min(endMs, chunkStartMs + CHUNK_MS) });
    for (const position of await readPositions(database, id, chunkRange)) {
      const { at, odometer, speedMph, isImplausible } = position;
      const isRounded = position.isPersonal && !isFullPrecision;
      const { lat, lon } = isRounded ? getDisclosedCoordinates(position) : position;
      yield [
        unitNumber,
        vin,
        at,
        formatCsvNumber(lat, 6),
        formatCsvNumber(lon, 6),
        formatCsvNumber(odometer, 1),
        Math.round(speedMph),
        findJurisdiction(position),
        isImplausible ? 'Yes' : 'No',
        isRounded ? 'Yes' : 'No',
      ];
    }
  }
}

/** Returns `formatTown` with a cache, because a trip starts where the previous one ended. */
function createTownFormatter(): (point: Coordinates) => string {
  const townByKey = new Map<string, string>();
  return (point) => {
    const key = `${point.lat.toFixed(2)} ${point.lon.toFixed(2)}`;
    const town = townByKey.get(key) ?? formatTown(point);
    townByKey.set(key, town);
    return town;
  };
}

export async function* listTripRows(database: Database, companyId: string, range: TimeRange): AsyncIterable<CsvRow> {
  yield [
    'Unit',
    'VIN',
    'Driver',
    'Start (UTC)',
    'End (UTC)',
    'Origin',
    'Destination',
    'Trip miles',
    'Jurisdiction',
    'Jurisdiction miles',
    'Trip miles estimated from GPS',
  ];
  const nameById = new Map(
    (await listUsers(database, companyId, DRIVING_ROLES)).map((driver) => [driver.id, getFullName(driver)]),
  );
  for await (const { vehicle, rows } of readTripsByVehicle(database, companyId, range)) {
    const formatStop = createTownFormatter();
    for (const { trip, driverId } of rows) {
      const tripFields = [
        vehicle.unitNumber,
        vehicle.vin,
        nameById.get(driverId ?? ''),
        trip.startAt,
        trip.endAt,
        formatStop(trip.origin),
        formatStop(trip.destination),
        formatCsvNumber(trip.miles, 1),
      ];
      for (const { code, miles } of trip.byJurisdiction)
        yield [...tripFields, code ?? 'No GPS', formatCsvNumber(miles, 1), Math.round(trip.estimatedMiles ?? 0)];
    }
  }
}
