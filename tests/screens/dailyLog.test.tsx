import { HOUR_MS } from '@dutyline/core';
import { screen } from 'expo-router/testing-library';
import { createFleet, pressControl, renderApp } from '../support/renderApp';

describe('a Chicago company on a phone in Denver, resting from 22:00 to 08:00 as daylight saving starts', () => {
  beforeEach(async () => {
    const { backend, phone } = await createFleet('2027-03-13T21:00:00-06:00');
    await phone.changeStatus('D', 60);
    await phone.changeStatus('OFF');
    backend.clock.offsetMs += 9 * HOUR_MS;
    await phone.changeStatus('ON');
    await renderApp(phone);
  });

  it('shows the end of the rest at 08:00 company time', async () => {
    await pressControl('Logs');

    expect(new Date('2027-03-14T13:00:00Z').getHours()).toBe(7);
    expect(await screen.findByText(/^8:00\sAM/)).toBeOnTheScreen();
  });

  it('does not count the 9 hours as a reset', () => {
    expect(screen.getByRole('button', { name: 'Window: 4:00 left of 14:00' })).toBeOnTheScreen();
  });

  it('draws 23 hours on the grid of 14 March', async () => {
    await pressControl('Logs');

    expect(await screen.findByRole('img', { name: /^23-hour grid. Off duty 7:00/ })).toBeOnTheScreen();
  });
});
