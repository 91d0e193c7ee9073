import { beforeEach, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createBaseDependencies } from '../../../../tests/support/baseDependencies';
import { flushPromises } from '../../adapters/testing/flushPromises';
import { listLocalPayloads } from '../records/queueRows';
import { LanguageSetting } from './LanguageSetting';

let base, sessionStore, setting;

beforeEach(async () => {
  base = await createBaseDependencies();
  sessionStore = createStore(() => ({ account: null }));
  setting = new LanguageSetting({ ...base, session: { store: sessionStore } });
});

async function receiveAccount(language) {
  sessionStore.setState({ account: { user: { id: 'driver', language } } });
  await flushPromises();
}

it("follows the account's language", async () => {
  await receiveAccount('es');

  expect(base.i18n.language).toBe('es');
});

it('gives the account a language that was chosen before the sign-in', async () => {
  await setting.changeLanguage('pa');

  await receiveAccount('es');

  expect(await listLocalPayloads(base.database, 'driver', 'profile')).toEqual([{ language: 'pa' }]);
});

it("prefers the phone's language to an account's default of English", async () => {
  await base.i18n.changeLanguage('ru');

  await receiveAccount('en');

  expect(base.i18n.language).toBe('ru');
});

it('keeps a choice that has not been uploaded', async () => {
  await receiveAccount('es');
  await setting.changeLanguage('pa');

  await receiveAccount('fr');

  expect(base.i18n.language).toBe('pa');
});
