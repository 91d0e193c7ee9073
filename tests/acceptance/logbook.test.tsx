import { screen } from 'expo-router/testing-library';
import {
  advanceMinutes,
  chooseOption,
  createBackend,
  createFleet,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
  startPhone,
} from '../support/renderApp';

async function fillNewUser(firstName, lastName) {
  await fillField('First name', firstName);
  await fillField('Last name', lastName);
  await fillField('E-mail', `${firstName}@example.com`);
  await fillField('Password', 'correct horse');
}

describe('check 1: empty company', () => {
  it('shows a newly invited driver full clocks and no logs', async () => {
    const backend = createBackend();
    await renderApp(await startPhone(backend));
    await pressControl('Set up a new company');
    await fillField('Company name', 'Lakeshore Lines');
    await fillField('USDOT number', '1234567');
    await chooseOption('Home terminal time zone', 'Central Time');
    await fillNewUser('Dana', 'Okafor');
    await pressControl('Create company');

    await pressControl('Fleet');
    await pressControl('Vehicles', 'radio');
    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
    await pressControl('Add vehicle');
    await fillField('Unit number', '204');
    await fillField('VIN', '1XXEXAMP8LE000123');
    await fillField('Plate', 'P10204');
    await chooseOption('Base state or province', 'Illinois (IL)');
    await pressControl('Save vehicle');
    expect(await screen.findByText('Truck 204')).toBeOnTheScreen();

    await pressControl('Drivers', 'radio');
    await pressControl('Invite a driver');
    await pressControl('Create code');
    const code = (await screen.findByText(/^\w{4}-\w{4}$/)).props.children;

    await renderApp(await startPhone(backend));
    await pressControl('I have an invite code');
    await fillField('Invite code', code.toLowerCase());
    await pressControl('Continue');
    await fillNewUser('Maria', 'Rivera');
    await fillField('Driver’s license number', 'R162-5487');
    await chooseOption('Issued in', 'Illinois (IL)');
    await fillField('Inspection PIN', '1357');
    await pressControl('Create account');

    expect(await screen.findByText('No logs yet — choose a status to begin')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /left of/ }).map((clock) => clock.props.accessibilityLabel)).toEqual([
      'Drive: 11:00 left of 11:00',
      'Window: 14:00 left of 14:00',
      'Break: 8:00 left of 8:00',
      'Cycle: 70:00 left of 70:00',
    ]);
  });
});

describe('check 5: offline logging', () => {
  it('shows the manager three offline status changes, synced and in order', async () => {
    const { backend, manager, phone } = await createFleet();
    await renderApp(phone);
    await runAndSettle(() => phone.setAirplaneMode(true));
    for (const [status, action] of [
      ['On duty', 'Go on duty'],
      ['Sleeper', 'Go to sleeper'],
      ['Off duty', 'Go off duty'],
    ]) {
      await pressControl(status);
      await pressControl(action);
      await advanceMinutes(backend, 10);
    }
    expect(screen.getByRole('button', { name: 'Offline · 3 saved' })).toBeOnTheScreen();

    await runAndSettle(() => phone.setAirplaneMode(false));
    await renderApp(await startPhone(backend, manager));
    await pressControl('Fleet');
    await pressControl(/Maria Rivera/);
    await pressControl('View logs');

    expect(await screen.findAllByRole('img', { name: 'Synced' })).toHaveLength(3);
    expect(screen.getAllByText(/^(ON|SB|OFF)$/).map((tag) => tag.props.children)).toEqual(['ON', 'SB', 'OFF']);
  });
});
