import { screen } from 'expo-router/testing-library';
import {
  advanceMinutes,
  chooseOption,
  createFleet,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
  startPhone,
} from '../support/renderApp';

describe('status sheet', () => {
  it('fills the location from the GPS fix', async () => {
    await renderApp((await createFleet()).phone);

    await pressControl('On duty');

    expect(await screen.findByText('2 mi E of Effingham, IL')).toBeOnTheScreen();
  });

  it('requires a typed location when the permission is denied', async () => {
    const { phone } = await createFleet();
    phone.simulation.setPermission('location', 'denied');
    await renderApp(phone);

    await pressControl('On duty');
    await pressControl('Go on duty');
    expect(screen.getByRole('alert')).toHaveTextContent(/Type the town and state/);
    await fillField('Location', 'Marion, IL');
    await pressControl('Go on duty');

    expect(await phone.readTimeline()).toMatchObject([{ locationSource: 'manual', locationText: 'Marion, IL' }]);
  });

  it('refuses PC while the company has it turned off', async () => {
    const { phone } = await createFleet();
    await renderApp(phone);

    await pressControl('Personal');
    await pressControl('Going home');
    await pressControl('Start personal use');

    expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t turned this status on/);
    expect(await phone.readTimeline()).toEqual([]);
  });

  it("records driving in the company's only truck when none is chosen", async () => {
    const { phone } = await createFleet();
    await renderApp(phone);

    await pressControl('Driving');
    await pressControl('Start driving');

    expect(await phone.readTimeline()).toMatchObject([{ status: 'D', unitNumber: '204' }]);
  });

  it('requires a note for YM', async () => {
    await renderApp((await createFleet()).phone);

    await pressControl('Yard move');
    await pressControl('Start yard move');

    expect(screen.getByRole('alert')).toHaveTextContent(/Give a reason/);
  });

  it('asks before it discards a typed note', async () => {
    await renderApp((await createFleet()).phone);

    await pressControl('On duty');
    await fillField('Note', 'Waiting at dock 4');
    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('records the chosen truck and trailers on the next status', async () => {
    const { phone } = await createFleet();
    await renderApp(phone);

    await pressControl(/Change truck and load/);
    await chooseOption('Truck', /Truck 204/);
    await fillField('Trailers', 'tr88, tr91');
    await pressControl('Save');
    await pressControl('On duty');
    await pressControl('Go on duty');

    expect(await phone.readTimeline()).toMatchObject([{ unitNumber: '204', trailerNumbers: 'TR88 TR91' }]);
  });

  it('shows the time left in the break during a rest', async () => {
    const { backend, phone } = await createFleet();
    await phone.changeStatus('D', 120);
    await phone.changeStatus('OFF');
    await renderApp(phone);

    await advanceMinutes(backend, 10);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  describe("on a phone that is outside the home terminal's time zone", () => {
    beforeEach(async () => {
      const { phone } = await createFleet();
      await phone.changeStatus('D', 120);
      await phone.changeStatus('OFF');
      await renderApp(phone);
    });

    it("gives the end of a rest in the phone's zone", () => {
      expect(screen.getByText(/7:30.AM MST/)).toBeOnTheScreen();
    });

    it("names the terminal's zone beside a time to edit", async () => {
      await pressControl('Logs');

      await pressControl(/8:00.AM/);

      expect(screen.getByRole('button', { name: /^Start \(CST\): 8:00.AM/ })).toBeOnTheScreen();
    });
  });

  it('explains which hours return to the cycle', async () => {
    const { phone } = await createFleet();
    await phone.changeStatus('ON', 150);
    await renderApp(phone);

    await pressControl(/^Cycle:/);

    expect(screen.getByText('+2:30')).toBeOnTheScreen();
  });

  it('shows no clocks on a replacement phone before its first pull', async () => {
    const { backend, driver } = await createFleet();
    const phone = await startPhone(backend);
    phone.handleRequest = (request) =>
      request.url.startsWith('/changes') ? Promise.reject(new Error('timeout')) : backend.handleRequest(request);
    await phone.signIn(driver);

    await renderApp(phone);

    expect(screen.getByText('Getting your logs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Drive:/ })).toBeNull();
  });
});

it('tells the driver when the carrier turns PC on', async () => {
  const { phone, backend, manager } = await createFleet();
  await renderApp(phone);

  backend.store.companies.get(manager.user.companyId).allowsPersonalConveyance = true;
  await runAndSettle(() => phone.pushGateway.emitChange());

  expect(await screen.findByText('PC is allowed.')).toBeOnTheScreen();
});
