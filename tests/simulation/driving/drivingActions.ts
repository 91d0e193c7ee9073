import assert from 'node:assert/strict';
import { companyRoutes, DAY_MS, deviceRoutes, HOUR_MS, isStatusAllowed } from '@dutyline/core';
import { changeOperator, changeStatus } from '../../../mobile/src/lib/duty-tracking/driverActions';

const CLOCK_ERRORS_MS = [0, 0, -2 * HOUR_MS, 12 * HOUR_MS];
const FALSE_SAMPLES = [
  { speedMph: 158.4 },
  { speedMph: 100 },
  { speedMph: 40 },
  { odometer: 0 },
  { odometer: 999_999 },
];

const isOnline = ({ phone }) => phone.isRunning && !phone.simulation.store.getState().isAirplaneMode;
const isStopped = (model) => model.speedMph === 0;
const canEnter = (model) => model.phone.isRunning && isStopped(model) && model.accounts.length > 0;

function updateDriver({ manager }, { user }, body) {
  return manager.send(companyRoutes.updateUser, { params: { id: user.id }, body });
}

async function stopTruck(model, minuteCount) {
  if (!isStopped(model)) model.truck.simulator.setSpeed(0);
  await model.advanceMinutes(minuteCount);
}

async function killApp({ phone, radios }) {
  await phone.stop();
  radios.closeLink();
}

/** Parks with every fault removed, and with one of the drivers signed in. */
export async function restoreOperation(model) {
  const { phone, radios, drivers } = model;
  await stopTruck(model, 1);
  if (!phone.isRunning) await phone.start();
  Object.assign(radios, { hasLink: true, hasGps: true });
  radios.updateLink();
  for (const driver of drivers) await updateDriver(model, driver, { active: true });
  await phone.setAirplaneMode(false);
  await model.advanceMinutes(8);
  for (const { userId } of phone.services.session.store.getState().endedSessions)
    await phone.services.session.signOut(userId);
  if (model.accounts.length === 0) await phone.signIn(drivers[0]);
  await model.enterTruck(model.truck);
}

async function chooseStatus(model, phone, account, status) {
  const coordinates = model.radios.hasGps ? model.truck.simulator.getPosition() : null;
  await changeStatus(phone.services, account, {
    status,
    coordinates,
    manualLocation: 'Rest area',
    note: 'By the model',
  });
}

/** Each action has a weight, the condition under which a user could do it, and its effect. */
export const DRIVING_ACTIONS = {
  drive: {
    weight: 10,
    async run(model) {
      model.truck.simulator.setSpeed(model.random.pickElement([25, 60, 70]));
      await model.advanceMinutes(model.random.pickElement([1, 3, 8, 20, 20, 65]));
    },
  },
  stop: {
    weight: 8,
    isPossible: (model) => !isStopped(model),
    run: (model) => stopTruck(model, model.random.pickElement([1, 1, 4, 10])),
  },
  cycleEngine: {
    weight: 4,
    isPossible: isStopped,
    async run(model) {
      const { simulator } = model.truck;
      if (simulator.store.getState().isEngineOn) model.confirmedStatus = null;
      simulator.stopEngine();
      await model.advanceMinutes(15);
      if (model.random.nextInteger(2) === 0) simulator.setSpeed(0);
    },
  },
  toggleLink: {
    weight: 3,
    run({ radios }) {
      radios.hasLink = !radios.hasLink;
      radios.updateLink();
    },
  },
  toggleGps: { weight: 1, run: ({ radios }) => (radios.hasGps = !radios.hasGps) },
  toggleNetwork: {
    weight: 2,
    isPossible: ({ phone }) => phone.isRunning,
    run: (model) => model.phone.setAirplaneMode(isOnline(model)),
  },
  killApp: {
    weight: 1,
    isPossible: ({ phone }) => phone.isRunning,
    run(model) {
      model.confirmedStatus = null;
      return killApp(model);
    },
  },
  startApp: { weight: 8, isPossible: ({ phone }) => !phone.isRunning, run: ({ phone }) => phone.start() },
  reboot: {
    weight: 1,
    async run(model) {
      if (isStopped(model) || !model.radios.isLinked) model.confirmedStatus = null;
      await killApp(model);
      await model.phone.reboot(model.random.pickElement(CLOCK_ERRORS_MS));
    },
  },
  changePhoneClock: { weight: 1, run: ({ phone, random }) => phone.setClockError(random.pickElement(CLOCK_ERRORS_MS)) },
  changeServerClock: {
    weight: 1,
    isPossible: (model) => isOnline(model) && model.phone.services.clock.isConfirmed(),
    async run(model) {
      const { server, phone } = model;
      server.dependencies.clock = { now: () => server.clock.now() + DAY_MS };
      await phone.syncNow();
      await model.advanceMinutes(2);
      server.dependencies.clock = server.clock;
    },
  },
  changeStatus: {
    weight: 8,
    isPossible: canEnter,
    async run(model) {
      const { phone, random } = model;
      const [account] = model.accounts;
      const status = random.pickElement(
        ['OFF', 'SB', 'ON', 'PC', 'PC', 'YM', 'YM'].filter((candidate) =>
          isStatusAllowed(candidate, account.company, account.user),
        ),
      );
      await chooseStatus(model, phone, account, status);
      model.confirmedStatus = status;
      const timeline = await phone.readTimeline(account.user.id);
      assert.equal(timeline.at(-1).status, status, 'a stopped driver must be able to change status');
    },
  },
  confirmPc: {
    weight: 20,
    isPossible: (model) => canEnter(model) && model.phone.services.dutyTracker.store.getState().needsPcConfirmation,
    async run(model) {
      await model.phone.services.dutyTracker.performAction({ type: 'personalConveyanceConfirmed' });
      model.confirmedStatus = 'PC';
    },
  },
  recordOffOnSparePhone: {
    weight: 2,
    isPossible: (model) => isOnline(model) && !isStopped(model) && model.radios.isLinked && model.accounts.length > 0,
    async run(model) {
      const { phone } = model.handsets[1];
      const [account] = model.accounts;
      await updateDriver(model, account, { active: true });
      await phone.signIn(account);
      await chooseStatus(model, phone, phone.account, 'OFF');
      await phone.services.session.signOut(account.user.id);
    },
  },
  signOut: {
    weight: 3,
    isPossible: canEnter,
    run: ({ phone, random, accounts }) => phone.services.session.signOut(random.pickElement(accounts).user.id),
  },
  signIn: {
    weight: 4,
    isPossible: (model) => isOnline(model) && isStopped(model) && model.accounts.length < 2,
    async run(model) {
      const { phone, random, drivers, accounts } = model;
      const driver = random.pickElement(drivers.filter(({ user }) => user.id !== accounts[0]?.user.id));
      await updateDriver(model, driver, { active: true });
      if (phone.account) await phone.services.session.signInCoDriver(await phone.requestToken(driver), phone.account);
      else await phone.signIn(driver);
    },
  },
  swapDrivers: {
    weight: 6,
    isPossible: (model) => canEnter(model) && model.accounts.length === 2,
    run: ({ phone, accounts }) => changeOperator(phone.services, accounts[1].user.id),
  },
  swapTrucks: {
    weight: 1,
    async run(model) {
      await restoreOperation(model);
      model.confirmedStatus = null;
      await model.enterTruck(model.trucks.find((truck) => truck !== model.truck));
    },
  },
  swapPhones: {
    weight: 1,
    async run(model) {
      await restoreOperation(model);
      const { truck, accounts } = model;
      for (const { user } of accounts) await model.phone.services.session.signOut(user.id);
      await model.phone.syncNow();
      model.radios.truck = null;
      model.radios.updateLink();
      model.handsets.reverse();
      await model.phone.signIn(accounts[0]);
      await model.enterTruck(truck);
    },
  },
  changePermissions: {
    weight: 1,
    run(model) {
      const isAllowed = model.random.nextInteger(2) === 0;
      return updateDriver(model, model.random.pickElement(model.drivers), {
        allowsPersonalConveyance: isAllowed,
        allowsYardMoves: isAllowed,
      });
    },
  },
  deactivate: {
    weight: 1,
    run: (model) => updateDriver(model, model.random.pickElement(model.drivers), { active: false }),
  },
  unpair: {
    weight: 1,
    async run({ manager, truck }) {
      const { items } = await manager.send(deviceRoutes.list, { params: { id: truck.vehicleId } });
      for (const device of items) await manager.send(deviceRoutes.unpair, { params: device });
    },
  },
  sendFalseSample: {
    weight: 3,
    isPossible: ({ radios }) => radios.isLinked,
    run({ phone, random, truck }) {
      const { speedMph, engineRpm } = truck.simulator.readEngine();
      const falseValues = random.pickElement(
        truck.unitModel === 'OBD-II' ? FALSE_SAMPLES.filter((sample) => sample.speedMph) : FALSE_SAMPLES,
      );
      return phone.services.dutyTracker.observeInput({
        type: 'engineSample',
        sample: { speedMph, engineRpm, ...falseValues },
      });
    },
  },
  restoreOperation: { weight: 1, run: restoreOperation },
};
