import { MINUTE_MS, SECOND_MS } from '../../time';
import { mergeSamples, type EngineSample, type VehicleBus } from '../engineProtocol';
import { QUERIES_BY_BUS, type BusQueries, type BusQuery } from './busQueries';
import { BIT_RATE_ERROR_PATTERN, detectBus, switchToBus } from './detectBus';
import type { ElmScript } from './types';

const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1'];
const TOTALS_INTERVAL_MS = 10 * SECOND_MS;
const UNSUPPORTED_TOTALS_INTERVAL_MS = MINUTE_MS;
/** A bus that is silent for this long belongs to a parked vehicle. Until then no step waits for a timer. */
const PARKED_AFTER_MS = MINUTE_MS;
/** Short enough for the minute in which an ELD must notice a power-up (49 CFR 395 Appendix A 4.3.1.1). */
const PARKED_POLL_INTERVAL_MS = 15 * SECOND_MS;
/** Replies after which the adapter has lost its settings. */
const ADAPTER_RESET_PATTERN = /^\?$|LV RESET|ERR\d\d|ELM327/;

function* runQuery({ command, decode }: BusQuery): ElmScript<EngineSample> {
  const { lines } = yield { command };
  return decode(lines);
}

function* readTotals(queries: BusQueries, knownVin: string | undefined): ElmScript<EngineSample> {
  let distance: EngineSample = {};
  for (const query of queries.odometer) {
    if (distance.odometer === undefined) distance = yield* runQuery(query);
  }
  return mergeSamples([
    distance,
    yield* runQuery(queries.engineHours),
    knownVin ? { vin: knownVin } : yield* runQuery(queries.vin),
  ]);
}

/** Waits between two polls of a parked vehicle. On J1939, the first broadcast of a starting engine ends the wait. */
function* waitWhileParked(bus: VehicleBus): ElmScript {
  if (bus.name === 'OBD-II') yield { delayMs: PARKED_POLL_INTERVAL_MS };
  else yield { command: QUERIES_BY_BUS.J1939.engineSpeed.command, timeoutMs: PARKED_POLL_INTERVAL_MS };
}

/** Polls until the adapter needs its setup again. Returns true if the engine answered meanwhile. */
function* pollEngine(bus: VehicleBus): ElmScript<boolean> {
  const queries = QUERIES_BY_BUS[bus.name];
  let totals: EngineSample | undefined;
  let totalsDueMs = 0;
  let silentSinceMs: number | null = null;
  for (;;) {
    const { lines, nowMs } = yield { command: queries.speed.command };
    const engineSpeedReply = yield { command: queries.engineSpeed.command };
    const replyLines = [...lines, ...engineSpeedReply.lines];
    if (replyLines.some((line) => ADAPTER_RESET_PATTERN.test(line))) return totals !== undefined;

    const motion = mergeSamples([queries.speed.decode(lines), queries.engineSpeed.decode(engineSpeedReply.lines)]);
    if (motion.speedMph === undefined && motion.engineRpm === undefined) {
      if (bus.name === 'J1939' && replyLines.some((line) => BIT_RATE_ERROR_PATTERN.test(line)))
        return totals !== undefined;
      silentSinceMs ??= nowMs;
      yield { sample: {} };
      if (nowMs - silentSinceMs >= PARKED_AFTER_MS) yield* waitWhileParked(bus);
      continue;
    }

    silentSinceMs = null;
    if (nowMs < totalsDueMs) {
      yield { sample: { ...totals, ...motion } };
    } else {
      totals = yield* readTotals(queries, totals?.vin);
      totalsDueMs = nowMs + (totals.odometer === undefined ? UNSUPPORTED_TOTALS_INTERVAL_MS : TOTALS_INTERVAL_MS);
      // Reading the totals takes seconds, so the speed is read again.
      yield { sample: { ...totals, ...motion, ...(yield* runQuery(queries.speed)) } };
    }
  }
}

/** Returns false for a device that is not an adapter. */
function* setUpAdapter(): ElmScript<boolean> {
  // Receipt printers use the same Bluetooth services, so nothing more is sent without the banner.
  const { lines } = yield { command: 'ATZ' };
  if (!lines.some((line) => line.includes('ELM327'))) return false;
  for (const command of SETUP_COMMANDS) yield { command };
  return true;
}

/** A vehicle whose engine is off is polled on `initialBus`, so that it is not searched again and again. */
export function* runElmScript(initialBus: VehicleBus | undefined): ElmScript {
  let bus = initialBus;
  for (;;) {
    let hasEngineAnswered = false;
    if (yield* setUpAdapter()) {
      const detectedBus = yield* detectBus(bus);
      if (detectedBus) yield { detectedBus };
      else if (bus) yield* switchToBus(bus);
      bus = detectedBus ?? bus;

      if (bus) hasEngineAnswered = yield* pollEngine(bus);
      else yield { sample: {} };
    }
    if (!hasEngineAnswered) yield { delayMs: PARKED_POLL_INTERVAL_MS };
  }
}
