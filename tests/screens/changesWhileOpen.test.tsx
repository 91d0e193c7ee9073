import { getLogSettings, HOUR_MS, listPriorDutyDays } from '@dutyline/core';
import { screen } from 'expo-router/testing-library';
import { addDriver } from '../../dev/api/testAccounts';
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

describe('at midnight', () => {
  const BEFORE_MIDNIGHT_AT = '2027-01-09T05:59:00.000Z';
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
