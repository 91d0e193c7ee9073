import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/dutyline';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns DATABASE_URL or its development default; with `databaseName`, that database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runAdminTask(
  databaseUrl: string,
  task: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  await task(client, decodeURIComponent(pathname.slice(1))).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
