import type { SensorKind } from '../../schemas';

export interface SensorSample {
  /** The address in the broadcast or, for BTHome, which has none, the phone's id for the device. */
  serial: string;
  values: Partial<Record<SensorKind, number>>;
}
