import {
  MINUTE_MS,
  RefusalError,
  toTimestamp,
  type authRoutes,
  type profileRoutes,
  type RouteBody,
  type SessionPhone,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { mapConstraintErrors } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { enqueueJob, type Job } from '../../infrastructure/jobs/jobQueue';
import { clearAttempts, countAttempt, limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { formatMessage } from '../../locales';
import { generateCode } from '../credentials/generateCode';
import { hashPassword, verifyPassword } from '../credentials/passwords';
import { startSession } from '../sessions/sessions';
import { deleteSessions, findUserByEmail, updateUser } from '../users/queries';
import { getLoginLimitKey } from './signIn';

const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_RESET_REQUESTS_PER_EMAIL = 3;
const MAX_ATTEMPTS_PER_ADDRESS = 50;
const MAX_FAILURES_PER_ACCOUNT = 10;

export interface ResetCode {
  code: string;
  expiresAt: string;
}

/** It replaces the user's earlier code. */
export async function createResetCode(database: Database, userId: string, nowMs: number): Promise<ResetCode> {
  const code = generateCode();
  const expiresAt = toTimestamp(nowMs + RESET_CODE_LIFETIME_MS);
  await updateUser(database, userId, { resetCodeHash: await hashPassword(code), resetCodeExpiresAt: expiresAt });
  return { code, expiresAt };
}

function getPasswordLimitKey(userId: string): string {
  return `password-user:${userId}`;
}

/** A job looks the address up, so that the request takes the same time whether or not it has an account. */
export const sendResetCodeJob: Job<{ email: string }> = {
  name: 'sendResetCode',
  maxAttemptCount: 5,
  async run({ database, clock, mailer }, { email }) {
    const user = await findUserByEmail(database, email);
    if (!user?.active) return;
    const { code } = await createResetCode(database, user.id, clock.now());
    const { title, body } = formatMessage(user.language, 'passwordReset', { code });
    await mailer?.sendMail({ to: email, subject: title, text: body });
  },
};

/** Revokes every earlier token and reset code. Of two concurrent calls with the same proof, one succeeds. */
async function replacePassword(
  dependencies: ServerDependencies,
  { id, tokenVersion }: UserRow,
  password: string,
  phone: SessionPhone,
): Promise<{ token: string }> {
  const { database } = dependencies;
  const changes = {
    passwordHash: await hashPassword(password),
    tokenVersion: tokenVersion + 1,
    resetCodeHash: null,
    resetCodeExpiresAt: null,
  };
  const user = await database
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .where('tokenVersion', '=', tokenVersion)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new RefusalError('unauthorized', 'another request has changed the password');
  await deleteSessions(database, id);
  await clearAttempts(database, [getLoginLimitKey(user.email), getPasswordLimitKey(id)]);
  return startSession(dependencies, user, phone);
}

export function assertPasswordCorrect(
  dependencies: ServerDependencies,
  user: UserRow,
  password: string,
): Promise<void> {
  return limitFailures(dependencies, { [getPasswordLimitKey(user.id)]: MAX_FAILURES_PER_ACCOUNT }, async () => {
    if (!(await verifyPassword(user.passwordHash, password)))
      throw new RefusalError('wrong_password', 'the password is incorrect');
  });
}

export async function changePassword(
  dependencies: ServerDependencies,
  user: UserRow,
  { currentPassword, newPassword, phone }: RouteBody<typeof profileRoutes.changePassword>,
): Promise<{ token: string }> {
  await assertPasswordCorrect(dependencies, user, currentPassword);
  return replacePassword(dependencies, user, newPassword, phone);
}

export async function requestPasswordReset(dependencies: ServerDependencies, email: string, ip: string): Promise<void> {
  if (!dependencies.mailer) throw new RefusalError('email_not_configured', 'SMTP_URL is not set');
  await countAttempt(dependencies, `reset-request-address:${ip}`, MAX_ATTEMPTS_PER_ADDRESS);
  await countAttempt(dependencies, `reset-request-email:${email}`, MAX_RESET_REQUESTS_PER_EMAIL);
  await enqueueJob(dependencies.database, sendResetCodeJob, { email });
}

export function resetPassword(
  dependencies: ServerDependencies,
  { email, code, newPassword, phone }: RouteBody<typeof authRoutes.resetPassword>,
  ip: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  const limits = {
    [`reset-address:${ip}`]: MAX_ATTEMPTS_PER_ADDRESS,
    [`reset-email:${email}`]: MAX_FAILURES_PER_ACCOUNT,
  };
  return limitFailures(dependencies, limits, async () => {
    const user = await findUserByEmail(database, email);
    const isCorrect = await verifyPassword(user?.resetCodeHash ?? undefined, code);
    if (!isCorrect || !user?.active || (user.resetCodeExpiresAt ?? '') <= toTimestamp(clock.now()))
      throw new RefusalError('invalid_reset_code', 'code is incorrect, used or expired');
    return replacePassword(dependencies, user, newPassword, phone);
  });
}

/** A reset code that went to the earlier address stops working. */
export async function changeEmail(
  dependencies: ServerDependencies,
  user: UserRow,
  { email, password }: RouteBody<typeof profileRoutes.changeEmail>,
): Promise<UserRow> {
  await assertPasswordCorrect(dependencies, user, password);
  return mapConstraintErrors(updateUser(dependencies.database, user.id, { email, resetCodeHash: null }), {
    users_email: 'email_in_use',
  });
}
