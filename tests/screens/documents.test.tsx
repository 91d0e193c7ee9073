import { screen } from 'expo-router/testing-library';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { createFleet, pressControl, renderApp, runAndSettle } from '../support/renderApp';

let backend, phone, vehicle;

beforeEach(async () => {
  ({ backend, phone, vehicle } = await createFleet());
  await changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id, shippingDocument: 'BOL 12' });
  await phone.changeStatus('ON');
  await phone.setAirplaneMode(true);
  await renderApp(phone, '/driver/documents');
  await pressControl('Add a document');
});

it('keeps the form open when the photo is missing', async () => {
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Add a document' })).toBeOnTheScreen();
});

describe('a document that was photographed offline', () => {
  beforeEach(async () => {
    await pressControl('Scale ticket');
    await pressControl('Take a photo');
    await pressControl('Save');
  });

  it('is uploaded later with the truck, shipping document and town', async () => {
    await runAndSettle(() => phone.setAirplaneMode(false));
    await runAndSettle(() => phone.syncNow());

    expect([...backend.store.documents.values()]).toMatchObject([
      {
        type: 'scale',
        vehicleId: vehicle.id,
        shippingDocument: 'BOL 12',
        location: { name: expect.stringMatching(/, IL$/) },
      },
    ]);
  });

  it('shows on its log day', async () => {
    await renderApp(phone);

    await pressControl('Logs');

    expect(await screen.findByRole('button', { name: /^Scale ticket/ })).toBeOnTheScreen();
  });

  it('shows in inspection mode on request', async () => {
    await renderApp(phone);

    await pressControl('Roadside inspection');
    await pressControl('Supporting documents');

    expect(await screen.findByRole('button', { name: /^Scale ticket/ })).toBeOnTheScreen();
  });
});
