import { KILOMETERS_PER_MILE } from '../../geo/coordinates';
import { SECOND_MS } from '../../time';
import { decodeAscii, readUnsigned } from '../bytes';
import { mergeSamples, parseVin, scaleValue, type EngineSample, type StoredEngineRecord } from '../engineProtocol';

export const WHEREQUBE_TAG = {
  vin: 0x01,
  odometer: 0x02,
  engineRpm: 0x03,
  speed: 0x05,
  serialNumber: 0x0f,
  engineHours: 0x11,
  latitude: 0x13,
  longitude: 0x14,
  storedTime: 0x17,
  storedEngineHours: 0x18,
  storedSpeed: 0x19,
  storedOdometer: 0x1a,
  storedLatitude: 0x1b,
  storedLongitude: 0x1c,
  storedCount: 0x1e,
} as const;

export const VERSION_1_MARKER = 0xcb;
const LAST_KNOWN_TAG = 0x1f;
const FIRST_ITEM_OFFSET = 2;
// The maker states no units. Kilometres are assumed, and pairing asks the driver to confirm the odometer.
const MILES_PER_UNIT = 1 / KILOMETERS_PER_MILE;
const DEGREES_PER_UNIT = 1e-5;

export interface WhereQubeMessage {
  sample: EngineSample;
  storedCount?: number;
  storedRecord?: StoredEngineRecord;
}

interface Item {
  tag: number;
  startOffset: number;
  endOffset: number;
}

export function getHeaderLength(packetIndex: number): number {
  return packetIndex === 0 ? 5 : 1;
}

export function joinVersion1Payload(packets: number[][]): number[] {
  return packets.flatMap((packet, index) => packet.slice(getHeaderLength(index)));
}

function readWord(payload: number[], offset: number): number {
  return readUnsigned(payload, offset, 2, 'little') ?? 0;
}

/** Lists the tagged items of a version 1 message, up to the first unknown tag. */
export function listItems(payload: number[]): Item[] {
  const items: Item[] = [];
  let startOffset = FIRST_ITEM_OFFSET;
  while (startOffset + 6 <= payload.length) {
    const tag = readWord(payload, startOffset);
    if (tag === 0 || tag > LAST_KNOWN_TAG) break;
    const isText = tag === WHEREQUBE_TAG.vin || tag === WHEREQUBE_TAG.serialNumber;
    const endOffset = startOffset + (isText ? 4 + 2 * readWord(payload, startOffset + 2) : 6);
    items.push({ tag, startOffset, endOffset });
    startOffset = endOffset;
  }
  return items;
}

function readItems(payload: number[]): { numberByTag: Map<number, number>; vin: string | undefined } {
  const numberByTag = new Map<number, number>();
  let vin: string | undefined;
  for (const { tag, startOffset, endOffset } of listItems(payload)) {
    if (tag === WHEREQUBE_TAG.vin) {
      const characters = payload.slice(startOffset + 4, endOffset).filter((_byte, index) => index % 2 === 0);
      vin = parseVin(decodeAscii(characters));
    } else {
      // A signed 32-bit value with the high word first. -1 means "not available".
      const value = (readWord(payload, startOffset + 2) << 16) | readWord(payload, startOffset + 4);
      if (value !== -1) numberByTag.set(tag, value);
    }
  }
  return { numberByTag, vin };
}

export function decodeVersion1Message(packets: number[][]): WhereQubeMessage {
  const { numberByTag, vin } = readItems(joinVersion1Payload(packets));
  const readValue = (name: keyof typeof WHEREQUBE_TAG, factor = 1): number | undefined =>
    scaleValue(numberByTag.get(WHEREQUBE_TAG[name]), factor);

  const sample = mergeSamples([
    {
      vin,
      speedMph: readValue('speed', MILES_PER_UNIT),
      engineRpm: readValue('engineRpm'),
      odometer: readValue('odometer', MILES_PER_UNIT),
      engineHours: readValue('engineHours', 0.1),
    },
  ]);
  const storedCount = readValue('storedCount');
  const atMs = readValue('storedTime', SECOND_MS);
  if (atMs === undefined) return { sample, storedCount };

  const lat = readValue('storedLatitude', DEGREES_PER_UNIT);
  const lon = readValue('storedLongitude', DEGREES_PER_UNIT);
  const storedRecord = {
    atMs,
    speedMph: readValue('storedSpeed', MILES_PER_UNIT),
    odometer: readValue('storedOdometer', MILES_PER_UNIT),
    engineHours: readValue('storedEngineHours', 0.1),
    coordinates: lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined,
  };
  return { sample, storedCount, storedRecord };
}

export function decodeVersion0Message(packets: number[][]): WhereQubeMessage {
  const readValue = (packetIndex: number, offset: number, factor = 1): number | undefined => {
    const value = readUnsigned(packets[packetIndex] ?? [], offset, 4, 'little');
    return value === 0xffffffff ? undefined : scaleValue(value, factor);
  };
  const vinBytes = packets
    .slice(0, 2)
    .flatMap((packet) => packet.slice(1))
    .filter(Boolean);
  return {
    sample: mergeSamples([
      {
        vin: parseVin(decodeAscii(vinBytes)),
        odometer: readValue(2, 1, MILES_PER_UNIT),
        engineRpm: readValue(2, 5),
        speedMph: readValue(2, 13, MILES_PER_UNIT),
        engineHours: readValue(6, 5, 0.1),
      },
    ]),
  };
}
