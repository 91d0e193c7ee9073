import { inviteRoutes } from '@dutyline/core';
import { expect } from '@playwright/test';
import writeExcelFile from 'write-excel-file/node';
import { buildVin, TEST_PASSWORD, TEST_PIN } from '../../dev/api/testAccounts';
import { MANAGER_EMAIL } from '../../dev/seed/drivers';
import { createFleet, test } from './AppPage';

async function openImports(openApp) {
  const { manager } = await createFleet();
  const app = await openApp();
  await app.signIn(manager.user.email);
  await app.openTab('More');
  await app.pressControl('Import from a file');
  return { app, manager };
}

test('a manager imports trucks from a workbook with a header of their own', async ({ openApp }) => {
  const { app } = await openImports(openApp);
  const workbook = await writeExcelFile([
    ['Rig', 'VIN', 'State'],
    [31, buildVin('31'), 'TX'],
  ]).toBuffer();

  await app.pressControl('Import trucks');
  await app.chooseFile('trucks.xlsx', workbook);
  await app.chooseOption('Unit number', /^Rig/);
  await app.pressControl('Import 1 truck');
  await expect(app.findControl('Undo')).toBeVisible();
  await app.pressControl('Back');
  await app.openTab('Fleet');
  await app.pressControl('Vehicles', 'radio');

  await expect(app.findText('Truck 31')).toBeVisible();
});

test('an imported driver joins with only a password and a PIN', async ({ openApp }) => {
  const { app, manager } = await openImports(openApp);
  await app.pressControl('Import drivers');
  await app.chooseFile(
    'drivers.csv',
    Buffer.from(`Name,Email,CDL,State\nLee Park,${crypto.randomUUID()}@example.com,K123,TX`),
  );
  await app.pressControl('Invite 1 driver');
  await expect(app.findControl('Undo')).toBeVisible();
  const { invites } = await manager.send(inviteRoutes.list, {});

  const driver = await openApp();
  await driver.pressControl('I have an invite code');
  await driver.fillField('Invite code', invites[0].code);
  await driver.pressControl('Continue');
  await driver.fillField('Password', TEST_PASSWORD);
  await driver.fillField('Inspection PIN', TEST_PIN);
  await driver.pressControl('Create account');

  await expect(driver.findControl('Logs', 'tab')).toBeVisible();
});

test("the map's list finds a truck by its trailer", async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn(MANAGER_EMAIL);

  await manager.pressControl('List');
  await manager.fillField('Truck, driver, town, trailer or BOL', 'tr91');

  await expect(manager.findControl(/^Truck \d/)).toHaveText([/Harjit Gill.*\d:\d\dto drive/s]);
});
