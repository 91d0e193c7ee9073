import { authRoutes, buildTimeline, evaluateLog, getLogSettings, MINUTE_MS, type DutyStatus } from '@dutyline/core';
import Sqlite from 'better-sqlite3';
import { createInProcessHttpClient, type RequestHandler } from '../../dev/api/inProcessHttpClient';
import { TEST_PASSWORD } from '../../dev/api/testAccounts';
import { SimulatedClock } from '../../dev/simulators/SimulatedClock';
import { createSimulatedAdapters } from '../../dev/stand-ins/createSimulatedAdapters';
import { FakePushGateway } from '../../dev/stand-ins/FakePushGateway';
import { pairSimulatedUnit } from '../../dev/stand-ins/pairSimulatedUnit';
import { Simulation } from '../../dev/stand-ins/Simulation';
import { sendRequest } from '../../mobile/src/api/sendRequest';
import { createAppServices, type AppServices } from '../../mobile/src/lib/appServices';
import { readDriverLog } from '../../mobile/src/lib/duty-log/readDriverLog';
import { changeStatus } from '../../mobile/src/lib/duty-tracking/driverActions';
import { bindToProcess, connectSqlite, createMemoryStorage } from './phoneStorage';

interface TestBackend {
  clock: SimulatedClock;
  handleRequest: RequestHandler;
  waitForSignals?(): Promise<void>;
}

/** The phone's real services on SQLite and stand-ins. Its storage outlives `restart`. */
export class TestPhone {
  services: AppServices;
  simulation: Simulation;
  /** Replace it to inject network faults. */
  handleRequest: RequestHandler;
  /** Resolves when the present process is killed. */
  exit: Promise<unknown>;
  readonly connection;
  readonly secureStorage = createMemoryStorage();
  readonly pushGateway = new FakePushGateway();
  /** Set it to false for a phone whose socket cannot connect. */
  receivesSignals = true;
  readonly loggedErrors: { message: string; error: unknown }[] = [];
  private readonly settings = createMemoryStorage();
  private process = new AbortController();
  private stopTruckTicks: (() => void) | undefined;

  constructor(
    private readonly backend: TestBackend,
    private readonly createAdapters = createSimulatedAdapters,
    readonly sqlite = new Sqlite(':memory:'),
  ) {
    this.connection = connectSqlite(sqlite);
    this.handleRequest = (request) => backend.handleRequest(request);
  }

  get isRunning() {
    return !this.process.signal.aborted;
  }

  get account() {
    return this.services.session.store.getState().account;
  }

  get fleet() {
    return this.services.companyCache.getFleet(this.account.user.id);
  }

  get syncStatus() {
    return this.services.sync.store.getState();
  }

  get notifications() {
    return this.simulation.notifications.store.getState().delivered;
  }

  /** `prepareSimulation` sets the simulated state that the app finds when it starts. */
  async start(prepareSimulation = (_simulation: Simulation) => {}) {
    const clock = new SimulatedClock(() => this.backend.clock.now());
    this.replaceSimulation(clock);
    prepareSimulation(this.simulation);
    this.process = new AbortController();
    const { signal } = this.process;
    this.exit = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const network = bindToProcess({ handleRequest: async (request) => this.handleRequest(request) }, signal);
    const adapters = this.createAdapters(this.simulation, {
      httpClient: createInProcessHttpClient(network.handleRequest),
      openDatabase: async () => bindToProcess(this.connection, signal),
      secureStorage: bindToProcess(this.secureStorage, signal),
      settings: this.settings,
      pushGateway: this.pushGateway,
      logger: { logError: (message, error) => this.loggedErrors.push({ message, error }) },
      createUuid: () => crypto.randomUUID(),
    });
    this.services = await createAppServices(adapters);
    signal.addEventListener(
      'abort',
      this.backend.clock.subscribeToTicks(() => clock.emitTick()),
    );
    return this;
  }

  /** Continues the simulated state without the listeners of the previous process. */
  private replaceSimulation(clock: SimulatedClock) {
    const previous = this.simulation;
    this.stopTruckTicks?.();
    this.simulation = new Simulation(clock);
    if (!previous) return;
    previous
      .listSavedStores()
      .forEach((store, index) => this.simulation.listSavedStores()[index].setState(store.getState()));
    this.simulation.eld.storedRecords = previous.eld.storedRecords;
  }

  /** Ends the process at once, in the middle of whatever it is doing. The truck and its unit keep running. */
  kill() {
    if (!this.isRunning) return;
    this.process.abort();
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
    this.simulation.isLocationServiceRunning = false;
    this.simulation.eld.dropConnection();
    this.stopTruckTicks = this.backend.clock.subscribeToTicks(() => this.simulation.truck.updateState());
  }

  /** Also stops the truck's simulation. */
  async dispose() {
    await this.stop();
    this.stopTruckTicks();
  }

  async stop() {
    if (this.isRunning) await this.waitUntilIdle();
    this.kill();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  /** Restarts the phone, which loses its elapsed time. Its wall clock then has `clockErrorMs`. */
  async reboot(clockErrorMs = this.simulation.store.getState().clockErrorMs) {
    await this.stop();
    await this.start(({ store, clock }) => store.setState({ bootedAtMs: clock.now(), clockErrorMs }));
  }

  /** Sets how far the phone's wall clock is ahead of true time. */
  setClockError(errorMs: number) {
    this.simulation.store.setState({ clockErrorMs: errorMs });
  }

  async waitUntilIdle() {
    const { dutyTracker, hosMonitor, sync } = this.services;
    await dutyTracker.observeInput({ type: 'tick' });
    await hosMonitor.task.runIfDue();
    await sync.runDueTasks();
    await this.backend.waitForSignals?.();
    await sync.runDueTasks();
  }

  /** Starts a session on the server and returns its token. */
  async requestToken({ user }) {
    const { token } = await sendRequest(this.services.adapters.httpClient, authRoutes.login, {
      body: { email: user.email, password: TEST_PASSWORD },
    });
    return token;
  }

  async signIn(account) {
    await this.services.session.signIn(await this.requestToken(account));
    await this.syncNow();
  }

  /** Uploads, then pulls what the upload changed. */
  async syncNow() {
    await this.waitUntilIdle();
    await this.services.sync.syncNow();
    await this.services.sync.pullNow();
    await this.waitUntilIdle();
  }

  async setAirplaneMode(isAirplaneMode: boolean) {
    await this.waitUntilIdle();
    this.simulation.store.setState({ isAirplaneMode });
    await this.waitUntilIdle();
  }

  /** Selects `status` and stays in it for `minutes`. */
  async changeStatus(status: DutyStatus, minutes = 0, note = '') {
    await changeStatus(this.services, this.account, {
      status,
      note,
      coordinates: this.simulation.truck.getPosition(),
      manualLocation: '',
    });
    await this.waitMinutes(minutes);
  }

  async waitMinutes(minutes: number) {
    await this.waitUntilIdle();
    await this.backend.clock.advanceBy(minutes * MINUTE_MS);
    await this.waitUntilIdle();
  }

  async pairUnit() {
    await pairSimulatedUnit(this.services, this.simulation);
    await this.syncNow();
  }

  setUnitInRange(isInRange: boolean) {
    this.simulation.eld.store.setState({ isInRange });
  }

  async driveAt(speedMph: number, minutes: number) {
    this.simulation.truck.setSpeed(speedMph);
    await this.waitMinutes(minutes);
  }

  readLog(driverId = this.account.user.id) {
    return readDriverLog(this.services.database, driverId, {
      startMs: Date.parse('2020-01-01'),
      endMs: Date.parse('2040-01-01'),
    });
  }

  async readTimeline(driverId?: string) {
    const { events, syncStateById } = await this.readLog(driverId);
    return buildTimeline(events).map((event) => ({ ...event, syncState: syncStateById[event.id] ?? 'synced' }));
  }

  async evaluateHos() {
    const { events } = await this.readLog();
    return evaluateLog(events, getLogSettings(this.account), this.services.clock.now());
  }
}
