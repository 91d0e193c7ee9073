import { PAGE_SIZE, REPAIR_PERIOD_MS, toTimestamp, type Malfunction, type TimeRange } from '@dutyline/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { Tables } from '../../infrastructure/database/tables';

/** A malfunction belongs to its phone, so it can be cleared under another driver or in another vehicle. */
const CLEARED_AT = sql<string | null>`(
  SELECT min(clearing.start_at) FROM duty_events AS clearing
  WHERE clearing.company_id = duty_events.company_id AND clearing.status = 'MALFUNCTION_CLEARED'
    AND clearing.start_at >= duty_events.start_at AND clearing.seq > duty_events.seq
    AND clearing.recorded ->> 'installationId' = duty_events.recorded ->> 'installationId'
    AND clearing.recorded ->> 'faultCode' = duty_events.recorded ->> 'faultCode')`;

function selectMalfunctions(
  database: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'dutyEvents', Malfunction> {
  return database
    .selectFrom('dutyEvents')
    .select([
      'id',
      'driverId',
      'vehicleId',
      'startAt',
      sql<string>`recorded ->> 'faultCode'`.as('faultCode'),
      CLEARED_AT.as('clearedAt'),
    ])
    .where('companyId', '=', companyId)
    .where('status', '=', 'MALFUNCTION')
    .orderBy('startAt', 'desc')
    .orderBy('id');
}

export function listMalfunctions(database: Database, companyId: string, offset: number): Promise<Page<Malfunction>> {
  return readPage(selectMalfunctions(database, companyId), offset);
}

/** Lists a page of the uncleared malfunctions whose repair period has not ended. */
export function listActiveMalfunctions(database: Database, companyId: string, nowMs: number): Promise<Malfunction[]> {
  return selectMalfunctions(database, companyId)
    .where('startAt', '>', toTimestamp(nowMs - REPAIR_PERIOD_MS))
    .where(CLEARED_AT, 'is', null)
    .limit(PAGE_SIZE)
    .execute();
}

export function listUnclearedMalfunctions(
  database: Database,
  { companyId, driverId, vehicleId }: { companyId: string; driverId: string | null; vehicleId?: string },
): Promise<Malfunction[]> {
  return selectMalfunctions(database, companyId)
    .where('driverId', 'is not distinct from', driverId)
    .where((where) => where.and({ vehicleId }))
    .where(CLEARED_AT, 'is', null)
    .execute();
}

export function listMalfunctionsDuring(
  database: Database,
  companyId: string,
  { startAt, endAt }: TimeRange,
): Promise<Malfunction[]> {
  return selectMalfunctions(database, companyId)
    .where('startAt', '<', endAt)
    .where(sql`coalesce(${CLEARED_AT}, 'infinity')`, '>=', startAt)
    .execute();
}
