import { idSchema } from '@dutyline/core';
import { listCompanies, updateCompany } from './accounts/companies/queries';
import { connectDatabase, type Database } from './infrastructure/database/connection';
import { requireRow } from './infrastructure/database/refusals';
import { createLogger } from './infrastructure/logging/logger';

const USAGE = 'usage, with DATABASE_URL set: companies list | companies suspend ID | companies resume ID';

async function runCommand(database: Database, [command, companyId]: string[]): Promise<void> {
  if (command === 'list') return console.table(await listCompanies(database));
  const id = idSchema.safeParse(companyId).data;
  if (!id || (command !== 'suspend' && command !== 'resume')) throw new Error(USAGE);
  const company = requireRow(
    (await listCompanies(database)).find((candidate) => candidate.id === id),
    `company ${id}`,
  );
  await updateCompany(database, id, { isSuspended: command === 'suspend' });
  console.log(`${JSON.stringify(company.name)} is ${command === 'suspend' ? 'suspended' : 'active'}`);
}

/** The operator's command for listing and suspending companies. */
async function main(): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error(USAGE);
  const database = connectDatabase(DATABASE_URL, createLogger('error'));
  await runCommand(database, process.argv.slice(2)).finally(() => database.destroy());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
