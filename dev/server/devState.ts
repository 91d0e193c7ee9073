import type { Database } from '@dutyline/server/src/infrastructure/database/connection';
import { sql } from 'kysely';

interface DevState {
  databaseId: string;
  clockOffsetMs: number;
}

/** Reads the one row of `dev_state`, creating it in a new database. */
export async function loadDevState(database: Database): Promise<DevState> {
  await sql`CREATE TABLE IF NOT EXISTS dev_state AS SELECT gen_random_uuid() AS database_id, 0::bigint AS clock_offset_ms`.execute(
    database,
  );
  return database.withTables<{ devState: DevState }>().selectFrom('devState').selectAll().executeTakeFirstOrThrow();
}

export async function saveClockOffset(database: Database, offsetMs: number): Promise<void> {
  await sql`UPDATE dev_state SET clock_offset_ms = greatest(clock_offset_ms, ${offsetMs})`.execute(database);
}
