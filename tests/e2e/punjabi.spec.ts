import { createI18n, dvirRoutes, inviteRoutes } from '@dutyline/core';
import { expect } from '@playwright/test';
import { addVehicle, buildNewUser, registerCompany, TEST_PASSWORD, TEST_PIN } from '../../dev/api/testAccounts';
import { httpClient, test } from './AppPage';

const { t } = createI18n(['pa']);

test('a driver joins, changes status, saves a DVIR and requests a chat, all in Punjabi', async ({ openApp }) => {
  const manager = await registerCompany(httpClient);
  await addVehicle(manager);
  const { code } = await manager.send(inviteRoutes.create, { body: { role: 'driver' } });
  const driver = await openApp({ locale: 'pa-IN' });

  await driver.pressControl(t('auth.haveInvite'));
  await driver.fillField(t('auth.inviteCode'), code);
  await driver.pressControl(t('common.continue'));
  await driver.fillField(t('auth.firstName'), 'ਹਰਜੀਤ');
  await driver.fillField(t('auth.lastName'), 'ਗਿੱਲ');
  await driver.fillField(t('auth.licenseNumber'), 'G400-1234');
  await driver.chooseOption(t('auth.licenseState'), 'Illinois (IL)');
  await driver.fillField(t('auth.email'), buildNewUser().email);
  await driver.fillField(t('auth.password'), TEST_PASSWORD);
  await driver.fillField(t('pin.label'), TEST_PIN);
  await driver.pressControl(t('auth.createAccount'));

  await driver.changeStatus(t('status.names.ON'), t('status.actions.ON'));
  await expect(driver.findText(`ON · ${t('status.names.ON')}`)).toBeVisible();

  await driver.openTab(t('tabs.dvir'));
  await driver.pressControls(t('dvir.types.pre'), t('dvir.signAndSave'));
  await driver.drawSignature(t('dvir.signature'));
  await driver.pressControl(t('dvir.save'));
  await expect
    .poll(() => manager.send(dvirRoutes.list, { query: {} }))
    .toMatchObject({ items: [{ driverName: 'ਹਰਜੀਤ ਗਿੱਲ' }] });

  await driver.openTab(t('tabs.more'));
  await driver.pressControls(t('help.title'), new RegExp(`^${t('help.chat')}`));
  await driver.fillField(t('help.message'), 'ਮੇਰਾ ELD ਨਹੀਂ ਜੁੜ ਰਿਹਾ');
  await driver.pressControl(t('help.send'));
  await expect(driver.findText(t('help.states.forwarded'))).toBeVisible();
});
