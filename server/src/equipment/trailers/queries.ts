import { roundEventCoordinates, trailerSchema, type Trailer, type TrailerLocation } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { isAmong } from '../../infrastructure/database/expressions';
import { readDisclosedPositions } from '../assignments/privatePeriods';
import type { AssetRow } from '../vehicles/queries';

/** Lists the fleet's trailers, or those of `trailerIds`. It includes archived ones. */
export function listTrailers(database: Database, companyId: string, trailerIds?: string[]): Promise<Trailer[]> {
  return database
    .selectFrom('vehicles')
    .select(trailerSchema.keyof().options)
    .where((where) => where.and({ companyId, kind: 'trailer', isInFleet: true }))
    .where(isAmong('id', trailerIds))
    .orderBy('unitNumber')
    .execute();
}

/** Also finds a trailer that is not in the fleet. */
export function findTrailerByNumber(
  database: Database,
  companyId: string,
  unitNumber: string,
): Promise<AssetRow | undefined> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where((where) => where.and({ companyId, kind: 'trailer' }))
    .where(sql<boolean>`lower(unit_number) = lower(${unitNumber}) AND NOT deleted`)
    .executeTakeFirst();
}

/** Joins `trailer_uses` to the trailers among `vehicles`. */
export const IS_USE_OF_TRAILER = sql<boolean>`trailer_uses.company_id = vehicles.company_id AND vehicles.kind = 'trailer'
  AND trailer_number = unit_number AND lower(trailer_number) = lower(unit_number)`;

export function selectHookedTrailerIds(driverId: string): RawBuilder<string> {
  return sql`(
    SELECT id FROM trailer_uses JOIN vehicles ON ${IS_USE_OF_TRAILER} AND NOT deleted
    WHERE driver_id = ${driverId} AND dropped_at IS NULL)`;
}

/** A drop that has no location of its own takes that of the driver's last event in the hour before it. */
export async function listTrailerLocations(database: Database, companyId: string): Promise<TrailerLocation[]> {
  const { rows } = await sql<Omit<TrailerLocation, 'position'>>`
    SELECT vehicles.id, trailer_uses.driver_id, dropped_at, (
      SELECT recorded ->> 'locationText' FROM duty_events
      WHERE driver_id = trailer_uses.driver_id AND start_at BETWEEN dropped_at - interval '1 hour' AND dropped_at
        AND recorded ->> 'locationText' != ''
      ORDER BY start_at DESC, seq DESC LIMIT 1
    ) AS drop_location
    FROM vehicles
    LEFT JOIN trailer_uses ON ${IS_USE_OF_TRAILER}
    WHERE vehicles.company_id = ${companyId} AND kind = 'trailer' AND is_in_fleet`.execute(database);
  const positionByTrailerId = await readDisclosedPositions(database, companyId, 'trailer');
  return rows.map((row) => {
    const position = positionByTrailerId.get(row.id);
    return {
      ...row,
      position: position ? { at: position.at, ...roundEventCoordinates(position, position.isPersonal) } : null,
    };
  });
}
