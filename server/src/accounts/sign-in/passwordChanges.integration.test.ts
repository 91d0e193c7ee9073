import { authRoutes, MINUTE_MS, profileRoutes, snapshotRoute } from '@dutyline/core';
import { describe, expect, it } from 'vitest';
import { registerCompany, TEST_PASSWORD } from '../../../../dev/api/testAccounts';
import { sendRequest } from '../../../../mobile/src/api/sendRequest';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';

const server = setUpTestServer();
const NEW_PASSWORD = 'another password';

const sendPublicRequest = (route, body) => sendRequest(server.httpClient, route, { body });
const resetPassword = ({ user }, code) =>
  sendPublicRequest(authRoutes.resetPassword, { email: user.email, code, newPassword: NEW_PASSWORD });

async function requestResetCode({ user: { email } }) {
  await sendPublicRequest(authRoutes.requestPasswordReset, { email });
  await server.runJobs();
  return /\b[A-Z2-9]{8}\b/.exec(server.listMail(email).at(-1).text)[0];
}

describe('a password change', () => {
  const changePassword = (account, currentPassword) =>
    account.send(profileRoutes.changePassword, { body: { currentPassword, newPassword: NEW_PASSWORD } });

  it('needs the current password', async () => {
    const account = await registerCompany(server.httpClient);

    await expect(changePassword(account, 'a wrong password')).rejects.toMatchObject({ code: 'wrong_password' });
  });

  it('revokes earlier tokens', async () => {
    const account = await registerCompany(server.httpClient);

    await changePassword(account, TEST_PASSWORD);

    await expect(account.send(snapshotRoute, {})).rejects.toMatchObject({ status: 401 });
  });
});

describe('a password reset', () => {
  it('sets the new password with the e-mailed code, in any letter case', async () => {
    const account = await registerCompany(server.httpClient);

    await resetPassword(account, (await requestResetCode(account)).toLowerCase());

    await expect(
      sendPublicRequest(authRoutes.login, { email: account.user.email, password: NEW_PASSWORD }),
    ).resolves.toHaveProperty('token');
  });

  it('accepts a code once', async () => {
    const account = await registerCompany(server.httpClient);
    const code = await requestResetCode(account);
    await resetPassword(account, code);

    await expect(resetPassword(account, code)).rejects.toMatchObject({ code: 'invalid_reset_code' });
  });

  it('refuses a code after 30 minutes', async () => {
    const account = await registerCompany(server.httpClient);
    const code = await requestResetCode(account);

    server.clock.offsetMs += 30 * MINUTE_MS;

    await expect(resetPassword(account, code)).rejects.toMatchObject({ code: 'invalid_reset_code' });
  });

  it('answers an unknown address as it answers a known one', async () => {
    await expect(sendPublicRequest(authRoutes.requestPasswordReset, { email: 'nobody@example.com' })).resolves.toEqual(
      {},
    );
  });

  it("writes the e-mail in the account's language", async () => {
    const account = await registerCompany(server.httpClient, {}, { language: 'ru' });

    await requestResetCode(account);

    expect(server.listMail(account.user.email)[0].subject).toMatch(/парол/);
  });
});
