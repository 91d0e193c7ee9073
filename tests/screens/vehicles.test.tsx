import { screen } from 'expo-router/testing-library';
import { createFleet, fillField, pressControl, renderApp, startPhone } from '../support/renderApp';

beforeEach(async () => {
  const { backend, manager } = await createFleet();
  await renderApp(await startPhone(backend, manager), '/manager/fleet?section=vehicles');
  await pressControl('Add');
  await fillField('Unit number', '88');
});

it('saves a VIN with a wrong check digit only after a confirmation', async () => {
  await fillField('VIN', '1XXEXAMP8LE000124');
  await fillField('Plate', 'P88');

  await pressControl('Save vehicle');
  await pressControl('Save it anyway');

  expect(await screen.findByText('Truck 88')).toBeOnTheScreen();
});

it('asks before Back discards a typed vehicle', async () => {
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
