import { DAY_MS, toTimestamp, type Malfunction } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';

/** 49 CFR 395.34(d) allows 8 days for the repair. The limit also ends the alert of a phone that is no longer used. */
const REPAIR_PERIOD_MS = 8 * DAY_MS;

/** A malfunction belongs to its phone, so it can be cleared under another driver or in another vehicle. */
const CLEARED_AT = sql<string | null>`(
  SELECT min(clearing.start_at) FROM duty_events AS clearing
  WHERE clearing.company_id = duty_events.company_id AND clearing.status = 'MALFUNCTION_CLEARED'
    AND clearing.start_at >= duty_events.start_at AND clearing.seq > duty_events.seq
    AND clearing.recorded ->> 'installationId' = duty_events.recorded ->> 'installationId'
    AND clearing.recorded ->> 'faultCode' = duty_events.recorded ->> 'faultCode')`;

function readMalfunctionPage(
  database: Database,
  companyId: string,
  condition: RawBuilder<boolean>,
  offset: number,
): Promise<Page<Malfunction>> {
  return readPage(
    database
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
      .where(condition)
      .orderBy('startAt', 'desc')
      .orderBy('id'),
    offset,
  );
}

export function listMalfunctions(database: Database, companyId: string, offset: number): Promise<Page<Malfunction>> {
  return readMalfunctionPage(database, companyId, sql`true`, offset);
}

export async function listActiveMalfunctions(
  database: Database,
  companyId: string,
  nowMs: number,
): Promise<Malfunction[]> {
  const isActive = sql<boolean>`start_at > ${toTimestamp(nowMs - REPAIR_PERIOD_MS)} AND ${CLEARED_AT} IS NULL`;
  return (await readMalfunctionPage(database, companyId, isActive, 0)).items;
}
