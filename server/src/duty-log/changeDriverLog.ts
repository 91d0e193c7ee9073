import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import type { UserRow } from '../users/queries';

export interface LogTransaction {
  transaction: Database;
  driver: UserRow;
  /** Write it to every row that changes, so that the driver's phones pull the row. */
  revision: number;
}

/**
 * Runs one change of a driver's log. Incrementing the revision locks the driver's row, so changes are serialized and
 * commit in revision order.
 */
export function changeDriverLog<Result>(
  { database }: ServerDependencies,
  driverId: string,
  applyChange: (log: LogTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const driver = await transaction
      .updateTable('users')
      .set({ logRevision: sql`log_revision + 1` })
      .where('id', '=', driverId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return applyChange({ transaction, driver, revision: driver.logRevision });
  });
}
