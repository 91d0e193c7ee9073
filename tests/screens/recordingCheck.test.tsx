import { screen } from 'expo-router/testing-library';
import { createFleet, pressControl, renderApp, toggleSwitch } from '../support/renderApp';

const WARNING = 'Driving may not be recorded';
let phone;

beforeEach(async () => {
  ({ phone } = await createFleet());
  await phone.pairUnit();
});

describe('Home', () => {
  it('shows no warning while everything is in place', async () => {
    await renderApp(phone);

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it.each(['bluetoothPower', 'locationServices', 'location', 'backgroundLocation', 'batteryExemption'])(
    'warns without %s',
    async (name) => {
      phone.simulation.setPermission(name, 'denied');

      await renderApp(phone);

      expect(screen.getByText(WARNING)).toBeOnTheScreen();
    },
  );

  it('warns a driver on duty whose phone has lost the link', async () => {
    await phone.changeStatus('ON');
    phone.setUnitInRange(false);

    await renderApp(phone);

    expect(screen.getByText('Your phone can’t reach the ELD unit.')).toBeOnTheScreen();
  });

  it('does not warn a driver who is off duty away from the truck', async () => {
    await phone.changeStatus('OFF');
    phone.setUnitInRange(false);

    await renderApp(phone);

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('opens Recording check from the ELD badge', async () => {
    await renderApp(phone);

    await pressControl('ELD');
    await pressControl('Recording check');

    expect(screen.getByText('Driving is recorded by itself, also with the screen off.')).toBeOnTheScreen();
  });
});

describe('Recording check', () => {
  it('fixes a condition with one tap', async () => {
    phone.simulation.setPermission('batteryExemption', 'undetermined');
    await renderApp(phone, '/driver/recording');

    await pressControl('Let Dutyline keep running');

    expect(screen.getByText('Driving is recorded by itself, also with the screen off.')).toBeOnTheScreen();
  });

  it('opens Settings for a permission that the system will not ask for again', async () => {
    phone.simulation.setPermission('backgroundLocation', 'denied');
    await renderApp(phone, '/driver/recording');

    await pressControl('Allow all the time');

    expect(phone.simulation.store.getState().outputs).toEqual(['Opened Settings']);
  });

  it('stops the service after the driver confirms', async () => {
    await renderApp(phone, '/driver/recording');

    await toggleSwitch('Record with the screen off');
    await pressControl('Turn off');

    expect(phone.simulation.isLocationServiceRunning).toBe(false);
  });

  it('shares a diagnostic file without the token', async () => {
    await renderApp(phone, '/driver/recording');

    await pressControl('Share a diagnostic file');

    const [{ text }] = phone.simulation.sharedFiles;
    expect(JSON.parse(text)).toMatchObject({ unitSerial: 'WQ-87A4204' });
    expect(text).not.toContain('eyJ');
  });
});

it('schedules the warnings again when the driver returns from Settings', async () => {
  await phone.changeStatus('D', 1);
  const replaceScheduled = jest.spyOn(phone.simulation.notifications, 'replaceScheduled');

  phone.simulation.store.setState({ isInBackground: true });
  phone.simulation.store.setState({ isInBackground: false });
  await phone.waitUntilIdle();

  expect(replaceScheduled.mock.lastCall[0].length).toBeGreaterThan(0);
});

it('names location as the reason for a failed scan', async () => {
  phone.simulation.setPermission('locationServices', 'undetermined');

  await renderApp(phone, '/pair-unit');

  expect(screen.getByText(/because your phone’s location is off/)).toBeOnTheScreen();
});
