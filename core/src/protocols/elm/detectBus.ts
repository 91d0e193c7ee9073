import { SECOND_MS } from '../../time';
import type { VehicleBus } from '../engineProtocol';
import { QUERIES_BY_BUS } from './busQueries';
import type { ElmScript } from './types';

// J1939 at 250 and at 500 kbit/s.
const STN_J1939_BUSES: VehicleBus[] = [
  { name: 'J1939', commands: ['STP 42', 'ATJHF0'] },
  { name: 'J1939', commands: ['STP 42', 'STPBR 500000', 'ATJHF0'] },
];
const ELM_J1939_BUSES: VehicleBus[] = [
  { name: 'J1939', commands: ['ATTPA', 'ATJHF0'] },
  { name: 'J1939', commands: ['ATPB4201', 'ATTPB', 'ATJHF0'] },
];
/** OBD-II with a search through its protocols. */
const ANY_OBD_BUS: VehicleBus = { name: 'OBD-II', commands: ['ATSP0'] };
const PROTOCOL_SEARCH_TIMEOUT_MS = 15 * SECOND_MS;
/** Replies that show traffic at another bit rate. Transmitting then would disturb the truck's bus. */
export const BIT_RATE_ERROR_PATTERN = /CAN ERROR|RX ERROR/;
const ENGINE_SPEED_FRAME_PATTERN = /^..F004[0-9A-F]+$/;

export function* switchToBus({ commands }: VehicleBus): ElmScript {
  for (const command of commands) yield { command };
}

/** Switches to `bus` and looks for the engine. On J1939 it only listens. */
function* probeBus(bus: VehicleBus): ElmScript<'answered' | 'silent' | 'wrongBitRate'> {
  yield* switchToBus(bus);
  if (bus.name === 'OBD-II') {
    const { lines } = yield { command: '0100', timeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS };
    return lines.some((line) => line.includes('4100')) ? 'answered' : 'silent';
  }

  const { lines } = yield { command: QUERIES_BY_BUS.J1939.engineSpeed.command };
  if (lines.some((line) => ENGINE_SPEED_FRAME_PATTERN.test(line))) return 'answered';
  return lines.some((line) => BIT_RATE_ERROR_PATTERN.test(line)) ? 'wrongBitRate' : 'silent';
}

function* searchObdProtocols(): ElmScript<VehicleBus | undefined> {
  if ((yield* probeBus(ANY_OBD_BUS)) !== 'answered') return undefined;
  const { lines } = yield { command: 'ATDPN' };
  const protocolNumber = /^A?([1-9])$/.exec(lines.at(-1) ?? '')?.[1];
  return protocolNumber ? { name: 'OBD-II', commands: [`ATTP${protocolNumber}`] } : ANY_OBD_BUS;
}

/** Tries `knownBus`, then listens for J1939, and searches for OBD-II only when nothing is heard. */
export function* detectBus(knownBus: VehicleBus | undefined): ElmScript<VehicleBus | undefined> {
  if (knownBus && (yield* probeBus(knownBus)) === 'answered') return knownBus;

  const isStn = (yield { command: 'STP 42' }).lines.includes('OK');
  let hasSilentProbe = false;
  for (const bus of isStn ? STN_J1939_BUSES : ELM_J1939_BUSES) {
    const result = yield* probeBus(bus);
    if (result === 'answered') return bus;
    if (result === 'silent') hasSilentProbe = true;
  }
  return hasSilentProbe ? yield* searchObdProtocols() : undefined;
}
