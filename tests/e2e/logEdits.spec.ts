import { expect } from '@playwright/test';
import { createFleet, test } from './AppPage';

test("a driver accepts a manager's edit and certifies the day again", async ({ openApp }) => {
  const fleet = await createFleet();
  const driver = await openApp();
  await driver.signIn(fleet.driver.user.email);
  await driver.changeStatus('On duty', 'Go on duty');

  const manager = await openApp();
  await manager.signIn(fleet.manager.user.email);
  await manager.openTab('Fleet');
  await manager.pressControls(/^Maria Rivera/, 'View logs', /^ON/);
  await manager.pressControl('Sleeper', 'radio');
  await manager.pressControls('Wrong status', 'Review the change', 'Send to the driver');

  await driver.pressControls(/^1 edit request/, 'Accept', 'Agree', 'Accept the change', 'Back');
  await expect(driver.findText('SB · Sleeper')).toBeVisible();
  await driver.openTab('Logs');
  await driver.pressControls('Certify again', 'Agree');
  await expect(driver.findText('Certified')).toBeVisible();

  await manager.page.reload();
  await expect(manager.findControl(/^SB/)).toBeVisible();
  await expect(manager.findText('Certified')).toBeVisible();
});
