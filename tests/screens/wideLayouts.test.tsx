import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createFleet, pressControl, renderApp, runAndSettle, startPhone } from '../support/renderApp';

function setWindowSize(width: number, height: number) {
  return runAndSettle(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

beforeEach(async () => {
  const { backend, manager } = await createFleet();
  await renderApp(await startPhone(backend, manager), '/manager/fleet?section=vehicles');
  await setWindowSize(1024, 600);
  await pressControl(/^Truck 204/);
});

it('opens a truck beside the list', () => {
  expect(screen.getByRole('heading', { name: 'Truck 204' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
});

it('keeps only the truck open when the screen becomes narrow', async () => {
  await setWindowSize(600, 1024);

  expect(screen.getByRole('heading', { name: 'Truck 204' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Fleet' })).toBeNull();
});
