import { expect } from '@playwright/test';
import { createFleet, test } from './AppPage';

async function fillNewUser(app, firstName, lastName) {
  await app.fillField('First name', firstName);
  await app.fillField('Last name', lastName);
  await app.fillField('E-mail', `${firstName}.${Date.now()}@example.com`);
  await app.fillField('Password', 'correct horse');
}

test('check 1: a new company adds a vehicle and a driver, who starts with full clocks', async ({ openApp }) => {
  const manager = await openApp();
  await manager.pressControl('Set up a new company');
  await manager.fillField('Company name', 'Lakeshore Lines');
  await manager.fillField('USDOT number', '1234567');
  await manager.chooseOption('Home terminal time zone', 'Central Time');
  await fillNewUser(manager, 'Dana', 'Okafor');
  await manager.pressControl('Create company');

  await manager.openTab('Fleet');
  await manager.pressControl('Vehicles', 'radio');
  await manager.pressControl('Add vehicle');
  await manager.fillField('Unit number', '204');
  await manager.fillField('VIN', '1XXEXAMP8LE000123');
  await manager.fillField('Plate', 'P10204');
  await manager.chooseOption('Base state or province', 'Illinois (IL)');
  await manager.pressControl('Save vehicle');
  await expect(manager.findControl(/^Truck 204/)).toBeVisible();

  await manager.pressControl('Drivers', 'radio');
  await manager.pressControl('Invite a driver');
  await manager.pressControl('Create code');
  const code = await manager.findText(/^\w{4}-\w{4}$/).innerText();

  const driver = await openApp();
  await driver.pressControl('I have an invite code');
  await driver.fillField('Invite code', code.toLowerCase());
  await driver.pressControl('Continue');
  await fillNewUser(driver, 'Maria', 'Rivera');
  await driver.fillField('Driver’s license number', 'R162-5487');
  await driver.chooseOption('Issued in', 'Illinois (IL)');
  await driver.fillField('Inspection PIN', '1357');
  await driver.pressControl('Create account');

  await expect(driver.findText(/^No logs yet/)).toBeVisible();
  await expect(driver.findControl(/^\w+: (\d+:00) left of \1$/)).toHaveCount(4);
});

test('check 5: three offline status changes survive a restart and reach the manager in order', async ({ openApp }) => {
  const fleet = await createFleet();
  const driver = await openApp();
  await driver.signIn(fleet.driver.user.email);
  await expect(driver.findText(/^No logs yet/)).toBeVisible();

  await driver.runSimulator('Airplane mode');
  await driver.changeStatus('On duty', 'Go on duty');
  await driver.changeStatus('Sleeper', 'Go to sleeper');
  await driver.changeStatus('Off duty', 'Go off duty');
  await expect(driver.findControl('Offline · 3 saved')).toBeVisible();
  await driver.page.reload();
  await expect(driver.findControl('Offline · 3 saved')).toBeVisible();
  await driver.runSimulator('Airplane mode');
  await driver.openTab('Logs');
  await expect(driver.findControl('Synced', 'img')).toHaveCount(3);

  const manager = await openApp();
  await manager.signIn(fleet.manager.user.email);
  await manager.openTab('Fleet');
  await manager.pressControl(/^Maria Rivera/);
  await manager.pressControl('View logs');

  await expect(manager.findControl(/Synced/)).toHaveText([/^ON/, /^SB/, /^OFF/]);
});
