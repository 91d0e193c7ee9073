import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logging/logger';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 16;

/** Rows carry the value types of `core`: ISO timestamps, YYYY-MM-DD dates, and numbers. */
function buildTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

/** PostgreSQL would compile a large fleet's index lookups, which takes ten times as long as running them. */
async function disableQueryCompilation(client: pg.ClientBase): Promise<void> {
  await client.query('SET jit = off');
}

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    types: buildTypeParsers(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook, although its type returns void.
    onConnect: disableQueryCompilation,
  });
  // Without these listeners, a lost connection ends the process. Its queries reject, and the pool reconnects.
  const logFailure = (error: Error): void => logger.warn({ error }, 'a PostgreSQL connection failed');
  pool.on('connect', (client) => client.on('error', logFailure));
  pool.on('error', logFailure);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
