import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations of the job queue and of Dutyline. A lock serializes instances that start together. */
export async function migrateDatabase(database: Database, databaseUrl: string): Promise<void> {
  await database.transaction().execute(async (lockTransaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('dutyline migrations'))`.execute(lockTransaction);
    await runMigrations({ connectionString: databaseUrl });
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: readMigrations },
    }).migrateToLatest();
    if (error) throw error;
  });
}
