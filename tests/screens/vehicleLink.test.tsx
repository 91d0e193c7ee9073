import { screen } from 'expo-router/testing-library';
import { advanceMinutes, createFleet, pressControl, renderApp, runAndSettle } from '../support/renderApp';

it('offers no control while the truck moves', async () => {
  const { phone } = await createFleet();
  await phone.pairUnit();
  await renderApp(phone);

  await runAndSettle(() => phone.driveAt(30, 1));

  expect(screen.queryAllByRole('button')).toEqual([]);
});

it('unlocks when the link is lost in motion', async () => {
  const { backend, phone } = await createFleet();
  await phone.pairUnit();
  await phone.driveAt(30, 1);
  await renderApp(phone);

  await runAndSettle(() => phone.setUnitInRange(false));
  await advanceMinutes(backend, 1);

  expect(screen.getByRole('button', { name: 'Off duty' })).toBeOnTheScreen();
});

it('tells the driver what to do about a malfunction', async () => {
  const { phone } = await createFleet();
  await phone.pairUnit();
  await phone.driveAt(30, 1);
  phone.setUnitInRange(false);
  await phone.driveAt(30, 30);
  await renderApp(phone);

  await pressControl('Malfunction');

  expect(screen.getByText(/Tell your carrier in writing within 24 hours/)).toBeOnTheScreen();
});

it('asks a driver who moves the truck without signing in to stop', async () => {
  const { phone, driver } = await createFleet();
  await phone.pairUnit();
  await phone.services.session.signOut(driver.user.id);
  await renderApp(phone);

  await runAndSettle(() => phone.driveAt(30, 1));

  expect(screen.getByText('Stop and sign in')).toBeOnTheScreen();
});

it("reports a VIN that differs from the selected truck's during pairing", async () => {
  const { phone } = await createFleet();
  phone.simulation.truck.updateState({ vin: '1M8GDM9AXKP042788' });
  await renderApp(phone, '/pair-unit');

  await pressControl(/WQ-/);

  expect(await screen.findByText(/The engine’s VIN isn’t the one on file/)).toBeOnTheScreen();
});

it('shows the steps and a link to Settings when Bluetooth is denied', async () => {
  const { phone } = await createFleet();
  phone.simulation.setPermission('bluetooth', 'denied');
  await renderApp(phone, '/pair-unit');

  await pressControl('Open Settings');

  expect(phone.simulation.store.getState().outputs).toEqual(['Opened Settings']);
});
