import { screen } from 'expo-router/testing-library';
import { addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { sendMessage } from '../support/officeRecords';
import { createBackend, createFleet, pressControl, renderApp, runAndSettle, startPhone } from '../support/renderApp';

describe('a load from the office', () => {
  let backend, phone, load;

  beforeEach(async () => {
    const fleet = await createFleet();
    ({ backend, phone } = fleet);
    load = await sendMessage(fleet.manager, fleet.driver, 'Joliet to Memphis', { kind: 'load' });
    await phone.syncNow();
  });

  it('is accepted in two taps from Home', async () => {
    await renderApp(phone);

    await pressControl('Unread messages: 1');
    await pressControl('Yes');
    await runAndSettle(() => phone.syncNow());

    expect([...backend.store.messages.values()].at(-1)).toMatchObject({ kind: 'acceptance', answeredId: load.id });
  });

  it('cannot be answered twice, even offline', async () => {
    await phone.setAirplaneMode(true);
    await renderApp(phone, '/driver/messages');

    await pressControl('No');

    expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
  });

  it('cannot be read in the status Driving', async () => {
    await phone.changeStatus('D');

    await renderApp(phone, '/driver/messages');

    expect(screen.getByText(/Messages open once the truck has stopped/)).toBeOnTheScreen();
    expect(screen.queryByText('Joliet to Memphis')).toBeNull();
  });
});

it('sends the written notice of a malfunction with one tap', async () => {
  const { backend, phone } = await createFleet();
  await phone.pairUnit();
  await phone.driveAt(30, 1);
  phone.setUnitInRange(false);
  await phone.driveAt(30, 30);
  await renderApp(phone);
  await pressControl('Malfunction');

  await pressControl('Send the written notice');
  await runAndSettle(() => phone.syncNow());

  expect([...backend.store.messages.values()]).toMatchObject([
    { kind: 'malfunctionNotice', text: expect.stringContaining('Engine link') },
  ]);
});

it.each([
  ['drive', 'Home'],
  ['manage', 'Map'],
])('shows an owner-operator neither messages nor dispatch in the mode %s', async (ownerMode, tabName) => {
  const backend = createBackend();
  const owner = await registerCompany(backend.httpClient, {}, { role: 'owner' });
  await addVehicle(owner);
  const phone = await startPhone(backend, owner);
  await phone.services.session.setPreferences({ ownerMode });
  await renderApp(phone);

  await pressControl(tabName);

  expect(screen.queryByRole('button', { name: /Messages|Find a driver/ })).toBeNull();
});
