import { getDateRangeInterval, toTimeRange, type Company, type DateRange, type TimeRange } from '@dutyline/core';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { CompanyTable } from '../../infrastructure/database/tables/accounts';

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

/** Converts an inclusive range of dates in the company's time zone to instants. */
export async function getCompanyTimeRange(
  database: Database,
  companyId: string,
  { firstDate, lastDate }: DateRange,
): Promise<TimeRange> {
  const { timezone } = await getCompany(database, companyId);
  return toTimeRange(getDateRangeInterval(firstDate, lastDate, timezone));
}
