import { expect } from '@playwright/test';
import { MANAGER_EMAIL, MARIA } from '../../dev/seed/drivers';
import { createFleet, test } from './AppPage';

test("a manager plays a camera's clip and marks the event coached", async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn((await createFleet()).manager.user.email);
  await manager.openTab('Alerts');

  await manager.runSimulator('Camera: drowsy');
  await manager.pressControls(/^Safety events/, /^Drowsiness/);
  const video = manager.page.locator('video');
  await video.evaluate((element) => element.play());
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
  await manager.pressControl('Mark coached');
  await manager.fillField('Coaching note', 'Agreed on an earlier break');
  await manager.pressControl('Save');

  await expect(manager.findText('Coached')).toBeVisible();
});

test("a sensor's bytes cross a threshold and the manager is alerted", async ({ openApp }) => {
  const manager = await openApp();
  await manager.signIn(MANAGER_EMAIL);
  await manager.openTab('Fleet');
  await manager.pressControl('Sensors', 'radio');
  await expect(manager.findText('−0.4 °F')).toBeVisible();
  const driver = await openApp();
  await driver.signIn(MARIA.user.email);

  await driver.runSimulator('Reefer -5 °C');

  await manager.runSimulator('Reefer is out of range');
  await expect(manager.findText('23 °F')).toBeVisible();
});
