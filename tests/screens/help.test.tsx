import { screen } from '@testing-library/react-native';
import { registerCompany, TEST_SUPPORT_CONTACTS } from '../../dev/api/testAccounts';
import { createBackend, fillField, pressControl, renderApp, runAndSettle, startPhone } from '../support/renderApp';

async function openHelp(support = { phoneNumbers: TEST_SUPPORT_CONTACTS.phoneNumbers, isChatAvailable: true }) {
  const backend = createBackend();
  const phone = await startPhone(backend);
  phone.handleRequest = async (request) =>
    request.url === '/support' ? { status: 200, body: JSON.stringify(support) } : backend.handleRequest(request);
  await renderApp(phone);
  await pressControl('Help');
  return phone;
}

it('dials the number for the chosen language', async () => {
  const phone = await openHelp();
  await pressControl('English');
  await pressControl('Español');

  await pressControl(/\+1 312/);

  expect(phone.simulation.store.getState().outputs).toEqual([`Dialled ${TEST_SUPPORT_CONTACTS.phoneNumbers.es}`]);
});

it('says so when a channel is not configured', async () => {
  await openHelp({ phoneNumbers: {}, isChatAvailable: false });

  expect(await screen.findByText('No phone line is set up for this language.')).toBeOnTheScreen();
});

describe('a chat request while signed out and offline', () => {
  async function requestChat() {
    const phone = await openHelp();
    await runAndSettle(() => phone.setAirplaneMode(true));
    await pressControl(/^Request a chat/);
    await fillField('How can we help?', 'I cannot sign in');
    await fillField('E-mail for the reply', 'maria@example.com');
    await pressControl('Send request');
    return phone;
  }

  it('is queued', async () => {
    await requestChat();

    expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  });

  it('cannot be read by the next person', async () => {
    const phone = await requestChat();

    await renderApp(phone);
    await pressControl('Help');

    expect(screen.queryByText(/I cannot sign in/)).not.toBeOnTheScreen();
  });
});

it('finds an article by a word of its text', async () => {
  await openHelp();

  await fillField('Search help', 'PAPER LOGS');

  expect(screen.getByRole('button', { name: 'Malfunction instructions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Transfer instructions' })).not.toBeOnTheScreen();
});

it('shows an owner-operator no article about dispatch', async () => {
  const backend = createBackend();
  const owner = await registerCompany(backend.httpClient, {}, { role: 'owner' });

  await renderApp(await startPhone(backend, owner), '/help');

  expect(screen.getByRole('button', { name: 'Transfer instructions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Who has the hours for a load?' })).not.toBeOnTheScreen();
});
