import type { Company, CycleRule, PreviousCycleRule, Timezone } from '@dutyline/core';
import type { ColumnType, Generated, Insertable, Updateable } from 'kysely';
import type { Database } from '../database/connection';

export interface CompanyTable {
  id: Generated<string>;
  name: string;
  dotNumber: string;
  timezone: Timezone;
  cycleRule: CycleRule;
  previousCycleRules: ColumnType<PreviousCycleRule[], never, string>;
  isTimezoneLocked: Generated<boolean>;
  allowsPersonalConveyance: Generated<boolean>;
  allowsYardMoves: Generated<boolean>;
  createdAt: string;
}

export function insertCompany(database: Database, company: Insertable<CompanyTable>): Promise<Company> {
  return database.insertInto('companies').values(company).returningAll().executeTakeFirstOrThrow();
}

export function getCompany(database: Database, companyId: string): Promise<Company> {
  return database.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
}

/** Reads the company and locks its row until `transaction` ends. Inserts that reference the row are not blocked. */
export function lockCompany(transaction: Database, companyId: string): Promise<Company> {
  return transaction
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function updateCompany(
  database: Database,
  companyId: string,
  changes: Updateable<CompanyTable>,
): Promise<Company> {
  return database
    .updateTable('companies')
    .set(changes)
    .where('id', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
