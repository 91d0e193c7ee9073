import { execFileSync } from 'node:child_process';
import pg from 'pg';
import { createDatabaseIfMissing } from '../../dev/server/databaseAdmin';

/** Returns plain SQL without psql's meta-commands, so that any client can load it. */
export function dumpDatabase(databaseUrl: string) {
  const options = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
  const lines = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8', maxBuffer: Infinity }).split(
    '\n',
  );
  return `${lines.filter((line) => !/^(\\|--|$)/.test(line)).join('\n')}\n`;
}

/** Replaces everything in the database, as a restore from a backup does. */
export async function loadDump(databaseUrl: string, statements: string) {
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client
    .query(`DROP SCHEMA IF EXISTS public, graphile_worker CASCADE; CREATE SCHEMA public; ${statements}`)
    .finally(() => client.end());
}
