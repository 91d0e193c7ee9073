import { RefusalError, toTimestamp, type authRoutes, type RouteBody } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { countAttempt, limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { insertCompany } from '../companies/queries';
import { verifyPassword } from '../credentials/passwords';
import { startSession } from '../sessions/sessions';
import { createUser } from '../users/createUser';
import { findUserByEmail } from '../users/queries';

const MAX_REGISTRATIONS_PER_ADDRESS = 50;

const MAX_LOGIN_FAILURES_PER_EMAIL = 10;

// Higher than the limit per e-mail address, because a truck stop's Wi-Fi puts many drivers behind one address.
const MAX_LOGIN_FAILURES_PER_ADDRESS = 100;

async function verifyCredentials(database: Database, email: string, password: string): Promise<UserRow> {
  const user = await findUserByEmail(database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw new RefusalError('invalid_credentials', 'email or password is incorrect');
  return user;
}

export function getLoginLimitKey(email: string): string {
  return `login-email:${email}`;
}

/** Returns true when this phone has already registered this company, and did not get the response. */
async function isRepeatedRegistration(
  database: Database,
  { company, user, phone }: RouteBody<typeof authRoutes.register>,
): Promise<boolean> {
  if (!phone) return false;
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select('sessions.id')
    .where((where) =>
      where.and({ email: user.email, active: true, dotNumber: company.dotNumber, installationId: phone.id }),
    )
    .executeTakeFirst();
  return session !== undefined;
}

/** The lock lets only one of two concurrent registrations be the first. */
async function assertFirstCompany(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('first company'))`.execute(transaction);
  if (await transaction.selectFrom('companies').select('id').limit(1).executeTakeFirst())
    throw new RefusalError('registration_closed', 'a company exists, and OPEN_REGISTRATION is not set');
}

export async function createCompanyWithUser(
  dependencies: ServerDependencies,
  body: RouteBody<typeof authRoutes.register>,
  ip: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  await countAttempt(dependencies, `register-address:${ip}`, MAX_REGISTRATIONS_PER_ADDRESS);
  if (await isRepeatedRegistration(database, body))
    return signInUser(dependencies, { ...body.user, phone: body.phone }, ip);

  const user = await database.transaction().execute(async (transaction) => {
    if (!dependencies.isRegistrationOpen) await assertFirstCompany(transaction);
    const company = await insertCompany(transaction, { ...body.company, createdAt: toTimestamp(clock.now()) });
    return createUser(transaction, company.id, body.user.role, body.user);
  });
  return startSession(dependencies, user, body.phone);
}

export async function signInUser(
  dependencies: ServerDependencies,
  { email, password, phone }: RouteBody<typeof authRoutes.login>,
  ip: string,
): Promise<{ token: string }> {
  const limits = {
    [`login-address:${ip}`]: MAX_LOGIN_FAILURES_PER_ADDRESS,
    [getLoginLimitKey(email)]: MAX_LOGIN_FAILURES_PER_EMAIL,
  };
  const user = await limitFailures(dependencies, limits, () =>
    verifyCredentials(dependencies.database, email, password),
  );
  if (!user.active) throw new RefusalError('account_deactivated', 'the user is deactivated');
  return startSession(dependencies, user, phone);
}
