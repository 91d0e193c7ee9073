import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';

export async function readRequestCount(database: Database, checkpointId: string): Promise<number> {
  const row = await database
    .selectFrom('syncCheckpoints')
    .select('requestCount')
    .where('id', '=', checkpointId)
    .executeTakeFirst();
  return row?.requestCount ?? 0;
}

/** Returns the new count. */
export async function incrementRequestCount(database: Database, checkpointId: string): Promise<number> {
  const { requestCount } = await database
    .insertInto('syncCheckpoints')
    .values({ id: checkpointId, requestCount: 1 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ requestCount: sql`sync_checkpoints.request_count + 1` }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();
  return requestCount;
}
