import { screen } from '@testing-library/react-native';
import { registerCompany, TEST_PASSWORD } from '../../dev/api/testAccounts';
import { chooseOption, createBackend, fillField, pressControl, renderApp, startPhone } from '../support/renderApp';

it('registers a manager who typed and cleared a licence as an owner', async () => {
  const backend = createBackend();
  await renderApp(await startPhone(backend), '/register');
  await pressControl('Owner-operator', /radio|tab|button/);
  await fillField('Driver’s license number', 'A');
  await fillField('Driver’s license number', '');
  await pressControl('Fleet manager', /radio|tab|button/);

  await fillField('Company name', 'Ridge Freight');
  await fillField('USDOT number', '1234567');
  await chooseOption('Home terminal time zone', /^Central/);
  await fillField('First name', 'Dana');
  await fillField('Last name', 'Reed');
  await fillField('E-mail', 'dana@ridge.example');
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Create company');

  expect([...backend.store.users.values()]).toMatchObject([{ role: 'manager', licenseNumber: null }]);
});

it('asks for the earlier reset code when no more can be sent', async () => {
  const backend = createBackend();
  const { user } = await registerCompany(backend.httpClient);
  const phone = await startPhone(backend);
  const refusal = { status: 429, body: JSON.stringify({ error: { code: 'rate_limited', message: 'too many codes' } }) };
  phone.handleRequest = async () => refusal;
  await renderApp(phone, '/reset-password');

  await fillField('E-mail', user.email);
  await pressControl('Send the code');

  expect(await screen.findByLabelText('Reset code')).toBeOnTheScreen();
});
