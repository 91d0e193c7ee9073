import pg from 'pg';
import type { Database } from './connection';

const SERIALIZATION_FAILURE_CODE = '40001';
const MAX_ATTEMPT_COUNT = 3;

/** Runs `operation` on one snapshot of the database, and runs it again when a concurrent write conflicts with it. */
export async function runSnapshotTransaction(
  database: Database,
  operation: (transaction: Database) => Promise<void>,
  remainingAttemptCount = MAX_ATTEMPT_COUNT,
): Promise<void> {
  try {
    await database.transaction().setIsolationLevel('repeatable read').execute(operation);
  } catch (error) {
    const isConflict = error instanceof pg.DatabaseError && error.code === SERIALIZATION_FAILURE_CODE;
    if (!isConflict || remainingAttemptCount === 1) throw error;
    await runSnapshotTransaction(database, operation, remainingAttemptCount - 1);
  }
}
