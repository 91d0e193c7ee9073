import { screen } from 'expo-router/testing-library';
import { postTwoStateQuarter } from '../support/positions';
import { createFleet, pressControl, renderApp, startPhone } from '../support/renderApp';

describe('check 11: IFTA calculation', () => {
  it('shows MPG 5.0, taxable gallons of 120 and 80, and net gallons of −80 and +80', async () => {
    const { backend, manager, vehicle } = await createFleet();
    await postTwoStateQuarter(manager, vehicle.id);
    await renderApp(await startPhone(backend, manager));

    await pressControl('IFTA');
    await pressControl('Previous quarter');
    await pressControl('Previous quarter');

    expect(await screen.findByText(/5\.0 MPG/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Illinois/ })).toHaveTextContent(/Taxable gal120.*Net gal−80/);
    expect(screen.getByRole('button', { name: /Indiana/ })).toHaveTextContent(/Taxable gal80.*Net gal\+80/);
  });
});
