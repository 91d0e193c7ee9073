import { screen } from 'expo-router/testing-library';
import {
  createFleet,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
  signReport,
  toggleSwitch,
} from '../support/renderApp';

async function startPreTrip() {
  const fleet = await createFleet();
  await renderApp(fleet.phone);
  await pressControl('DVIR');
  await pressControl('Pre-trip');
  return fleet;
}

async function markTireDefect() {
  await pressControl(/^Tires/);
  await fillField('What’s wrong?', 'Sidewall cut');
}

describe('check 8: unsafe defect', () => {
  it('blocks D with a message that names the defect', async () => {
    const { phone } = await startPreTrip();
    await markTireDefect();
    await toggleSwitch('Unsafe to drive');
    await signReport();

    await pressControl('Home');
    await pressControl('Driving');
    await pressControl('Start driving');

    expect(screen.getByText(/You can’t start driving/)).toBeOnTheScreen();
    expect(screen.getByText('Tires: Sidewall cut')).toBeOnTheScreen();
    expect(await phone.readTimeline()).toEqual([]);
  });
});

describe('check 12: photo permission', () => {
  it('explains a denied camera and still saves the report', async () => {
    const { backend, phone } = await startPreTrip();
    phone.simulation.setPermission('camera', 'denied');

    await pressControl('Take a photo');
    expect(screen.getByText(/The camera is turned off for Dutyline/)).toBeOnTheScreen();
    await pressControl('Continue without a photo');
    await signReport();

    expect([...backend.store.dvirs.values()]).toMatchObject([{ photoKeys: [] }]);
  });
});

describe('the inspection form', () => {
  it('refuses an oversized photo and keeps its content', async () => {
    const { phone } = await startPreTrip();
    await markTireDefect();
    phone.simulation.store.setState({ takesOversizedPhotos: true });

    await pressControl('Take a photo');

    expect(screen.getByText(/That photo is over 10 MB/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Sidewall cut');
  });

  it('keeps its draft across a process restart', async () => {
    const { phone } = await startPreTrip();
    await markTireDefect();

    await runAndSettle(() => phone.restart());
    await renderApp(phone, '/driver/dvir');
    await pressControl('Continue inspection');

    expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Sidewall cut');
  });

  it('puts a note that contains HTML in the PDF as text', async () => {
    const { phone } = await startPreTrip();
    await pressControl(/^Horn/);
    await fillField('What’s wrong?', '<img src=x onerror=alert(1)>');
    await signReport();

    await pressControl(/^Pre-trip · Truck 204/);
    await pressControl('Share as PDF');

    expect(phone.simulation.sharedFiles[0].text).toContain('<td>&lt;img src=x onerror=alert(1)&gt;</td>');
  });
});
