import { MOTION_THRESHOLD_MPH, type TimeRange } from '@dutyline/core';
import type { Selectable } from 'kysely';
import { isPrivateAt, listPrivatePeriods } from '../../equipment/assignments/privatePeriods';
import type { Database } from '../../infrastructure/database/connection';
import { isWithin } from '../../infrastructure/database/expressions';
import type { PositionTable } from '../../infrastructure/database/tables/mileage';
import { isStillPersonal } from '../tracks/advanceTrack';

export type ReadPosition = Selectable<PositionTable>;

/** Returns true when the vehicle had not moved, by `at`, since a position that a phone flagged as personal. */
async function wasLeftPersonal(database: Database, vehicleId: string, at: string): Promise<boolean> {
  const position = await database
    .selectFrom('positions')
    .select('isPersonal')
    .where('vehicleId', '=', vehicleId)
    .where('at', '<', at)
    .where('isImplausible', '=', false)
    .where((where) => where('isPersonal', '=', true).or('speedMph', '>=', MOTION_THRESHOLD_MPH))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return position?.isPersonal ?? false;
}

/** Reads a vehicle's positions in order. `isPersonal` is set from personal conveyance until the next move outside it. */
export async function readPositions(database: Database, vehicleId: string, range: TimeRange): Promise<ReadPosition[]> {
  const positions = await database
    .selectFrom('positions')
    .selectAll()
    .where('vehicleId', '=', vehicleId)
    .where(isWithin('at', range))
    .orderBy('at')
    .execute();
  if (positions.length === 0) return positions;

  const periods = await listPrivatePeriods(database, [{ vehicleId, ...range }]);
  let followsPersonal = await wasLeftPersonal(database, vehicleId, range.startAt);
  for (const position of positions) {
    const isFlagged = isStillPersonal(position, followsPersonal);
    if (!position.isImplausible) followsPersonal = isFlagged;
    position.isPersonal = isFlagged || followsPersonal || isPrivateAt(periods, position.at);
  }
  return positions;
}
