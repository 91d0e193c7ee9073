import { authRoutes, MINUTE_MS, profileRoutes, RefusalError, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { enqueueJob, type Job } from '../jobs/jobQueue';
import { formatMessage } from '../locales';
import { findUserByEmail, updateUser, type UserRow } from '../users/queries';
import { generateCode } from './generateCode';
import { hashPassword, verifyPassword } from './passwords';
import { countAttempt, limitFailures } from './rateLimit';
import { signUserToken } from './tokens';

const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_RESET_REQUESTS_PER_EMAIL = 3;
const MAX_ATTEMPTS_PER_ADDRESS = 50;
const MAX_FAILURES_PER_ACCOUNT = 10;

/** A job looks the address up, so that the request takes the same time whether or not it has an account. */
export const sendResetCodeJob: Job<{ email: string }> = {
  name: 'sendResetCode',
  maxAttemptCount: 5,
  async run({ database, clock, mailer }, { email }) {
    const user = await findUserByEmail(database, email);
    if (!user?.active) return;
    const code = generateCode();
    await updateUser(database, user.id, {
      resetCodeHash: await hashPassword(code),
      resetCodeExpiresAt: toTimestamp(clock.now() + RESET_CODE_LIFETIME_MS),
    });
    const { title, body } = formatMessage(user.language, 'passwordReset', { code });
    await mailer?.sendMail({ to: email, subject: title, text: body });
  },
};

export function registerPasswordRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  /** Revokes every earlier token and reset code. Of two concurrent calls with the same proof, one succeeds. */
  async function replacePassword({ id, tokenVersion }: UserRow, password: string): Promise<{ token: string }> {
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
    await database.deleteFrom('pushTokens').where('userId', '=', id).execute();
    return { token: signUserToken(dependencies, user) };
  }

  registerRoute(app, profileRoutes.changePassword, ({ caller: { user }, body }) =>
    limitFailures(dependencies, { [`password-user:${user.id}`]: MAX_FAILURES_PER_ACCOUNT }, async () => {
      if (!(await verifyPassword(user.passwordHash, body.currentPassword)))
        throw new RefusalError('wrong_password', 'currentPassword is incorrect');
      return replacePassword(user, body.newPassword);
    }),
  );

  registerRoute(app, authRoutes.requestPasswordReset, async ({ body, ip }) => {
    if (!dependencies.mailer) throw new RefusalError('email_not_configured', 'SMTP_URL is not set');
    await countAttempt(dependencies, `reset-request-address:${ip}`, MAX_ATTEMPTS_PER_ADDRESS);
    await countAttempt(dependencies, `reset-request-email:${body.email}`, MAX_RESET_REQUESTS_PER_EMAIL);
    await enqueueJob(database, sendResetCodeJob, body);
    return {};
  });

  registerRoute(app, authRoutes.resetPassword, ({ body: { email, code, newPassword }, ip }) =>
    limitFailures(
      dependencies,
      { [`reset-address:${ip}`]: MAX_ATTEMPTS_PER_ADDRESS, [`reset-email:${email}`]: MAX_FAILURES_PER_ACCOUNT },
      async () => {
        const user = await findUserByEmail(database, email);
        const isCorrect = await verifyPassword(user?.resetCodeHash ?? undefined, code);
        if (!isCorrect || !user?.active || (user.resetCodeExpiresAt ?? '') <= toTimestamp(clock.now()))
          throw new RefusalError('invalid_reset_code', 'code is incorrect, used or expired');
        return replacePassword(user, newPassword);
      },
    ),
  );
}
