import type { AppAdapters } from '@dutyline/mobile/src/adapters/types';
import { createSimulatedAdapters, type PlatformAdapters } from './createSimulatedAdapters';
import { DateTimePickerStandIn } from './DateTimePickerStandIn';
import { MapStandIn } from './MapStandIn';
import type { Simulation } from './Simulation';

export function createStandInAdapters(
  simulation: Simulation,
  platform: PlatformAdapters,
): Omit<AppAdapters, 'VideoPlayer'> {
  return { ...createSimulatedAdapters(simulation, platform), DateTimePicker: DateTimePickerStandIn, Map: MapStandIn };
}
