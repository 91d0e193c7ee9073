import { Platform } from 'react-native';
import { addDriver, addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { listActiveFaults, listPhoneEvents, listPhoneStatuses, readFirstDay } from '../support/drivingLog';
import { createBackend } from '../support/renderApp';
import { FakeOperatingSystem } from './FakeOperatingSystem';

let mockSystem: FakeOperatingSystem;
jest.mock('expo-location', () => ({
  Accuracy: { High: 'high', Balanced: 'balanced' },
  ActivityType: {},
  hasServicesEnabledAsync: async () => true,
  getBackgroundPermissionsAsync: async () => ({ granted: mockSystem.location.hasBackgroundPermission }),
  startLocationUpdatesAsync: async (taskName, options) => mockSystem.location.startUpdates(taskName, options),
  startGeofencingAsync: async (taskName, regions) => mockSystem.location.startGeofencing(taskName, regions),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (taskName, executor) => mockSystem.location.defineTask(taskName, executor),
  isTaskRegisteredAsync: async (taskName) => mockSystem.location.isTaskRegistered(taskName),
  unregisterTaskAsync: async (taskName) => mockSystem.location.unregisterTask(taskName),
}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockSystem.bluetooth),
}));
jest.mock('../../mobile/modules/elapsed-time', () => ({
  readElapsedMs: () => mockSystem.phone.simulation.deviceClock.readElapsedMs(),
}));
jest.mock('../../mobile/modules/wake-ups', () => ({ getWakeUpsModule: () => mockSystem.wakeUps }));

/** Returns a phone that is paired and linked, with the engine running, its driver in `status` and the screen off. */
async function startShift({ status = 'ON', model = 'whereQube', hasBackgroundPermission = true } = {}) {
  const backend = createBackend();
  const manager = await registerCompany(backend.httpClient);
  await addVehicle(manager);
  const system = new FakeOperatingSystem(backend);
  const { phone } = system;
  mockSystem = system;
  system.location.hasBackgroundPermission = hasBackgroundPermission;
  await system.openApp();
  await phone.signIn(await addDriver(manager));
  phone.simulation.eld.store.setState({ model });
  phone.simulation.truck.setSpeed(0);
  await phone.pairUnit();
  await phone.changeStatus(status);
  await system.waitMinutes(2);
  system.turnScreenOff();
  return { system, phone };
}

async function driveAndPark(system: FakeOperatingSystem, minutes: number) {
  await system.driveAt(60, minutes);
  await system.driveAt(0, 7);
}

async function leaveTruck(system: FakeOperatingSystem, minutes: number) {
  system.phone.simulation.truck.stopEngine();
  await system.waitMinutes(1);
  system.phone.setUnitInRange(false);
  await system.waitMinutes(minutes);
  system.phone.setUnitInRange(true);
  await system.waitMinutes(1);
}

const listNotificationIds = (phone) => phone.notifications.map(({ id }) => id);
const getServiceState = (phone) => phone.services.backgroundService.store.getState().state;

describe('a whole shift with a break away from the truck', () => {
  let phone;

  beforeAll(async () => {
    const { system } = await startShift();
    phone = system.phone;
    await driveAndPark(system, 300);
    await system.openApp();
    await phone.changeStatus('OFF');
    system.turnScreenOff();
    await leaveTruck(system, 45);
    await driveAndPark(system, 330);
  });

  it('records each status change', async () => {
    expect(await listPhoneStatuses(phone)).toEqual(['ON', 'D', 'ON', 'OFF', 'D', 'ON']);
  });

  it('records the driving time, with the 6 minutes of each stop', async () => {
    expect((await readFirstDay(phone)).drivingMinutes).toBeCloseTo(642, 0);
  });

  it('gives each hourly event a position', async () => {
    const hourlyEvents = await listPhoneEvents(phone, 'INTERMEDIATE');

    expect(hourlyEvents.map(({ lat }) => lat)).toEqual(Array(10).fill(expect.any(Number)));
  });

  it('raises no fault', () => {
    expect(listActiveFaults(phone)).toEqual([]);
  });
});

describe('the background service', () => {
  it('keeps running when the link drops while off duty', async () => {
    const { system, phone } = await startShift({ status: 'OFF' });

    phone.setUnitInRange(false);
    await system.waitMinutes(30);

    expect(system.location.isKeepingProcessAlive).toBe(true);
  });

  it('turns GPS off with the engine', async () => {
    const { system } = await startShift();

    await leaveTruck(system, 10);

    expect(system.location.isUsingGps).toBe(false);
  });

  it('turns GPS on when the engine starts with the screen off', async () => {
    const { system } = await startShift();
    await leaveTruck(system, 10);

    await system.driveAt(0, 1);

    expect(system.location.isUsingGps).toBe(true);
  });

  it('stops when the driver turns it off', async () => {
    const { system, phone } = await startShift({ status: 'OFF' });

    await phone.services.backgroundService.setTurnedOff(true);

    expect(system.location.isKeepingProcessAlive).toBe(false);
  });
});

describe.each(['J1939', 'OBD-II'])('an adapter on %s', (model) => {
  it.each(['lost', 'blocked'])('records driving after a write was %s', async (fault) => {
    const { system, phone } = await startShift({ model });
    system.bluetooth.nextWriteFault = fault;
    await system.waitMinutes(3);

    await system.driveAt(60, 2);

    expect(await listPhoneStatuses(phone)).toEqual(['ON', 'D']);
  });

  it('records driving after an hour with the engine off', async () => {
    const { system, phone } = await startShift({ model, status: 'SB' });
    phone.simulation.truck.stopEngine();
    await system.waitMinutes(60);

    await system.driveAt(60, 2);

    expect(await listPhoneStatuses(phone)).toEqual(['SB', 'D']);
  });
});

it('reconnects with the screen off after the system has forgotten the address type', async () => {
  const { system, phone } = await startShift();
  system.bluetooth.isAddressTypeKnown = false;

  await leaveTruck(system, 5);

  expect(phone.services.engineLink.store.getState().isConnected).toBe(true);
});

describe('the "stopped recording" notification', () => {
  it('is not shown while the process lives', async () => {
    const { system, phone } = await startShift({ status: 'OFF' });
    const shownIds = new Set();
    phone.simulation.notifications.store.subscribe(() => listNotificationIds(phone).forEach((id) => shownIds.add(id)));

    await leaveTruck(system, 60);

    expect(shownIds).not.toContain('recordingStopped');
  });

  it('is shown within 5 minutes of a force quit', async () => {
    const { system, phone } = await startShift();

    system.endProcess();
    await system.waitMinutes(5);

    expect(listNotificationIds(phone)).toContain('recordingStopped');
  });
});

describe('a launch in the background that cannot start the service', () => {
  let system, phone;

  beforeEach(async () => {
    // Android never allows that start. iOS allows it with "Always".
    ({ system, phone } = await startShift({ hasBackgroundPermission: Platform.OS === 'android' }));
    system.endProcess();
    await system.launchInBackground();
    await system.waitMinutes(1);
  });

  it('is reported as failed', () => {
    expect(getServiceState(phone)).toBe('failed');
  });

  it('asks the driver to open the app', () => {
    expect(listNotificationIds(phone)).toContain('suspended');
  });

  it('starts the service when the driver opens the app', async () => {
    await system.openApp();

    expect(system.location.isKeepingProcessAlive).toBe(true);
  });
});

it('starts the service when a process that was launched in the background gets a screen', async () => {
  const { system } = await startShift({ hasBackgroundPermission: Platform.OS === 'android' });
  system.endProcess();
  await system.launchInBackground();
  await system.phone.waitUntilIdle();

  await system.openApp();

  expect(system.location.isKeepingProcessAlive).toBe(true);
});

if (Platform.OS === 'ios') {
  it('records a drive that leaves the geofence after a force quit', async () => {
    const { system, phone } = await startShift({ model: 'J1939' });
    system.endProcess();

    await system.driveAt(60, 30);

    expect((await readFirstDay(phone)).drivingMinutes).toBeGreaterThan(28);
  });
}
