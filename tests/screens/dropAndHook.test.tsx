import { screen } from 'expo-router/testing-library';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { listPhoneEvents } from '../support/drivingLog';
import { createFleet, fillField, pressControl, renderApp } from '../support/renderApp';

let phone;

beforeEach(async () => {
  const fleet = await createFleet();
  phone = fleet.phone;
  await changeEquipment(phone.services, phone.account, { vehicleId: fleet.vehicle.id, trailerNumbers: 'TR88' });
  await phone.changeStatus('D', 30);
  await renderApp(phone);
  await pressControl('Drop and hook');
  await fillField('Trailers', 'x9');
  await fillField('Shipping document', 'BOL 12');
  await pressControl('Hook this trailer');
});

it('puts the driver on duty', async () => {
  expect((await phone.readTimeline()).at(-1)).toMatchObject({ status: 'ON', note: 'Drop and hook' });
});

it('records the new trailer and shipping document', async () => {
  expect((await listPhoneEvents(phone, 'EQUIPMENT_CHANGE')).at(-1)).toMatchObject({
    trailerNumbers: 'X9',
    shippingDocument: 'BOL 12',
  });
});

it('offers the inspection of the new trailer', async () => {
  await pressControl('Start the inspection');

  expect(screen.getByLabelText('Trailers')).toHaveDisplayValue('X9');
});
