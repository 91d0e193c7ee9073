import type { Coordinates } from '@dutyline/core';
import type { PermissionName, PermissionStatus } from '@dutyline/mobile/src/adapters/types';
import { createStore } from 'zustand/vanilla';
import { TOWNS } from '../simulators/lanes';
import type { SimulatedClock } from './SimulatedClock';

export interface SimulationState {
  isAirplaneMode: boolean;
  hasGpsSignal: boolean;
  position: Coordinates;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the phone's system would have shown, oldest first. */
  outputs: string[];
}

/** The surroundings of one phone. The simulator panel and the tests change them; the stand-ins read them. */
export class Simulation {
  readonly store = createStore<SimulationState>(() => ({
    isAirplaneMode: false,
    hasGpsSignal: true,
    position: TOWNS.Effingham,
    permissions: { location: 'granted' },
    outputs: [],
  }));

  constructor(readonly clock: SimulatedClock) {}

  setPermission(name: PermissionName, status: PermissionStatus): void {
    this.store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  }

  async recordOutput(text: string): Promise<void> {
    this.store.setState(({ outputs }) => ({ outputs: [...outputs, text] }));
  }
}
