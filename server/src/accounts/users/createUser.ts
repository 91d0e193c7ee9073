import {
  ALL_ROLES,
  canDrive,
  createEldUsername,
  newDriverSchema,
  parseOrRefuse,
  type Invite,
  type NewUser,
  type Role,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { mapConstraintErrors } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import { lockCompany } from '../companies/queries';
import { hashPassword } from '../credentials/passwords';
import { listUsers } from './queries';

/** An owner gets two usernames, because the ELD rule separates driver accounts from support accounts. */
async function allocateUsernames(
  transaction: Database,
  companyId: string,
  role: Role,
  newUser: NewUser,
): Promise<Pick<UserRow, 'eldUsername' | 'supportUsername'>> {
  await lockCompany(transaction, companyId);
  const users = await listUsers(transaction, companyId, ALL_ROLES);
  const existingUsernames = users.flatMap((user) => [user.eldUsername, user.supportUsername ?? user.eldUsername]);
  const eldUsername = createEldUsername(newUser, existingUsernames);
  if (role === 'owner')
    return { eldUsername, supportUsername: createEldUsername(newUser, [...existingUsernames, eldUsername]) };
  return { eldUsername, supportUsername: role === 'manager' ? eldUsername : null };
}

export async function createUser(
  transaction: Database,
  companyId: string,
  role: Role,
  newUser: NewUser,
  invite?: Invite,
): Promise<UserRow> {
  const { firstName, lastName, email, password, licenseNumber, licenseState, language, inspectionPin } = canDrive(role)
    ? parseOrRefuse(newDriverSchema, newUser)
    : newUser;
  const passwordHash = await hashPassword(password);
  const usernames = await allocateUsernames(transaction, companyId, role, newUser);
  return mapConstraintErrors(
    transaction
      .insertInto('users')
      .values({
        companyId,
        role,
        firstName,
        lastName,
        email,
        passwordHash,
        licenseNumber,
        licenseState,
        language,
        inspectionPin,
        accessLevel: invite?.accessLevel,
        inviteCode: invite?.code,
        ...usernames,
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
    { users_email: 'email_in_use', users_license: 'license_in_use' },
  );
}
