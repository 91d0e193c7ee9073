import { expect } from '@playwright/test';
import { createFleet, test } from './AppPage';

test('an offline report with a photo reaches the manager, whose sign-off makes D available again', async ({
  openApp,
}) => {
  const fleet = await createFleet();
  const driver = await openApp();
  await driver.signIn(fleet.driver.user.email);
  await driver.openTab('DVIR');
  await driver.runSimulator('Airplane mode');
  await driver.pressControls('Pre-trip', /^Tires/);
  await driver.fillField('What’s wrong?', 'Sidewall cut');
  await driver.pressControl('Unsafe to drive', 'switch');
  await driver.pressControls('Take a photo', 'Sign and save');
  await driver.drawSignature();
  await driver.pressControl('Save report');
  await expect(driver.findText(/Photo pending/)).toBeVisible();
  await driver.runSimulator('Airplane mode');

  const manager = await openApp();
  await manager.signIn(fleet.manager.user.email);
  await manager.openTab('Alerts');
  await manager.pressControls(/^Defects/, 'View report', 'View photo');
  await expect(manager.page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await manager.pressControls('Close', 'Sign off');
  await manager.fillField('What was done?', 'New tire');
  await manager.pressControl('Sign for the carrier');

  await expect(driver.findText('This truck is unsafe to drive')).toHaveCount(0);
  await driver.openTab('Home');
  await driver.changeStatus('Driving', 'Start driving');
  await expect(driver.findText('D · Driving')).toBeVisible();
});
