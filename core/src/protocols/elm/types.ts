import type { EngineSample, VehicleBus } from '../engineProtocol';

export type ElmStep =
  | { command: string; timeoutMs?: number }
  | { sample: EngineSample }
  | { detectedBus: VehicleBus }
  | { delayMs: number };

export interface ElmReply {
  lines: string[];
  nowMs: number;
}

/** A conversation with the adapter. Each `yield` of a command evaluates to the adapter's reply. */
export type ElmScript<Result = void> = Generator<ElmStep, Result, ElmReply>;
