import { expect } from '@playwright/test';
import { MANAGER_EMAIL } from '../../dev/seed/drivers';
import { test } from './AppPage';

test('check 4: driving past 11 hours warns the driver and alerts the manager @advancesClock', async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn(MANAGER_EMAIL);
  const driver = await openApp();
  await driver.runSimulator('Sign in a driver with 9:55', '60 mph', '+1 h', '+5 min', '+1 min');

  await expect(driver.findText('Park as soon as it’s safe')).toBeVisible();
  await driver.pressControl('Simulator');
  await expect(driver.findControl('60 minutes left to drive')).toBeVisible();
  await expect(driver.findControl('15 minutes left to drive')).toBeVisible();
  await manager.runSimulator('Driving limit violation');
  await expect(manager.findText(/^Test Driver/)).toBeVisible();
});
