import { snapshotRoute } from '@dutyline/core';
import { expect, it } from 'vitest';
import { addDriver, registerCompany } from '../../dev/api/testAccounts';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

it('keeps the chosen language across a restart', async () => {
  const phone = await server.startPhone();

  await phone.services.languageSetting.changeLanguage('pa');
  await phone.restart();

  expect(phone.services.i18n.language).toBe('pa');
});

it('stores a language that was chosen on the sign-in screen on the account', async () => {
  const { driver } = await server.createFleet();
  const phone = await server.startPhone();

  await phone.services.languageSetting.changeLanguage('fr');
  await phone.signIn(driver);

  expect((await driver.send(snapshotRoute, {})).user.language).toBe('fr');
});

it("switches a new phone to the account's language", async () => {
  const driver = await addDriver(await registerCompany(server.httpClient), { language: 'ru' });

  const phone = await server.startPhone(driver);

  expect(phone.services.i18n.language).toBe('ru');
});

it('keeps a language that was chosen offline when the connection returns', async () => {
  const phone = await server.startPhone((await server.createFleet()).driver);
  await phone.setAirplaneMode(true);
  await phone.services.languageSetting.changeLanguage('es');

  await phone.setAirplaneMode(false);
  await phone.syncNow();

  expect(phone.services.i18n.language).toBe('es');
  expect(phone.account.user.language).toBe('es');
});
