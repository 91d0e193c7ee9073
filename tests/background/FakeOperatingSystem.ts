import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import { AppState, Platform } from 'react-native';
import { createSimulatedAdapters } from '../../dev/stand-ins/createSimulatedAdapters';
import { createNativeBluetooth } from '../../mobile/src/adapters/bluetooth/createNativeBluetooth';
import { createDeviceClock } from '../../mobile/src/adapters/deviceClock';
import { createNativeLifecycle } from '../../mobile/src/adapters/lifecycle';
import { createNativeLocation } from '../../mobile/src/adapters/location';
import { TestPhone } from '../support/TestPhone';
import { FakeBluetoothStack } from './FakeBluetoothStack';
import { FakeLocationManager } from './FakeLocationManager';

const STEP_MS = 10 * SECOND_MS;
const ELM_EXCHANGES_PER_STEP = 12;

/**
 * Runs the app's real clock, lifecycle, location and Bluetooth adapters under the rules of `Platform.OS`. With the
 * screen off no JavaScript timer fires. Without location updates, iOS then suspends the process and Android ends it.
 */
export class FakeOperatingSystem {
  readonly phone: TestPhone;
  readonly location = new FakeLocationManager();
  readonly bluetooth = new FakeBluetoothStack(() => this.phone.simulation.eld);
  readonly wakeUps = {
    addListener: (_eventName, listener) => (this.process.onWakeUp = listener),
    startWakeUps: () => (this.process.hasWakeUps = true),
    stopWakeUps: () => (this.process.hasWakeUps = false),
  };
  private process;

  constructor(private readonly backend) {
    this.phone = new TestPhone(backend, (simulation, platform) => this.createAdapters(simulation, platform));
    jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
      this.process.appStateListeners.push(listener);
      return { remove() {} };
    });
  }

  async openApp() {
    AppState.currentState = 'active';
    if (this.process) this.process.appStateListeners.forEach((listener) => listener('active'));
    else await this.phone.start();
    await this.runStep();
  }

  turnScreenOff() {
    AppState.currentState = 'background';
  }

  /** As the system does for a location task, a geofence or a Bluetooth connection. */
  async launchInBackground() {
    this.turnScreenOff();
    await this.phone.start();
  }

  endProcess() {
    this.phone.kill();
    this.location.endProcess();
    void this.bluetooth.stopDeviceScan();
    this.process = undefined;
  }

  async waitMinutes(minutes: number) {
    for (let elapsedMs = 0; elapsedMs < minutes * MINUTE_MS; elapsedMs += STEP_MS) {
      await this.backend.clock.advanceBy(STEP_MS);
      await this.runStep();
    }
  }

  async driveAt(speedMph: number, minutes: number) {
    this.phone.simulation.truck.setSpeed(speedMph);
    await this.waitMinutes(minutes);
  }

  private async runStep() {
    const { simulation } = this.phone;
    await setImmediate();
    const hasLeftGeofence = this.location.detectGeofenceExit(simulation.truck.getPosition());
    if (!this.process) {
      // Delivers the notifications that are due.
      await simulation.clock.emitTick();
      if (hasLeftGeofence) await this.launchInBackground();
    } else if (AppState.currentState === 'active' || this.location.isKeepingProcessAlive) {
      await this.runProcess();
    } else if (Platform.OS === 'android') {
      this.endProcess();
    }
  }

  private async runProcess() {
    const { simulation } = this.phone;
    const exchangeCount = simulation.eld.store.getState().model === 'whereQube' ? 0 : ELM_EXCHANGES_PER_STEP;
    for (let index = 0; index < exchangeCount; index += 1) {
      simulation.truck.updateState();
      await setImmediate();
    }
    this.bluetooth.deliverScanResult();
    this.location.deliverFixIfDue(simulation);
    if (AppState.currentState === 'active') this.process.onTimer();
    if (this.process.hasWakeUps) this.process.onWakeUp();
    await setImmediate();
  }

  private createAdapters(simulation, platform) {
    this.process = { appStateListeners: [] };
    const timerSpy = jest
      .spyOn(globalThis, 'setInterval')
      .mockImplementation((callback) => (this.process.onTimer = callback));
    const clock = { ...createDeviceClock(), now: simulation.deviceClock.now };
    timerSpy.mockRestore();
    return {
      ...createSimulatedAdapters(simulation, platform),
      clock,
      lifecycle: createNativeLifecycle(clock),
      location: createNativeLocation(clock, platform.logger),
      bluetooth: createNativeBluetooth(clock, platform.logger),
    };
  }
}
