import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  createBackend,
  createFleet,
  fillField,
  pressControl,
  renderApp,
  startPhone,
} from '../support/renderApp';

async function renderInLanguage(language, initialUrl?) {
  const fleet = await createFleet();
  const { languageSetting, i18n } = fleet.phone.services;
  await languageSetting.changeLanguage(language);
  await renderApp(fleet.phone, initialUrl);
  return { ...fleet, t: i18n.t };
}

it('changes the language from the sign-in screen', async () => {
  await renderApp(await startPhone(createBackend()));

  await pressControl('English');
  await pressControl('Русский');

  expect(screen.getByRole('button', { name: 'Войти' })).toBeOnTheScreen();
});

it('stores 120,5 typed as gallons in French as 120.5', async () => {
  const { backend, t } = await renderInLanguage('fr', '/driver/fuel-receipts');

  await pressControl(t('fuel.add'));
  await fillField(t('fuel.units.gallons'), '120,5');
  await fillField(t('fuel.amount'), '456,70');
  await chooseOption(t('fuel.jurisdiction'), 'Illinois (IL)');
  await pressControl(t('common.save'));

  expect([...backend.store.receipts.values()]).toMatchObject([{ gallons: 120.5, amount: 456.7 }]);
});

it("shows the officer's view, with preset notes, in English to a Punjabi driver", async () => {
  const { t } = await renderInLanguage('pa');
  await pressControl(t('status.names.ON'));
  await pressControl(t('status.presets.fuel'));
  await pressControl(t('status.actions.ON'));

  await pressControl(t('inspection.title'));

  expect(screen.getByText(/· Fuel$/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/\p{Script=Gurmukhi}/u)).toEqual([]);
});
