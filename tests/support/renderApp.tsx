import path from 'node:path';
import { MINUTE_MS } from '@dutyline/core';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createInProcessHttpClient } from '../../dev/api/inProcessHttpClient';
import { addDriver, addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { createFakeServer } from '../../dev/fake-server/createFakeServer';
import { createStandInAdapters } from '../../dev/stand-ins/createStandInAdapters';
import { AppProviders } from '../../mobile/src/components/app/AppProviders';
import { createTestClock } from './testClock';
import { TestPhone } from './TestPhone';

const APP_DIRECTORY = path.resolve(__dirname, '../../mobile/app');

configure({ asyncUtilTimeout: 5000 });

export function createBackend(startAt?: string) {
  const clock = createTestClock(startAt);
  const server = createFakeServer(clock);
  return { ...server, clock, httpClient: createInProcessHttpClient(server.handleRequest) };
}

export async function startPhone(backend, account?) {
  const phone = await new TestPhone(backend, createStandInAdapters).start();
  backend.store.pushGateways.add(phone.pushGateway);
  if (account) await phone.signIn(account);
  return phone;
}

/** Creates a company on the fake server, with a manager, a vehicle, and a driver who is signed in on `phone`. */
export async function createFleet(startAt?: string) {
  const backend = createBackend(startAt);
  const manager = await registerCompany(backend.httpClient);
  const vehicle = await addVehicle(manager);
  const driver = await addDriver(manager);
  return { backend, manager, vehicle, driver, phone: await startPhone(backend, driver) };
}

/** Runs `action`, then lets the reads and renders that it causes finish. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => void (await action()));
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(10));
}

/** Renders the real routes. The router is global, so it replaces the phone that was rendered before. */
export async function renderApp(phone: TestPhone, initialUrl = '/') {
  if (screen.isDetached !== true) screen.unmount();
  renderRouter(APP_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  await runAndSettle();
}

export async function pressControl(name: string | RegExp, role: string | RegExp = /^(button|tab)$/) {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => void fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

export async function chooseOption(label: string, option: string | RegExp) {
  await pressControl(new RegExp(`^${label}:`));
  await pressControl(option);
}

export async function toggleSwitch(label: string) {
  // Testing Library gives only the iOS switch a role.
  const control = await screen.findByLabelText(label);
  await runAndSettle(() => void fireEvent(control, 'valueChange', !control.props.value));
}

export async function signReport() {
  await pressControl('Sign and save');
  await saveWithSignature();
}

export async function saveWithSignature() {
  for (const [name, locationX] of [
    ['responderGrant', 10],
    ['responderMove', 90],
  ])
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Signature'), name, {
        nativeEvent: { locationX, locationY: 40, pageX: locationX + 16, pageY: 640 },
      }),
    );
  await pressControl('Save report');
}

export function advanceMinutes(backend, minutes: number) {
  return runAndSettle(() => backend.clock.advanceBy(minutes * MINUTE_MS));
}
