import { dvirRoutes } from '@dutyline/core';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildDvirReport } from '../../dev/api/testRecords';
import { createFleet, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { getTestTime } from '../support/testClock';

describe('while every request answers 500', () => {
  beforeEach(async () => {
    const { phone } = await createFleet();
    phone.handleRequest = async () => ({ status: 500, body: 'Internal Server Error' });
    await phone.changeStatus('ON');
    await renderApp(phone);
  });

  it('says on Home that sending fails, and why', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Sending fails.*server has a problem/);
  });

  it('does not say "Connected" on the Sync screen', async () => {
    await pressControl('Sending fails');

    expect(screen.getByText('Sync now')).toBeOnTheScreen();
    expect(screen.queryByText('Connected')).toBeNull();
  });
});

it('lists all 69 reports of a driver after scrolling to the end', async () => {
  const { phone, driver, vehicle } = await createFleet();
  for (let minute = -69; minute < 0; minute += 1)
    await driver.send(dvirRoutes.create, { body: buildDvirReport(vehicle.id, getTestTime(minute)) });
  await renderApp(phone, '/driver/dvir');

  await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached'));

  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(69);
});
