import {
  accountAccessRoutes,
  authRoutes,
  companyRoutes,
  DAY_MS,
  inviteRoutes,
  mediaRoutes,
  profileRoutes,
  snapshotRoute,
} from '@dutyline/core';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  addDriver,
  addUser,
  buildNewUser,
  createApiCaller,
  loadAccount,
  pairDevice,
  registerCompany,
  TEST_PASSWORD,
} from '../../dev/api/testAccounts';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { sendRequest } from '../../mobile/src/api/sendRequest';
import { updateCompany } from '../../server/src/accounts/companies/queries';
import { addApiKey } from '../support/apiKeys';
import { listQueueRows, saveInspection, takePhoto } from '../support/phoneActions';
import { buildDrive, ILLINOIS, postPositions } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});
afterEach(() => {
  server.dependencies.isRegistrationOpen = true;
});

const sendPublic = (route, body) => sendRequest(server.httpClient, route, { body });
const signIn = (email, password = TEST_PASSWORD) => sendPublic(authRoutes.login, { email, password });
const setActive = (author, { user }, active) =>
  author.send(companyRoutes.updateUser, { params: user, body: { active } });
const createInvite = (author, role = 'driver') => author.send(inviteRoutes.create, { body: { role } });
const readSnapshot = (caller) => caller.send(snapshotRoute, { query: {} });

describe('a deactivated manager', () => {
  let formerManager;

  beforeEach(async () => {
    formerManager = await addUser(manager, 'manager');
  });

  it('cannot join again with their own invite', async () => {
    const { code } = await createInvite(formerManager, 'manager');
    await setActive(manager, formerManager, false);

    await expect(sendPublic(authRoutes.acceptInvite, { ...buildNewUser(), code })).rejects.toMatchObject({
      code: 'invalid_invite',
    });
  });

  it('cannot use their API key', async () => {
    const key = await addApiKey({ manager: formerManager }, 'read');
    await setActive(manager, formerManager, false);

    await expect(readSnapshot(key)).rejects.toMatchObject({ status: 401 });
  });

  it('leaves one manager when two deactivate each other at once', async () => {
    const results = await Promise.allSettled([
      setActive(manager, formerManager, false),
      setActive(formerManager, manager, false),
    ]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

describe('invites', () => {
  it('name their author', async () => {
    expect((await createInvite(manager)).authorName).toBe('Dana Okafor');
  });

  it("admit a deactivated driver's address at another carrier", async () => {
    await setActive(manager, driver, false);
    const otherManager = await registerCompany(server.httpClient);
    await addDriver(otherManager, { email: driver.user.email });

    const { user } = await loadAccount(server.httpClient, (await signIn(driver.user.email)).token);

    expect(user.companyId).toBe(otherManager.user.companyId);
  });

  it('sign the new user in when the request is repeated', async () => {
    const body = { ...buildNewUser(), code: (await createInvite(manager)).code };
    await sendPublic(authRoutes.acceptInvite, body);

    await expect(sendPublic(authRoutes.acceptInvite, body)).resolves.toHaveProperty('token');
  });

  it('admit 30 drivers at once from one address', async () => {
    const invites = await Promise.all(Array.from({ length: 30 }, () => createInvite(manager)));

    await expect(
      Promise.all(invites.map(({ code }) => sendPublic(authRoutes.acceptInvite, { ...buildNewUser(), code }))),
    ).resolves.toHaveLength(30);
  });
});

it('accepts more correct sign-ins at once than the limit on failures', async () => {
  await expect(Promise.all(Array.from({ length: 120 }, () => signIn(driver.user.email)))).resolves.toHaveLength(120);
});

it('refuses a second company while registration is closed', async () => {
  server.dependencies.isRegistrationOpen = false;

  await expect(registerCompany(server.httpClient)).rejects.toMatchObject({ code: 'registration_closed' });
});

it("refuses a suspended company's tokens", async () => {
  await updateCompany(server.database, manager.user.companyId, { isSuspended: true });

  await expect(readSnapshot(manager)).rejects.toMatchObject({ code: 'company_suspended' });
});

it("refuses a suspended company's devices", async () => {
  const tracker = await pairDevice(manager, vehicle.id, { type: 'tracker', serial: 'GPS-1' });

  await updateCompany(server.database, manager.user.companyId, { isSuspended: true });

  await expect(postPositions(tracker, buildDrive(vehicle.id, ILLINOIS, 1))).rejects.toMatchObject({
    code: 'company_suspended',
  });
});

it("refuses a deactivated driver's reads", async () => {
  await setActive(manager, driver, false);

  await expect(readSnapshot(driver)).rejects.toMatchObject({ code: 'account_deactivated' });
});

describe('recovery', () => {
  const issueCode = () => manager.send(companyRoutes.issueResetCode, { params: driver.user, body: {} });

  it('signs in with a corrected address', async () => {
    const { email } = buildNewUser();
    await driver.send(profileRoutes.changeEmail, { body: { email, password: TEST_PASSWORD } });

    await expect(signIn(email)).resolves.toHaveProperty('token');
  });

  it('accepts the new password after a reset that followed 11 wrong ones', async () => {
    await Promise.allSettled(Array.from({ length: 11 }, () => signIn(driver.user.email, 'wrong')));
    await sendPublic(authRoutes.resetPassword, {
      email: driver.user.email,
      code: (await issueCode()).code,
      newPassword: 'a new password',
    });

    await expect(signIn(driver.user.email, 'a new password')).resolves.toHaveProperty('token');
  });

  it("shows a manager's reset code in the driver's history", async () => {
    await issueCode();

    const { items } = await driver.send(accountAccessRoutes.listHistory, { params: driver.user, query: {} });

    expect(items).toMatchObject([{ kind: 'resetCodeIssued', authorName: 'Dana Okafor' }]);
  });
});

describe('a lost phone', () => {
  let unit;

  const uploadAsUnit = () => postPositions(unit, buildDrive(vehicle.id, ILLINOIS, 1));

  async function endFirstSession() {
    const { items } = await manager.send(accountAccessRoutes.listSessions, { params: driver.user, query: {} });
    const otherSession = await signIn(driver.user.email);
    await manager.send(accountAccessRoutes.endSession, { params: items[0] });
    return createApiCaller(server.httpClient, otherSession.token);
  }

  beforeEach(async () => {
    unit = await pairDevice(driver, vehicle.id, { type: 'eld', serial: 'UNIT-1' });
  });

  it('loses its session', async () => {
    await endFirstSession();

    await expect(readSnapshot(driver)).rejects.toMatchObject({ status: 401 });
  });

  it("leaves the driver's other phone signed in", async () => {
    await expect(readSnapshot(await endFirstSession())).resolves.toHaveProperty('user');
  });

  it.each([
    ['its session ends', endFirstSession],
    ['the driver is deactivated', () => setActive(manager, driver, false)],
    [
      'the password changes',
      () =>
        driver.send(profileRoutes.changePassword, {
          body: { currentPassword: TEST_PASSWORD, newPassword: 'a new password' },
        }),
    ],
  ])('loses its unit token when %s', async (_title, endAccess) => {
    await uploadAsUnit();
    await endAccess();

    await expect(uploadAsUnit()).rejects.toMatchObject({ status: 401 });
  });

  it('stays signed out after a reactivation', async () => {
    await setActive(manager, driver, false);
    await setActive(manager, driver, true);

    await expect(readSnapshot(driver)).rejects.toMatchObject({ status: 401 });
  });
});

describe("a deactivated driver's photo", () => {
  const uploadPhoto = (key) => driver.send(mediaRoutes.upload, { query: { key }, body: buildSamplePhotoForm() });

  it('is refused when no record names it', async () => {
    await setActive(manager, driver, false);

    await expect(uploadPhoto(crypto.randomUUID())).rejects.toMatchObject({ code: 'recorded_after_deactivation' });
  });

  it('arrives with a report that was made offline before', async () => {
    const phone = await server.startPhone(driver);
    await phone.setAirplaneMode(true);
    await saveInspection(phone, vehicle.id, { photoKeys: [await takePhoto(phone)] });
    await setActive(manager, driver, false);

    await phone.setAirplaneMode(false);
    await phone.waitMinutes(5);

    expect(listQueueRows(phone).filter(({ kind }) => kind === 'photo')).toEqual([]);
  });
});

describe("a former user's log on a shared phone", () => {
  async function countEventsAfter(dayCount, isOffline = false) {
    const phone = await server.startPhone(driver);
    await phone.setAirplaneMode(isOffline);
    await phone.changeStatus('OFF', 1);
    await phone.services.session.signOut(driver.user.id);
    await phone.waitMinutes(31);
    await phone.stop();
    server.clock.offsetMs += dayCount * DAY_MS;
    await phone.start();
    await phone.waitMinutes(1);
    return phone.sqlite.prepare('SELECT count(*) AS count FROM duty_events').get().count;
  }

  it('is still there after 29 days', async () => {
    expect(await countEventsAfter(29)).toBeGreaterThan(0);
  });

  it('is removed after 30 days', async () => {
    expect(await countEventsAfter(30)).toBe(0);
  });

  it('stays while the server lacks some of it', async () => {
    expect(await countEventsAfter(40, true)).toBeGreaterThan(0);
  });
});
