import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './databaseAdmin';
import { exitWithError } from './exitWithError';

async function resetDatabase(): Promise<void> {
  await dropDatabase(getDatabaseUrl());
  await createDatabaseIfMissing(getDatabaseUrl());
  console.log('The dev database is empty. The next start seeds it.');
}

resetDatabase().catch(exitWithError);
