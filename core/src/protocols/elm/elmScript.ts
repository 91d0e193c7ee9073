import { MINUTE_MS, SECOND_MS } from '../../time';
import { mergeSamples, type EngineSample } from '../engineProtocol';
import { decodeJ1939Response, PGN } from './j1939';
import { decodeObdResponse } from './obd2';

export type ElmStep = { command: string; timeoutMs?: number } | { sample: EngineSample } | { delayMs: number };
export interface ElmReply {
  lines: string[];
  nowMs: number;
}

/** A conversation with the adapter. Each `yield` of a command evaluates to the adapter's reply. */
export type ElmScript<Result = void> = Generator<ElmStep, Result, ElmReply>;

interface Query {
  command: string;
  decode(lines: string[]): EngineSample;
}

/** The queries of one vehicle bus. `odometer` lists alternatives, best first. */
interface BusQueries {
  speed: Query;
  engineSpeed: Query;
  odometer: Query[];
  engineHours: Query;
  vin: Query;
}

const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1'];
// Commands that select J1939 at 250 and at 500 kbit/s.
const STN_BIT_RATE_COMMANDS = [['STP 42'], ['STP 42', 'STPBR 500000']];
const ELM_BIT_RATE_COMMANDS = [['ATTPA'], ['ATPB4201', 'ATTPB']];

const PROTOCOL_SEARCH_TIMEOUT_MS = 15 * SECOND_MS;
const TOTALS_INTERVAL_MS = 10 * SECOND_MS;
const SILENT_BUS_DELAY_MS = 2 * SECOND_MS;
const RESTART_DELAY_MS = 5 * SECOND_MS;
const UNSUPPORTED_TOTALS_INTERVAL_MS = MINUTE_MS;
/** Replies after which the adapter has lost its settings. */
const ADAPTER_RESET_PATTERN = /LV RESET|ERR\d\d|ELM327/;
/** Replies that show traffic at another bit rate. Transmitting then would disturb the truck's bus. */
const BIT_RATE_ERROR_PATTERN = /CAN ERROR|RX ERROR/;

const buildObdQuery = (command: string): Query => ({ command, decode: decodeObdResponse });

const OBD_QUERIES: BusQueries = {
  speed: buildObdQuery('010D'),
  engineSpeed: buildObdQuery('010C'),
  odometer: [buildObdQuery('01A6')],
  engineHours: buildObdQuery('017F'),
  vin: buildObdQuery('0902'),
};

/** Listens for `messageCount` broadcasts of `pgn`, or requests it when no count is given. */
function buildJ1939Query(pgn: number, messageCount?: number): Query {
  const hex = pgn.toString(16).toUpperCase();
  return {
    command: messageCount ? `ATMP ${hex} ${messageCount}` : `00${hex}`,
    decode: (lines) => decodeJ1939Response(lines, pgn),
  };
}

const J1939_QUERIES: BusQueries = {
  // Several modules send the speed PGN, and often only one of them has a value.
  speed: buildJ1939Query(PGN.speed, 8),
  engineSpeed: buildJ1939Query(PGN.engineSpeed, 2),
  odometer: [buildJ1939Query(PGN.highResolutionDistance, 2), buildJ1939Query(PGN.distance, 2)],
  engineHours: buildJ1939Query(PGN.engineHours),
  vin: buildJ1939Query(PGN.vin),
};

function* runQuery({ command, decode }: Query): ElmScript<EngineSample> {
  const { lines } = yield { command };
  return decode(lines);
}

/** Listens for J1939 without transmitting, and searches for OBD-II only when nothing is heard. */
function* detectBus(): ElmScript<BusQueries | null> {
  const isStn = (yield { command: 'STP 42' }).lines.includes('OK');
  const bitRateCommands = isStn ? STN_BIT_RATE_COMMANDS : ELM_BIT_RATE_COMMANDS;
  let errorCount = 0;
  for (const commands of bitRateCommands) {
    for (const command of [...commands, 'ATJHF0']) yield { command };
    const { lines } = yield { command: J1939_QUERIES.engineSpeed.command };
    if (lines.some((line) => /^..F004[0-9A-F]+$/.test(line))) return J1939_QUERIES;
    if (lines.some((line) => BIT_RATE_ERROR_PATTERN.test(line))) errorCount += 1;
  }
  if (errorCount === bitRateCommands.length) return null;

  yield { command: 'ATSP0' };
  const { lines } = yield { command: '0100', timeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS };
  return lines.some((line) => line.includes('4100')) ? OBD_QUERIES : null;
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

/** Polls until the adapter resets. Each reply triggers the next command, because timers stop in the background. */
function* pollEngine(queries: BusQueries): ElmScript {
  let totals: EngineSample = {};
  let totalsDueMs = 0;
  for (;;) {
    const { lines, nowMs } = yield { command: queries.speed.command };
    const engineSpeedReply = yield { command: queries.engineSpeed.command };
    if ([...lines, ...engineSpeedReply.lines].some((line) => line === '?' || ADAPTER_RESET_PATTERN.test(line))) return;

    const motion = mergeSamples([queries.speed.decode(lines), queries.engineSpeed.decode(engineSpeedReply.lines)]);
    if (motion.speedMph === undefined && motion.engineRpm === undefined) {
      yield { sample: {} };
      yield { delayMs: SILENT_BUS_DELAY_MS };
    } else if (nowMs < totalsDueMs) {
      yield { sample: { ...totals, ...motion } };
    } else {
      totals = yield* readTotals(queries, totals.vin);
      totalsDueMs = nowMs + (totals.odometer === undefined ? UNSUPPORTED_TOTALS_INTERVAL_MS : TOTALS_INTERVAL_MS);
      // Reading the totals takes seconds, so the speed is read again.
      yield { sample: { ...totals, ...motion, ...(yield* runQuery(queries.speed)) } };
    }
  }
}

export function* runElmScript(): ElmScript {
  for (;;) {
    // Receipt printers use the same Bluetooth services, so nothing more is sent without the banner.
    const isAdapter = (yield { command: 'ATZ' }).lines.some((line) => line.includes('ELM327'));
    if (isAdapter) {
      for (const command of SETUP_COMMANDS) yield { command };
      const queries = yield* detectBus();
      if (queries) yield* pollEngine(queries);
      else yield { sample: {} };
    }
    yield { delayMs: RESTART_DELAY_MS };
  }
}
