import { profileRoutes } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { addDriver, addUser, TEST_PASSWORD } from '../../dev/api/testAccounts';
import { deleteOwnAccount } from '../../mobile/src/lib/account/deleteOwnAccount';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, phone;

beforeEach(async () => {
  ({ manager, driver } = await server.createFleet());
  phone = await server.startPhone(driver);
});

const deleteDriver = (password = TEST_PASSWORD) => deleteOwnAccount(phone.services, driver.user, password);
const deleteManager = () => manager.send(profileRoutes.delete, { body: { password: TEST_PASSWORD } });

it('ends the sign-in', async () => {
  await deleteDriver();

  await expect(phone.signIn(driver)).rejects.toMatchObject({ status: 401 });
});

it('keeps the log for the carrier, with its unsent events', async () => {
  await phone.changeStatus('ON', 10);
  await phone.changeStatus('OFF');

  await deleteDriver();

  expect((await server.readTimeline(manager, driver)).map(({ status }) => status)).toEqual(['ON', 'OFF']);
});

it('frees the e-mail address', async () => {
  await deleteDriver();

  const newDriver = await addDriver(manager, { email: driver.user.email });

  expect(newDriver.user.email).toBe(driver.user.email);
});

it('needs the password', async () => {
  await expect(deleteDriver('another-password')).rejects.toMatchObject({ code: 'wrong_password' });
});

it('is refused while the driver is on duty', async () => {
  await phone.changeStatus('ON');

  await expect(deleteDriver()).rejects.toMatchObject({ code: 'off_duty_required' });
});

it('is refused for the only manager of active drivers', async () => {
  await expect(deleteManager()).rejects.toMatchObject({ code: 'last_manager' });
});

it('is allowed for a manager who has a colleague', async () => {
  await addUser(manager, 'manager');

  await deleteManager();

  await expect(phone.signIn(manager)).rejects.toMatchObject({ status: 401 });
});
