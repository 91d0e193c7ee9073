import { isDefined } from '../../collections';
import { KILOMETERS_PER_MILE } from '../../geo/coordinates';
import { decodeAscii, parseHexBytes, readUnsigned } from '../bytes';
import { mergeSamples, parseVin, scaleValue, type EngineSample } from '../engineProtocol';

export const PGN = {
  speed: 0xfef1,
  engineSpeed: 0xf004,
  highResolutionDistance: 0xfec1,
  distance: 0xfee0,
  engineHours: 0xfee5,
  vin: 0xfeec,
  transportControl: 0xec00,
  transportData: 0xeb00,
} as const;

const FRAME_PATTERN = /^([0-9A-F]{8})((?:[0-9A-F]{2}){1,8})$/;
/** A larger most significant byte means "error" or "not available". */
const MAX_VALID_HIGH_BYTE = 0xfa;
const TRANSPORT_PACKET_BYTES = 7;

interface Message {
  pgn: number;
  sourceAddress: number;
  data: number[];
}

function readParameter(data: number[], offset: number, byteCount: number, factor: number): number | undefined {
  const isValid = (data[offset + byteCount - 1] ?? 0xff) <= MAX_VALID_HIGH_BYTE;
  return isValid ? scaleValue(readUnsigned(data, offset, byteCount, 'little'), factor) : undefined;
}

function decodeJ1939Payload(pgn: number, data: number[]): EngineSample {
  switch (pgn) {
    case PGN.speed:
      return { speedMph: readParameter(data, 1, 2, 1 / 256 / KILOMETERS_PER_MILE) };
    case PGN.engineSpeed:
      return { engineRpm: readParameter(data, 3, 2, 0.125) };
    case PGN.highResolutionDistance:
      return { odometer: readParameter(data, 0, 4, 0.005 / KILOMETERS_PER_MILE) };
    case PGN.distance:
      return { odometer: readParameter(data, 4, 4, 0.125 / KILOMETERS_PER_MILE) };
    case PGN.engineHours:
      return { engineHours: readParameter(data, 0, 4, 0.05) };
    case PGN.vin:
      return { vin: parseVin(decodeAscii(data)) };
    default:
      return {};
  }
}

function parseFrame(line: string): Message | undefined {
  const [, header, hex] = FRAME_PATTERN.exec(line.replaceAll(' ', '')) ?? [];
  if (!header || !hex) return undefined;
  const identifier = parseInt(header, 16);
  const pgn = (identifier >> 8) & 0x3ffff;
  // Below PDU format 240, the low byte is a destination address.
  const hasDestination = (pgn & 0xff00) < 0xf000;
  return { pgn: hasDestination ? pgn & 0x3ff00 : pgn, sourceAddress: identifier & 0xff, data: parseHexBytes(hex) };
}

/** The adapter can omit the control frame that names a transfer's PGN, so that defaults to `requestedPgn`. */
function assembleTransfers(frames: Message[], requestedPgn: number): Message[] {
  const transferBySender = new Map<number, Message>();
  for (const { pgn, sourceAddress, data } of frames) {
    if (pgn === PGN.transportControl) {
      transferBySender.set(sourceAddress, { pgn: readUnsigned(data, 5, 3, 'little') ?? 0, sourceAddress, data: [] });
    } else if (pgn === PGN.transportData) {
      const transfer = transferBySender.get(sourceAddress) ?? { pgn: requestedPgn, sourceAddress, data: [] };
      const isNextPacket = data[0] === transfer.data.length / TRANSPORT_PACKET_BYTES + 1;
      if (isNextPacket) transfer.data.push(...data.slice(1));
      transferBySender.set(sourceAddress, transfer);
    }
  }
  return [...transferBySender.values()];
}

/** When several senders have a valid value, the lowest source address applies; 0 is the engine. */
export function decodeJ1939Response(lines: string[], requestedPgn: number): EngineSample {
  const frames = lines.map((line) => parseFrame(line)).filter(isDefined);
  const messages = [...frames, ...assembleTransfers(frames, requestedPgn)].sort(
    (left, right) => right.sourceAddress - left.sourceAddress,
  );
  return mergeSamples(messages.map(({ pgn, data }) => decodeJ1939Payload(pgn, data)));
}
