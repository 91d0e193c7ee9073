import {
  ALL_ROLES,
  emailSchema,
  getFullName,
  isDefined,
  listDistinctTexts,
  toTimestamp,
  type ImportRow,
  type SkippedRow,
  type User,
} from '@dutyline/core';
import { inviteImportedDriver } from '../../accounts/invites/invites';
import { listPendingInvites, MAX_LISTED_INVITES } from '../../accounts/invites/queries';
import { listUsers } from '../../accounts/users/queries';
import type { Database } from '../../infrastructure/database/connection';
import type { ImportContext, Importer, ImportPlan } from '../columns/Importer';
import { isSkipped, partitionResults, type MappedRow, type MappedTable } from '../columns/MappedRow';
import { isInactiveRow, isInactiveStatus } from './fleetWords';
import { readInvitee } from './readInvitee';

type Person = Pick<User, 'firstName' | 'lastName'> & Partial<Pick<User, 'email' | 'licenseNumber'>>;

/** Lists the values by which a person is recognized. The name comes last. */
function listIdentifiers(person: Person): string[] {
  return listDistinctTexts([person.email, person.licenseNumber, getFullName(person).toLowerCase()]);
}

/** The name decides only for a row that has neither an e-mail address nor a licence. */
function isKnownPerson(person: Person, knownIdentifiers: Set<string>): boolean {
  const identifiers = listIdentifiers(person);
  const decidingIdentifiers = identifiers.length > 1 ? identifiers.slice(0, -1) : identifiers;
  return decidingIdentifiers.some((identifier) => knownIdentifiers.has(identifier));
}

async function planDriverImport(
  table: MappedTable,
  { database, caller, dependencies }: ImportContext,
): Promise<ImportPlan> {
  const { companyId } = caller;
  const users = await listUsers(database, companyId, ALL_ROLES);
  const invites = await listPendingInvites(database, companyId, toTimestamp(dependencies.clock.now()));
  const people = [
    ...users.filter(({ isDeleted }) => !isDeleted),
    ...invites.map(({ invitee }) => invitee).filter(isDefined),
  ];
  const knownIdentifiers = new Set(people.flatMap(listIdentifiers));
  let inviteCount = invites.length;

  const planRow = (row: MappedRow): (ImportRow & { kind: 'driver' }) | SkippedRow => {
    const invitee = readInvitee(row);
    if (isInactiveRow(row)) return row.buildSkip('inactive');
    if (isSkipped(invitee)) return invitee;
    if (isKnownPerson(invitee, knownIdentifiers)) return row.buildSkip('already_invited');
    if (inviteCount >= MAX_LISTED_INVITES) return row.buildSkip('too_many_invites');
    inviteCount += 1;
    for (const identifier of listIdentifiers(invitee)) knownIdentifiers.add(identifier);
    const isEmailed = invitee.email && dependencies.mailer;
    return { kind: 'driver', lineNumber: row.lineNumber, fields: invitee, warnings: isEmailed ? [] : ['not_emailed'] };
  };

  const { items: rows, skippedRows } = partitionResults(table.rows.map(planRow));
  const saveRows = async (importId: string): Promise<void> => {
    for (const { fields } of rows) await inviteImportedDriver({ ...dependencies, database }, caller, fields, importId);
  };
  return { rows, skippedRows, saveRows };
}

/** Revokes the invites that have not been used. */
async function undoDriverImport(transaction: Database, companyId: string, importId: string): Promise<number> {
  const { recordCount } = await transaction
    .selectFrom('tableImports')
    .select('recordCount')
    .where('id', '=', importId)
    .executeTakeFirstOrThrow();
  const revokedInvites = await transaction
    .deleteFrom('invites')
    .where((where) => where.and({ companyId, importId }))
    .returning('id')
    .execute();
  return recordCount - revokedInvites.length;
}

export const driverImporter: Importer = {
  headersByField: {
    firstName: ['firstname', 'driverfirstname', 'givenname', 'first'],
    lastName: ['lastname', 'driverlastname', 'surname', 'familyname', 'last'],
    fullName: ['drivername', 'driversname', 'fullname', 'name', 'employeename', 'driver'],
    email: ['email', 'emailaddress', 'driveremail', 'mail'],
    licenseNumber: [
      'license',
      'licence',
      'driverslicense',
      'driverslicence',
      'driverlicense',
      'driverlicence',
      'cdl',
      'dl',
    ],
    licenseState: [
      'licensestate',
      'licencestate',
      'driverslicensestate',
      'driverlicensestate',
      'cdlstate',
      'dlstate',
      'issuingstate',
      'licenseissuingstate',
      'state',
      'province',
    ],
    language: ['language', 'preferredlanguage'],
    status: ['status', 'active', 'driverstatus'],
  },
  requiredFields: [['fullName', 'firstName']],
  isSignificantCell: (text, _header, usedFields) =>
    isInactiveStatus(text) || (!usedFields.has('email') && emailSchema.safeParse(text).success),
  planImport: planDriverImport,
  undoImport: undoDriverImport,
};
