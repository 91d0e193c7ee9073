import { RefusalError, toTimestamp, type authRoutes, type RouteBody } from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { countAttempt, limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { insertCompany } from '../companies/queries';
import { verifyPassword } from '../credentials/passwords';
import { signUserToken } from '../credentials/tokens';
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

export async function createCompanyWithUser(
  dependencies: ServerDependencies,
  body: RouteBody<typeof authRoutes.register>,
  ip: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  await countAttempt(dependencies, `register-address:${ip}`, MAX_REGISTRATIONS_PER_ADDRESS);
  const user = await database.transaction().execute(async (transaction) => {
    const company = await insertCompany(transaction, { ...body.company, createdAt: toTimestamp(clock.now()) });
    return createUser(transaction, company.id, body.user.role, body.user);
  });
  return { token: signUserToken(dependencies, user) };
}

export async function signInUser(
  dependencies: ServerDependencies,
  { email, password }: RouteBody<typeof authRoutes.login>,
  ip: string,
): Promise<{ token: string }> {
  const limits = {
    [`login-address:${ip}`]: MAX_LOGIN_FAILURES_PER_ADDRESS,
    [`login-email:${email}`]: MAX_LOGIN_FAILURES_PER_EMAIL,
  };
  const user = await limitFailures(dependencies, limits, () =>
    verifyCredentials(dependencies.database, email, password),
  );
  if (!user.active) throw new RefusalError('account_deactivated', 'the user is deactivated');
  return { token: signUserToken(dependencies, user) };
}
