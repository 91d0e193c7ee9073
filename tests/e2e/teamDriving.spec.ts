import { writeFileSync } from 'node:fs';
import { driverRoutes, HOUR_MS, transferRoutes } from '@dutyline/core';
import { expect } from '@playwright/test';
import { addDriver, TEST_PIN } from '../../dev/api/testAccounts';
import { createFleet, test } from './AppPage';

test("a team's day with two swaps gives two correct logs @advancesClock", async ({ openApp }, testInfo) => {
  const { manager, driver } = await createFleet();
  const coDriver = await addDriver(manager, { firstName: 'Harjit', lastName: 'Gill' });
  const phone = await openApp();
  await phone.signIn(driver.user.email);
  await phone.openTab('More');
  await phone.pressControl('Add a co-driver');
  await phone.signIn(coDriver.user.email);
  await phone.pressControl('Switch to Maria');
  await phone.fillField('Inspection PIN', TEST_PIN);
  await phone.pressControl('Unlock');
  await expect(phone.findControl('Switch to Harjit')).toBeVisible();
  await phone.runSimulator('Pair now');

  for (const [name, duration] of [
    ['Maria Rivera', '+30 min'],
    ['Harjit Gill', '+5 min'],
    ['Maria Rivera', '+5 min'],
  ]) {
    await phone.pressControl(name, 'radio');
    await expect(phone.findControl(name, 'radio')).toBeChecked();
    await phone.runSimulator('60 mph', duration, '0 mph', '+1 min');
  }

  const summaries = await Promise.all(
    [driver, coDriver].map(({ user }) => manager.send(driverRoutes.get, { params: user })),
  );
  const drivenHours = summaries.map(({ remainingMs }) => 11 - remainingMs.drive / HOUR_MS);
  expect(drivenHours).toEqual([expect.closeTo(37 / 60, 1), expect.closeTo(6 / 60, 1)]);
  expect(summaries.map(({ currentStatus }) => currentStatus.status)).toEqual(['D', 'ON']);
  for (const { user } of [driver, coDriver]) {
    const { fileName, text } = await manager.send(transferRoutes.getOutputFile, {
      params: user,
      query: { format: 'json' },
    });
    expect(text.split('\r')[2]).toMatch(user === driver.user ? /^Gill,Harjit,/ : /^Rivera,Maria,/);
    writeFileSync(testInfo.outputPath(`${fileName}.csv`), text);
  }
});
