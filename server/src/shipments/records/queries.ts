import type { ShipmentSummary } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';

export function listShipments(
  database: Database,
  companyId: string,
  search: string,
  offset: number,
): Promise<Page<ShipmentSummary>> {
  const query = database
    .selectFrom('shipmentUses')
    .select(({ fn }) => [
      fn.min('number').as('number'),
      fn.min('startAt').as('startAt'),
      fn.max('endAt').as('endAt'),
      sql<string[]>`array_agg(DISTINCT driver_id)`.as('driverIds'),
    ])
    .where('companyId', '=', companyId)
    .where('normalizedNumber', '!=', '')
    .where(sql`strpos(normalized_number, normalize_shipment_number(${search}))`, '>', 0)
    .groupBy('normalizedNumber');
  return readPage(query.orderBy('endAt', 'desc').orderBy('normalizedNumber'), offset);
}
