import { getLogSettings, HOUR_MS, listPriorDutyDays, sensorRoutes } from '@dutyline/core';
import { screen } from 'expo-router/testing-library';
import { addDriver, pairDevice } from '../../dev/api/testAccounts';
import { listLocalPayloads } from '../../mobile/src/lib/records/queueRows';
import {
  advanceMinutes,
  createFleet,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
  startPhone,
  toggleSwitch,
} from '../support/renderApp';

const BEFORE_MIDNIGHT_AT = '2027-01-09T05:59:00.000Z';

describe('at midnight', () => {
  let backend, phone;

  beforeEach(async () => {
    ({ backend, phone } = await createFleet(BEFORE_MIDNIGHT_AT));
    await renderApp(phone);
  });

  it('previous hours are saved for the date beside them', async () => {
    await pressControl('Enter hours');
    await advanceMinutes(backend, 2);

    await fillField('Thu, Jan 7', '8');
    await pressControl('Save');

    const days = listPriorDutyDays((await phone.readLog()).events, getLogSettings(phone.account));
    expect(days).toContainEqual(expect.objectContaining({ date: '2027-01-07', onDutyMs: 8 * HOUR_MS }));
  });

  it('inspection mode shows today in place of the day that has left its range', async () => {
    await pressControl('Roadside inspection');
    await pressControl('Fri, Jan 1');

    await advanceMinutes(backend, 2);

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Sat, Jan 9');
  });
});

it('an inspection report still names its truck after the truck is archived', async () => {
  const { backend, phone, vehicle } = await createFleet();
  await renderApp(phone, '/driver/dvir-form');

  backend.store.vehicles.get(vehicle.id).deleted = true;
  await runAndSettle(() => phone.syncNow());

  expect(screen.getByRole('button', { name: /^Truck: Truck 204/ })).toBeOnTheScreen();
});

it('a message is not sent to a selected driver who was deactivated', async () => {
  const { backend, manager, driver } = await createFleet();
  const otherDriver = await addDriver(manager, { lastName: 'Gill' });
  const phone = await startPhone(backend, manager);
  await renderApp(phone, '/manager/messages/new');
  await toggleSwitch('All drivers');
  backend.store.users.get(driver.user.id).active = false;
  await runAndSettle(() => phone.syncNow());
  await runAndSettle(() => phone.setAirplaneMode(true));

  await fillField('Message', 'Snow on I-57');
  await pressControl('Send');

  const messages = await listLocalPayloads(phone.services.database, manager.user.id, 'message');
  expect(messages).toMatchObject([{ driverId: otherDriver.user.id }]);
});

it("a sensor's form shows another manager's limit after a save", async () => {
  const { backend, manager, vehicle } = await createFleet();
  const { id } = await pairDevice(manager, vehicle.id, { type: 'sensor', serial: 'C4D1A0204001' });
  await renderApp(await startPhone(backend, manager), `/manager/sensors/${id}`);
  await fillField('Max °F', '15');
  await manager.send(sensorRoutes.setThresholds, {
    params: { id, kind: 'temp' },
    body: { minimum: -20, maximum: null },
  });

  await pressControl('Save');

  expect(screen.getByLabelText('Min °F')).toHaveDisplayValue('-20');
});

it("a sensor's 7 days include the new day after midnight", async () => {
  const { backend, manager, vehicle } = await createFleet(BEFORE_MIDNIGHT_AT);
  const { id } = await pairDevice(manager, vehicle.id, { type: 'sensor', serial: 'C4D1A0204001' });
  const phone = await startPhone(backend, manager);
  const handleRequest = jest.spyOn(phone, 'handleRequest');
  await renderApp(phone, `/manager/sensors/${id}?kind=temp`);
  await pressControl('7 days', 'radio');

  await advanceMinutes(backend, 2);

  expect(handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('endAt=2027-01-10') }),
  );
});

it('a message waits for a photo that is still being resized', async () => {
  const { phone } = await createFleet();
  const { camera } = phone.services.adapters;
  const photo = await camera.capturePhoto('camera');
  let finishCapture;
  camera.capturePhoto = () => new Promise((resolve) => (finishCapture = resolve));
  await phone.setAirplaneMode(true);
  await renderApp(phone, '/driver/messages');
  await fillField('Message', 'The seal is broken');
  await pressControl('Add a photo');
  await pressControl('Take a photo');

  await pressControl('Send');
  await runAndSettle(() => finishCapture(photo));

  const messages = await listLocalPayloads(phone.services.database, phone.account.user.id, 'message');
  expect(messages).toMatchObject([{ photoKey: expect.any(String) }]);
});
