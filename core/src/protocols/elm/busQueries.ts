import type { EngineSample, VehicleBus } from '../engineProtocol';
import { decodeJ1939Response, PGN } from './j1939';
import { decodeObdResponse } from './obd2';

export interface BusQuery {
  command: string;
  decode(lines: string[]): EngineSample;
}

/** The queries of one vehicle bus. `odometer` lists alternatives, best first. */
export interface BusQueries {
  speed: BusQuery;
  engineSpeed: BusQuery;
  odometer: BusQuery[];
  engineHours: BusQuery;
  vin: BusQuery;
}

const buildObdQuery = (command: string): BusQuery => ({ command, decode: decodeObdResponse });

const OBD_QUERIES: BusQueries = {
  speed: buildObdQuery('010D'),
  engineSpeed: buildObdQuery('010C'),
  odometer: [buildObdQuery('01A6')],
  engineHours: buildObdQuery('017F'),
  vin: buildObdQuery('0902'),
};

/** Listens for `messageCount` broadcasts of `pgn`, or requests it when no count is given. */
function buildJ1939Query(pgn: number, messageCount?: number): BusQuery {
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

export const QUERIES_BY_BUS: Record<VehicleBus['name'], BusQueries> = { J1939: J1939_QUERIES, 'OBD-II': OBD_QUERIES };
