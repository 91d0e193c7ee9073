import { screen } from 'expo-router/testing-library';
import { addVehicle } from '../../dev/api/testAccounts';
import { postReceipt } from '../support/positions';
import { chooseOption, createFleet, fillField, pressControl, renderApp, startPhone } from '../support/renderApp';

let fleet;

beforeEach(async () => {
  fleet = await createFleet();
});

describe('IFTA on January 8', () => {
  const openIfta = async () => renderApp(await startPhone(fleet.backend, fleet.manager), '/manager/ifta');

  it('opens at Q1 for a company with nothing in Q4', async () => {
    await openIfta();

    expect(await screen.findByText('Q1 2027')).toBeOnTheScreen();
  });

  describe('with fuel in Q4', () => {
    beforeEach(async () => {
      await postReceipt(fleet.manager, fleet.vehicle.id, { date: '2026-12-20' });
      await addVehicle(fleet.manager, { unitNumber: '7', fuelType: 'cng' });
      await openIfta();
    });

    async function openReceiptForm() {
      await pressControl('Receipts', 'radio');
      await pressControl('Add a receipt');
    }

    it('opens at Q4, with its due date', async () => {
      expect(await screen.findByText('Due Feb 1, 2027')).toBeOnTheScreen();
    });

    it("asks for a new receipt's date", async () => {
      await openReceiptForm();

      expect(screen.getByRole('button', { name: 'Date: Choose' })).toBeOnTheScreen();
    });

    it("gives a new receipt the chosen truck's fuel", async () => {
      await openReceiptForm();

      await chooseOption('Truck', /Truck 7/);

      expect(screen.getByRole('button', { name: 'Fuel type: CNG' })).toBeOnTheScreen();
    });
  });
});

describe('a driver who logs "Fuel"', () => {
  beforeEach(async () => {
    await fleet.phone.changeStatus('ON', 1, 'Fuel');
    await renderApp(fleet.phone);
    await pressControl('Add a receipt');
  });

  it('is offered a receipt with the state of their position', async () => {
    expect(await screen.findByRole('button', { name: /^State or province: Illinois/ })).toBeOnTheScreen();
  });

  it('finds 378.5 again under Liters after saving it', async () => {
    await pressControl('Liters', 'radio');
    await fillField('Liters', '378.5');
    await fillField('Total paid', '400');
    await pressControl('Save');
    await renderApp(fleet.phone, '/driver/fuel-receipts');

    await pressControl(/99\.99/);
    await pressControl('Liters', 'radio');

    expect(screen.getByLabelText('Liters')).toHaveDisplayValue('378.5');
  });
});
