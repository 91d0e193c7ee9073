import { expect } from '@playwright/test';
import { test } from './AppPage';

test('check 10: an offline transfer is queued, survives a restart and is sent on reconnect', async ({ openApp }) => {
  const driver = await openApp();
  await driver.signIn('maria@prairie.example');
  await expect(driver.findControl(/^Cycle:/)).toBeVisible();
  await driver.runSimulator('Airplane mode');
  await driver.pressControls('Roadside inspection', 'Transfer logs');
  await driver.fillField('Officer’s comment key', 'INSP 4417');
  await driver.pressControl('Send to FMCSA');
  await expect(driver.findText(/will send when online/)).toBeVisible();

  await driver.page.reload();
  await driver.runSimulator('Airplane mode');

  await driver.pressControl('Transfer logs · Sent');
  await expect(driver.findText(/FMCSA status: Valid/)).toBeVisible();
});
