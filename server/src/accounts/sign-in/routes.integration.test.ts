import { authRoutes, companyRoutes, DAY_MS, inviteRoutes, MINUTE_MS, snapshotRoute } from '@dutyline/core';
import { describe, expect, it } from 'vitest';
import { addDriver, buildNewUser, registerCompany, TEST_PASSWORD } from '../../../../dev/api/testAccounts';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';

const server = setUpTestServer();

const signIn = (account, password = TEST_PASSWORD) =>
  account.send(authRoutes.login, { body: { email: account.user.email, password } });

describe('sign-in', () => {
  it('stores an argon2id hash', async () => {
    const { user } = await registerCompany(server.httpClient);

    const row = await server.database.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('is refused for 15 minutes after 10 wrong passwords', async () => {
    const manager = await registerCompany(server.httpClient);
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(manager, 'wrong')));

    await expect(signIn(manager)).rejects.toMatchObject({ status: 429 });
    server.clock.offsetMs += 15 * MINUTE_MS;
    await expect(signIn(manager)).resolves.toHaveProperty('token');
  });

  it('is refused to a deactivated driver until they are reactivated', async () => {
    const { manager, driver } = await server.createFleet();
    const setActive = (active) =>
      manager.send(companyRoutes.updateUser, { params: { id: driver.user.id }, body: { active } });

    await setActive(false);
    await expect(signIn(driver)).rejects.toMatchObject({ code: 'account_deactivated' });
    await setActive(true);
    await expect(signIn(driver)).resolves.toHaveProperty('token');
  });

  it('issues a token that expires after 30 days', async () => {
    const manager = await registerCompany(server.httpClient);

    server.clock.offsetMs += 30 * DAY_MS;

    await expect(manager.send(snapshotRoute, {})).rejects.toMatchObject({ status: 401 });
  });
});

describe('registration', () => {
  it('gives an owner separate usernames for driving and managing', async () => {
    const { user } = await registerCompany(server.httpClient, {}, { role: 'owner' });

    expect(user).toMatchObject({ eldUsername: 'dokafor', supportUsername: 'dokafor2' });
  });

  it('refuses an e-mail address that has an account, in any letter case', async () => {
    const { user } = await registerCompany(server.httpClient);

    await expect(registerCompany(server.httpClient, {}, { email: user.email.toUpperCase() })).rejects.toMatchObject({
      status: 409,
      code: 'email_in_use',
    });
  });

  it('refuses a second account for one licence', async () => {
    const { manager, driver } = await server.createFleet();

    await expect(addDriver(manager, { licenseNumber: driver.user.licenseNumber })).rejects.toMatchObject({
      code: 'license_in_use',
    });
  });
});

describe('invites', () => {
  async function createInvite() {
    const manager = await registerCompany(server.httpClient);
    const invite = await manager.send(inviteRoutes.create, { body: { role: 'driver' } });
    const acceptInvite = (fields = {}) =>
      manager.send(authRoutes.acceptInvite, { body: { ...buildNewUser(), code: invite.code, ...fields } });
    return { manager, invite, acceptInvite };
  }

  it('expire after 7 days', async () => {
    const { acceptInvite } = await createInvite();

    server.clock.offsetMs += 7 * DAY_MS;

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  it('can be revoked', async () => {
    const { manager, invite, acceptInvite } = await createInvite();

    await manager.send(inviteRoutes.revoke, { params: { id: invite.id } });

    await expect(acceptInvite()).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  it('admit one of two concurrent users', async () => {
    const { acceptInvite } = await createInvite();

    const results = await Promise.allSettled([acceptInvite(), acceptInvite()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('stay usable after a refused attempt', async () => {
    const { acceptInvite } = await createInvite();

    await expect(acceptInvite({ licenseNumber: undefined })).rejects.toMatchObject({ status: 400 });

    await expect(acceptInvite()).resolves.toHaveProperty('token');
  });

  it('are rate-limited after 20 wrong codes', async () => {
    const { acceptInvite } = await createInvite();
    await Promise.allSettled(Array.from({ length: 20 }, () => acceptInvite({ code: 'AAAAAAAA' })));

    await expect(acceptInvite()).rejects.toMatchObject({ status: 429 });
  });
});
