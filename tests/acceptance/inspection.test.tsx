import { DAY_MS } from '@dutyline/core';
import { screen } from 'expo-router/testing-library';
import { TEST_PASSWORD, TEST_PIN } from '../../dev/api/testAccounts';
import { createFleet, fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';

async function openInspection() {
  const fleet = await createFleet();
  await fleet.phone.changeStatus('OFF');
  fleet.backend.clock.offsetMs += 9 * DAY_MS;
  await renderApp(fleet.phone);
  await pressControl('Roadside inspection');
  return fleet;
}

async function enterPin(pin) {
  await fillField('Inspection PIN', pin);
  await pressControl('Unlock');
}

describe('check 9: inspection mode', () => {
  it('shows 8 days of logs', async () => {
    await openInspection();

    await pressControl('Sun, Jan 10');

    expect(screen.getAllByRole('tab')).toHaveLength(8);
    expect(screen.getByRole('img', { name: /Off duty 24:00/ })).toBeOnTheScreen();
  });

  it('requests the PIN on Back, and leaves with the right one', async () => {
    await openInspection();

    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Maria, enter your PIN' })).toBeOnTheScreen();
    await enterPin(TEST_PIN);

    expect(await screen.findByText('OFF · Off duty')).toBeOnTheScreen();
  });

  it('requests the PIN on a notification tap', async () => {
    const { phone } = await openInspection();

    await runAndSettle(() =>
      phone.simulation.notifications.tapNotification({ kind: 'ownViolation', id: 'violation-id' }),
    );

    expect(screen.getByLabelText('Inspection PIN')).toBeOnTheScreen();
  });

  it('survives a restart through a deep link', async () => {
    const { phone } = await openInspection();

    await runAndSettle(() => phone.restart());
    await renderApp(phone, '/driver/logs');

    expect(await screen.findByRole('button', { name: 'Transfer logs' })).toBeOnTheScreen();
  });

  it('delays even the right PIN after five failures', async () => {
    await openInspection();
    await pressControl('Back');
    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('0000');

    await enterPin(TEST_PIN);

    expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  });

  it('resets a forgotten PIN with the account password', async () => {
    await openInspection();
    await pressControl('Back');
    await pressControl('I forgot my PIN');

    await fillField('Password', TEST_PASSWORD);
    await fillField('Inspection PIN', '9753');
    await pressControl('Save PIN');

    expect(await screen.findByText('OFF · Off duty')).toBeOnTheScreen();
  });
});

describe('check 10: offline transfer', () => {
  it('is shown as queued, and is sent on reconnect', async () => {
    const { backend, phone } = await openInspection();
    await runAndSettle(() => phone.setAirplaneMode(true));

    await pressControl('Transfer logs');
    await fillField('Officer’s comment key', 'INSP 4417');
    await pressControl('Send to FMCSA');
    expect(screen.getByText(/will send when online/)).toBeOnTheScreen();

    await runAndSettle(() => phone.setAirplaneMode(false));
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect([...backend.store.transfers.values()]).toMatchObject([{ commentKey: 'INSP 4417' }]);
  });
});
