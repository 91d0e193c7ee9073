import { authRoutes, RefusalError, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { insertCompany } from '../companies/queries';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { createUser } from '../users/createUser';
import { findUserByEmail, type UserRow } from '../users/queries';
import { verifyPassword } from './passwords';
import { countAttempt, limitFailures } from './rateLimit';
import { signUserToken } from './tokens';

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

export function registerAuthRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, authRoutes.register, async ({ body, ip }) => {
    await countAttempt(dependencies, `register-address:${ip}`, MAX_REGISTRATIONS_PER_ADDRESS);
    const user = await database.transaction().execute(async (transaction) => {
      const company = await insertCompany(transaction, { ...body.company, createdAt: toTimestamp(clock.now()) });
      return createUser(transaction, company.id, body.user.role, body.user);
    });
    return { token: signUserToken(dependencies, user) };
  });

  registerRoute(app, authRoutes.login, async ({ body: { email, password }, ip }) => {
    const limits = {
      [`login-address:${ip}`]: MAX_LOGIN_FAILURES_PER_ADDRESS,
      [`login-email:${email}`]: MAX_LOGIN_FAILURES_PER_EMAIL,
    };
    const user = await limitFailures(dependencies, limits, () => verifyCredentials(database, email, password));
    if (!user.active) throw new RefusalError('account_deactivated', 'the user is deactivated');
    return { token: signUserToken(dependencies, user) };
  });
}
