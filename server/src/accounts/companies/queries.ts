import {
  getDateRangeInterval,
  RefusalError,
  toTimeRange,
  type Company,
  type DateRange,
  type Terminal,
  type TimeRange,
} from '@dutyline/core';
import { sql, type Insertable, type UpdateObject } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Tables } from '../../infrastructure/database/tables';
import type { CompanyTable } from '../../infrastructure/database/tables/accounts';

const TERMINALS = sql<Terminal[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'id', id, 'name', name, 'address', address, 'timezone', timezone, 'dayStartMinute', day_start_minute,
    'deleted', deleted, 'settingChanges', setting_changes
  ) ORDER BY name), '[]')
  FROM terminals WHERE company_id = companies.id
)`.as('terminals');

export function insertCompany(database: Database, company: Insertable<CompanyTable>): Promise<{ id: string }> {
  return database.insertInto('companies').values(company).returning('id').executeTakeFirstOrThrow();
}

export function getCompany(database: Database, companyId: string): Promise<Company> {
  return database
    .selectFrom('companies')
    .selectAll()
    .select(TERMINALS)
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Locks the company's row until `transaction` ends, and then reads it. Inserts that reference the row are not blocked. */
export async function lockCompany(transaction: Database, companyId: string): Promise<Company> {
  await transaction.selectFrom('companies').select('id').where('id', '=', companyId).forNoKeyUpdate().execute();
  return getCompany(transaction, companyId);
}

export async function updateCompany(
  database: Database,
  companyId: string,
  changes: UpdateObject<Tables, 'companies'>,
): Promise<void> {
  await database.updateTable('companies').set(changes).where('id', '=', companyId).execute();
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

export function createSuspensionError(): RefusalError {
  return new RefusalError('company_suspended', "the server's operator has suspended the company");
}

export async function assertNotSuspended(database: Database, companyId: string): Promise<void> {
  const { isSuspended } = await database
    .selectFrom('companies')
    .select('isSuspended')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  if (isSuspended) throw createSuspensionError();
}

export function listCompanies(
  database: Database,
): Promise<(Pick<Company, 'id' | 'name' | 'dotNumber' | 'createdAt'> & { isSuspended: boolean })[]> {
  return database
    .selectFrom('companies')
    .select(['id', 'name', 'dotNumber', 'createdAt', 'isSuspended'])
    .orderBy('createdAt')
    .execute();
}
