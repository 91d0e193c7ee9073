import { getLogSettings, type Company, type LogSettings } from '@dutyline/core';
import { sql } from 'kysely';
import { getCompany } from '../../accounts/companies/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';

export interface LogTransaction {
  transaction: Database;
  driver: UserRow;
  company: Company;
  settings: LogSettings;
  /** Write it to every row that changes, so that the driver's phones pull the row. */
  revision: number;
  nowMs: number;
}

/** Increments the driver's revision. That locks the driver's row, so changes of one log commit in revision order. */
export async function lockDriverLog(transaction: Database, driverId: string, nowMs: number): Promise<LogTransaction> {
  const driver = await transaction
    .updateTable('users')
    .set({ logRevision: sql`log_revision + 1` })
    .where('id', '=', driverId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const company = await getCompany(transaction, driver.companyId);
  return {
    transaction,
    driver,
    company,
    settings: getLogSettings({ user: driver, company }),
    revision: driver.logRevision,
    nowMs,
  };
}

/** Runs one change of a driver's log in a transaction of its own. */
export function changeDriverLog<Result>(
  { database, clock }: ServerDependencies,
  driverId: string,
  applyChange: (log: LogTransaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) => applyChange(await lockDriverLog(transaction, driverId, clock.now())));
}
