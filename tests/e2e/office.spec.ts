import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { MANAGER_EMAIL } from '../../dev/seed/drivers';
import { createFleet, test } from './AppPage';

test('a manager reviews a finding of the worklist', async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn(MANAGER_EMAIL);
  await manager.openTab('Alerts');

  await manager.pressControls(/^Compliance worklist/, /^ELD malfunction/, 'Mark reviewed');
  await manager.fillField('What was done about it', 'Replaced the cable');
  await manager.pressControl('Save');

  await expect(manager.findText('Moved to “Reviewed”')).toBeVisible();
  await expect(manager.findControl(/^ELD malfunction/)).toHaveCount(0);
});

test('a manager finds a driver for a load, and sees the answer', async ({ openApp }) => {
  const fleet = await createFleet();
  const driver = await openApp();
  await driver.signIn(fleet.driver.user.email);
  await driver.changeStatus('On duty', 'Go on duty');
  const manager = await openApp();
  await manager.signIn(fleet.manager.user.email);
  await expect(manager.findControl('Map', 'tab')).toBeVisible();
  await manager.page.goto('/manager/find-driver');

  await manager.pressControl(/^Pickup(:|$)/);
  await manager.page.getByRole('dialog').locator('input').fill('Joliet');
  await manager.pressControl('Joliet, IL');
  await manager.fillField('Loaded miles', '300');
  await manager.pressControls('Show who can take it', 'Send the load', 'Messages');
  await driver.pressControls('Unread messages: 1', 'Yes');

  await expect(manager.findText(/^Yes: /)).toBeVisible();
});

test('a manager shares the record of a 4-hour wait in four taps', async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn(MANAGER_EMAIL);

  await manager.openTab('More');
  await manager.pressControls('Shipments', /^BOL 5512/);
  const download = manager.page.waitForEvent('download');
  await manager.pressControl('Share as PDF');

  await manager.page.setContent(await readFile(await (await download).path(), 'utf8'));
  await expect(manager.page.locator('body')).toContainText(/Detention:?\s*2:00/);
});
