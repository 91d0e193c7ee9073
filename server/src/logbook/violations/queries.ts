import type { Violation } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import type { ViolationTable } from '../../infrastructure/database/tables/logbook';

export function listCompanyViolations(
  database: Database,
  companyId: string,
  state: Violation['state'],
  offset: number,
): Promise<Page<Violation>> {
  return readPage(
    database
      .selectFrom('violations')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('state', '=', state)
      .orderBy('startedAt', 'desc')
      .orderBy('id'),
    offset,
  );
}

export function listDriverViolations(database: Database, driverId: string, sinceAt: string): Promise<Violation[]> {
  return database
    .selectFrom('violations')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('startedAt', '>=', sinceAt)
    .orderBy('startedAt')
    .execute();
}

export async function saveViolation(database: Database, violation: ViolationTable): Promise<void> {
  const { state, revision } = violation;
  await database
    .insertInto('violations')
    .values(violation)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ state, revision }))
    .execute();
}
