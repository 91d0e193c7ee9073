import type { Coordinates } from '../geo';

/** The engine's values at one instant. An absent value is unknown. */
export interface EngineSample {
  speedMph?: number;
  engineRpm?: number;
  /** Miles. */
  odometer?: number;
  engineHours?: number;
  vin?: string;
  /** True while the unit has stored records that it has not delivered yet. */
  isDownloading?: boolean;
}

/** A record that the unit made while no phone was connected. */
export interface StoredEngineRecord extends EngineSample {
  atMs: number;
  coordinates?: Coordinates;
}

/** A vehicle bus on which an adapter has found the engine. */
export interface VehicleBus {
  name: 'J1939' | 'OBD-II';
  /** The adapter commands that select its protocol and bit rate. */
  commands: string[];
}

export interface ProtocolOutput {
  /** Present when the engine has answered on a bus. Pass it to the next connection's protocol. */
  detectedBus?: VehicleBus;
  samples: EngineSample[];
  /** Bytes to write to the unit, in order. */
  writes: Uint8Array[];
  /** Present when a download is complete. Send `purgeWrites` only after the records are committed. */
  download?: { records: StoredEngineRecord[]; sample: EngineSample; purgeWrites: Uint8Array[] };
}

/** The host's side of one connection to an ELD unit. It does no I/O. */
export interface EngineProtocol {
  /** Called once, after notifications are enabled. */
  openSession(nowMs: number): ProtocolOutput;
  receiveBytes(bytes: Uint8Array, nowMs: number): ProtocolOutput;
  checkTimeouts(nowMs: number): ProtocolOutput;
}

/** Returns the leading VIN of `text`, or undefined. */
export function parseVin(text: string): string | undefined {
  return /^[A-Z0-9]{17}/.exec(text)?.[0];
}

/** Combines `samples`; of two known values, the later one applies. */
export function mergeSamples(samples: EngineSample[]): EngineSample {
  return Object.fromEntries(
    samples.flatMap((sample) => Object.entries(sample)).filter(([, value]) => value !== undefined),
  );
}

export function scaleValue(rawValue: number | undefined, factor: number): number | undefined {
  return rawValue === undefined ? undefined : rawValue * factor;
}
