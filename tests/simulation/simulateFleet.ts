import { DAY_MS, HOUR_MS, RefusalError, SECOND_MS } from '@dutyline/core';
import { addDriver, addVehicle, registerCompany } from '../../dev/api/testAccounts';
import { isFinalRefusal } from '../../mobile/src/api/errors';
import { changeEquipment } from '../../mobile/src/lib/duty-tracking/driverActions';
import { ACTION_WEIGHTS, DRIVER_ACTIONS } from './driverActions';
import { FAULT_WEIGHTS, NETWORK_FAULTS } from './networkFaults';
import { SeededRandom } from './SeededRandom';

const PHONE_COUNT = 20;
const DURATION_MS = 8 * DAY_MS;
/** With 20 phones, each driver acts about every 3 hours. */
const MAX_STEP_SECONDS = 18 * 60;

/** Keeps the id of every record that the phone ever queues, whatever the sync code does with the row. */
const QUEUE_AUDIT_STATEMENTS = `
  CREATE TABLE queue_audit (kind TEXT, record_id TEXT, occurred_at TEXT);
  CREATE TRIGGER audit_queue AFTER INSERT ON sync_queue BEGIN
    INSERT INTO queue_audit VALUES (new.kind, new.record_id, new.occurred_at);
  END`;

async function addTruck(server, manager, index) {
  const [driver, vehicle] = await Promise.all([
    addDriver(manager),
    addVehicle(manager, { unitNumber: String(index + 1) }),
  ]);
  const phone = await server.startPhone();
  phone.sqlite.exec(QUEUE_AUDIT_STATEMENTS);
  await phone.signIn(driver);
  await changeEquipment(phone.services, phone.account, { vehicleId: vehicle.id });
  await phone.pairUnit();
  await phone.changeStatus('ON');
  return { driver, vehicle, phone };
}

/** The product's rules refuse some random actions, such as an edit of automatic driving. */
function ignoreRefusal(error) {
  if (!(error instanceof RefusalError) && !isFinalRefusal(error)) throw error;
}

/** Runs one random action and the sync that follows it. If the app is killed meanwhile, it starts again. */
async function runStep(context) {
  const { phone, random } = context;
  const runAction = async () => {
    await phone.simulation.clock.emitTick();
    await DRIVER_ACTIONS[random.pickKey(ACTION_WEIGHTS)](context);
  };
  await Promise.race([
    phone.exit,
    runAction()
      .catch(ignoreRefusal)
      .then(() => phone.waitUntilIdle()),
  ]);
  while (!phone.isRunning) {
    await phone.start();
    phone.simulation.truck.stopEngine();
    await Promise.race([phone.exit, phone.waitUntilIdle()]);
  }
}

/** Runs 20 phones against `server` for 8 days over a faulty network, then lets each sync over a good one. */
export async function simulateFleet(server, seed) {
  const random = new SeededRandom(seed);
  const manager = await registerCompany(server.httpClient);
  const trucks = await Promise.all(Array.from({ length: PHONE_COUNT }, (_, index) => addTruck(server, manager, index)));
  for (const { phone } of trucks) {
    const faultRandom = new SeededRandom(random.nextInteger(1_000_000));
    phone.handleRequest = (request) =>
      NETWORK_FAULTS[faultRandom.pickKey(FAULT_WEIGHTS)](
        () => server.handleRequest(request),
        () => phone.kill(),
      );
  }

  const endMs = server.clock.now() + DURATION_MS;
  while (server.clock.now() < endMs) {
    server.clock.offsetMs += (1 + random.nextInteger(MAX_STEP_SECONDS)) * SECOND_MS;
    await runStep({ ...random.pickElement(trucks), server, manager, random });
  }

  server.clock.offsetMs += HOUR_MS;
  for (const { phone } of trucks) {
    phone.handleRequest = (request) => server.handleRequest(request);
    await phone.setAirplaneMode(false);
    await phone.syncNow();
  }
  return trucks;
}
