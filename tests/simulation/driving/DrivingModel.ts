import { companyRoutes, MINUTE_MS } from '@dutyline/core';
import { addDriver, addVehicle } from '../../../dev/api/testAccounts';
import { ELD_MODELS, EldSimulator } from '../../../dev/simulators/EldSimulator';
import { SimulatedClock } from '../../../dev/simulators/SimulatedClock';
import { TruckSimulator } from '../../../dev/simulators/TruckSimulator';
import { changeEquipment } from '../../../mobile/src/lib/duty-tracking/driverActions';
import { listDriverAccounts } from '../../../mobile/src/lib/session/sessionState';
import { SeededRandom } from '../SeededRandom';
import { CabRadios } from './CabRadios';

const STRAIGHT_ROUTE = [
  { lat: 31, lon: -98 },
  { lat: 48, lon: -98 },
];

/** Two drivers, two trucks and two phones, of which one truck and one phone are in use. It records what really happened. */
export class DrivingModel {
  readonly random: SeededRandom;
  manager;
  drivers = [];
  trucks = [];
  /** The first one is in the cab. */
  handsets = [];
  /** The status that the operator has chosen or confirmed since the last power cycle. */
  confirmedStatus = null;
  /** One element for each minute in which a truck moved. */
  readonly motion = [];
  readonly actionLog = [];
  /** The present time without a link. */
  private linkGap = null;
  private hadGps = true;
  stopTrucks;

  constructor(
    readonly server,
    private readonly seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  get phone() {
    return this.handsets[0].phone;
  }

  get radios() {
    return this.handsets[0].radios;
  }

  get truck() {
    return this.radios.truck;
  }

  get speedMph() {
    return this.truck.simulator.readEngine().speedMph;
  }

  /** The one at the wheel is first. */
  get accounts() {
    return listDriverAccounts(this.phone.services.session.store.getState());
  }

  async start() {
    const { server } = this;
    const { manager, driver, vehicle } = await server.createFleet();
    await manager.send(companyRoutes.update, { body: { allowsPersonalConveyance: true, allowsYardMoves: true } });
    this.manager = manager;
    this.drivers = [driver, await addDriver(manager, { firstName: 'Harjit', lastName: 'Gill' })];

    const clock = new SimulatedClock(() => server.clock.now());
    this.stopTrucks = server.clock.subscribeToTicks(() => clock.emitTick());
    const vehicles = [vehicle, await addVehicle(manager, { unitNumber: '305' })];
    this.trucks = vehicles.map((truckVehicle, index) => {
      const simulator = new TruckSimulator(clock);
      simulator.updateState({ vin: truckVehicle.vin, odometer: 45_000 * (index + 1), waypoints: STRAIGHT_ROUTE });
      const eld = new EldSimulator(clock, simulator);
      const unitModel = ELD_MODELS[(this.seed + index) % ELD_MODELS.length];
      eld.store.setState({ model: unitModel });
      return { vehicleId: truckVehicle.id, serial: `UNIT-${index}`, simulator, eld, unitModel };
    });

    for (let index = 0; index < 2; index += 1) {
      const radios = new CabRadios();
      this.handsets.push({ radios, phone: await server.createPhone(undefined, radios.createAdapters).start() });
    }
    await this.phone.signIn(driver);
    await this.enterTruck(this.trucks[0]);
  }

  /** Selects `truck` on the phone, and pairs its unit if that is necessary. */
  async enterTruck(truck) {
    const { services, account } = this.phone;
    const { vehicleId, serial, simulator } = truck;
    this.radios.truck = truck;
    this.radios.updateLink();
    await changeEquipment(services, account, { vehicleId });
    await this.phone.syncNow();
    const { unit } = services.engineLink.store.getState();
    if (!unit || unit.isRevoked) {
      const { odometer, engineHours } = simulator.readEngine();
      await services.dutyTracker.performAction({ type: 'odometerEntered', odometer, engineHours });
      await services.engineLink.pairUnit(
        { id: crypto.randomUUID(), vehicleId, type: 'eld', serial, bleId: serial, name: '' },
        account.user.id,
      );
    }
    await this.advanceMinutes(1);
  }

  async advanceMinutes(minuteCount: number) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      await this.waitUntilIdle();
      this.recordMinute();
      await this.server.clock.advanceBy(MINUTE_MS);
    }
    await this.waitUntilIdle();
  }

  private async waitUntilIdle() {
    for (const { phone } of this.handsets) {
      if (phone.isRunning) await phone.waitUntilIdle();
    }
  }

  private recordMinute() {
    const startMs = this.server.clock.now();
    const { isLinked, hasGps } = this.radios;
    if (!isLinked) this.linkGap ??= { startMs, endMs: Infinity, miles: 0, hasFixes: this.hadGps };
    else if (this.linkGap) {
      Object.assign(this.linkGap, { endMs: startMs, hasFixes: this.linkGap.hasFixes && hasGps });
      this.linkGap = null;
    }
    this.hadGps = hasGps;
    if (this.speedMph === 0) return;

    const miles = this.speedMph / 60;
    if (this.linkGap) this.linkGap.miles += miles;
    const { truck, linkGap, confirmedStatus } = this;
    this.motion.push({
      startMs,
      miles,
      truck,
      linkGap,
      confirmedStatus,
      operatorId: this.accounts[0]?.user.id ?? null,
    });
  }
}
