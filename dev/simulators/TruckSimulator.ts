import { HOUR_MS, type Coordinates, type EngineSample } from '@dutyline/core';
import { createStore } from 'zustand/vanilla';
import { buildVin } from '../api/testAccounts';
import { getShuttlePosition, TOWNS } from './lanes';
import type { SimulatedClock } from './SimulatedClock';

export type SimulatedSample = Required<Omit<EngineSample, 'isDownloading'>>;

interface TruckState {
  /** The vehicle whose recorded history the truck continues. */
  vehicleId?: string;
  unitNumber: string;
  isEngineOn: boolean;
  speedMph: number;
  odometer: number;
  engineHours: number;
  vin: string;
  /** The truck drives back and forth along these points. */
  waypoints: Coordinates[];
  routeMiles: number;
}

/** A truck that moves with the simulated clock. Its store changes at every tick. */
export class TruckSimulator {
  readonly store = createStore<TruckState>(() => ({
    isEngineOn: false,
    speedMph: 0,
    odometer: 120_468,
    engineHours: 2868.3,
    unitNumber: '204',
    vin: buildVin('204'),
    waypoints: [TOWNS.Effingham, TOWNS.Marion, TOWNS.Sikeston, TOWNS.Blytheville, TOWNS.Memphis],
    routeMiles: 0,
  }));
  private lastUpdateMs: number;

  constructor(private readonly clock: SimulatedClock) {
    this.lastUpdateMs = clock.now();
    clock.subscribeToTicks(() => this.updateState());
  }

  /** Moves the truck up to the present time, then applies `changes`. */
  updateState(changes: Partial<TruckState> = {}): void {
    const hours = Math.max(0, this.clock.now() - this.lastUpdateMs) / HOUR_MS;
    this.lastUpdateMs = this.clock.now();
    this.store.setState(({ isEngineOn, speedMph, odometer, engineHours, routeMiles }) => ({
      odometer: odometer + speedMph * hours,
      routeMiles: routeMiles + speedMph * hours,
      engineHours: engineHours + (isEngineOn ? hours : 0),
      ...changes,
    }));
  }

  setSpeed(speedMph: number): void {
    this.updateState({ isEngineOn: true, speedMph });
  }

  stopEngine(): void {
    this.updateState({ isEngineOn: false, speedMph: 0 });
  }

  getPosition(): Coordinates {
    const { waypoints, routeMiles } = this.store.getState();
    return getShuttlePosition(waypoints, routeMiles);
  }

  readEngine(): SimulatedSample {
    const { isEngineOn, speedMph, odometer, engineHours, vin } = this.store.getState();
    return { speedMph, odometer, engineHours, vin, engineRpm: isEngineOn ? 650 + speedMph * 12 : 0 };
  }
}
