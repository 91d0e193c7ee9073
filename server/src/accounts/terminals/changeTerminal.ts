import {
  buildSettingChange,
  DRIVING_ROLES,
  getTerminal,
  isEmptyObject,
  RefusalError,
  resolveEdit,
  type Company,
  type RouteBody,
  type Terminal,
  type TerminalFields,
  type terminalRoutes,
  type User,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { appendJson } from '../../infrastructure/database/expressions';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getCompany, lockCompany, updateCompany } from '../companies/queries';
import { listUsers } from '../users/queries';

/** Every phone of the company stores them all. */
const MAX_TERMINAL_COUNT = 200;

async function insertTerminal(
  transaction: Database,
  company: Company,
  id: string,
  fields: TerminalFields,
): Promise<void> {
  if (company.terminals.length >= MAX_TERMINAL_COUNT)
    throw new RefusalError('too_many_terminals', `a company has at most ${MAX_TERMINAL_COUNT} terminals`);
  const isOtherMainTerminal =
    id !== company.id &&
    (await transaction.selectFrom('companies').select('id').where('id', '=', id).executeTakeFirst());
  if (isOtherMainTerminal) throw new RefusalError('id_in_use', `id ${id} belongs to another company`);
  const { name, address, timezone, dayStartMinute } = fields;
  await transaction
    .insertInto('terminals')
    .values({ id, companyId: company.id, name, address, timezone, dayStartMinute })
    .execute();
}

async function storeTerminal(
  transaction: Database,
  author: User,
  nowMs: number,
  { id, original, ...fields }: RouteBody<typeof terminalRoutes.save>,
): Promise<Terminal> {
  const company = await lockCompany(transaction, author.companyId);
  const isMain = id === company.id;
  if (!isMain && fields.name === '') throw new RefusalError('required', 'name must not be empty');
  const storedTerminal = company.terminals.find((terminal) => terminal.id === id);
  if (storedTerminal?.deleted) throw new RefusalError('not_found', `terminal ${id} is deleted`);

  const previous = isMain ? getTerminal(company, null) : (storedTerminal ?? fields);
  if (!storedTerminal) await insertTerminal(transaction, company, id, previous);
  const changes = resolveEdit(previous, original, fields);
  if (!isEmptyObject(changes)) {
    const settingChanges = appendJson('settingChanges', buildSettingChange(previous, changes, author, nowMs));
    await transaction
      .updateTable('terminals')
      .set({ ...changes, settingChanges })
      .where('id', '=', id)
      .execute();
  }
  // From now on, the company's zone no longer decides the main terminal's days.
  if (isMain) await updateCompany(transaction, company.id, { isTimezoneLocked: true });
  return getTerminal(await getCompany(transaction, company.id), id);
}

export function saveTerminal(
  { database, clock }: ServerDependencies,
  author: User,
  body: RouteBody<typeof terminalRoutes.save>,
): Promise<Terminal> {
  return mapConstraintErrors(
    database.transaction().execute((transaction) => storeTerminal(transaction, author, clock.now(), body)),
    { terminals_pkey: 'id_in_use', terminals_name: 'name_in_use' },
  );
}

export function deleteTerminal(database: Database, companyId: string, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { terminals } = await lockCompany(transaction, companyId);
    const drivers = await listUsers(transaction, companyId, DRIVING_ROLES);
    if (id === companyId || drivers.some(({ active, terminalId }) => active && terminalId === id))
      throw new RefusalError('terminal_in_use', `terminal ${id} is the main one or has active drivers`);
    requireRow(
      terminals.find((terminal) => terminal.id === id),
      `terminal ${id}`,
    );
    await transaction.updateTable('terminals').set({ deleted: true }).where('id', '=', id).execute();
  });
}
