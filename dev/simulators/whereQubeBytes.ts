import { encodeAscii, KILOMETERS_PER_MILE, SECOND_MS, WHEREQUBE_TAG, type StoredEngineRecord } from '@dutyline/core';
import type { SimulatedSample } from './TruckSimulator';

const PACKET_PAYLOAD_BYTES = 19;
const HEADER_BYTES = 6;
const VERSION_1_PREFIX = [0xcb, 1];

function encodeNumber(name: keyof typeof WHEREQUBE_TAG, value: number | undefined, factor = 1): number[] {
  const integer = value === undefined ? -1 : Math.round(value * factor);
  return [WHEREQUBE_TAG[name], 0, integer >> 16, integer >> 24, integer, integer >> 8];
}

function encodeStoredRecord({ atMs, speedMph, odometer, engineHours, coordinates }: StoredEngineRecord): number[] {
  return [
    ...encodeNumber('storedTime', atMs, 1 / SECOND_MS),
    ...encodeNumber('storedSpeed', speedMph, KILOMETERS_PER_MILE),
    ...encodeNumber('storedOdometer', odometer, KILOMETERS_PER_MILE),
    ...encodeNumber('storedEngineHours', engineHours, 10),
    ...encodeNumber('storedLatitude', coordinates?.lat, 1e5),
    ...encodeNumber('storedLongitude', coordinates?.lon, 1e5),
  ];
}

/** Encodes one version 1 message as 20-byte notifications. */
export function encodeWhereQubePackets(
  sample: SimulatedSample,
  storedCount: number,
  storedRecord?: StoredEngineRecord,
): Uint8Array[] {
  const items = [
    ...[WHEREQUBE_TAG.vin, 0, sample.vin.length, 0],
    ...[...encodeAscii(sample.vin)].flatMap((byte) => [byte, 0]),
    ...encodeNumber('odometer', sample.odometer, KILOMETERS_PER_MILE),
    ...encodeNumber('engineRpm', sample.engineRpm),
    ...encodeNumber('speed', sample.speedMph, KILOMETERS_PER_MILE),
    ...encodeNumber('engineHours', sample.engineHours, 10),
    ...encodeNumber('storedCount', storedCount),
    ...(storedRecord ? encodeStoredRecord(storedRecord) : []),
  ];
  const packetCount = Math.ceil((HEADER_BYTES + items.length) / PACKET_PAYLOAD_BYTES);
  const message = [...VERSION_1_PREFIX, packetCount, 0, 0, 0, ...items];
  return Array.from({ length: packetCount }, (_, index) =>
    Uint8Array.of(index, ...message.slice(index * PACKET_PAYLOAD_BYTES, (index + 1) * PACKET_PAYLOAD_BYTES)),
  );
}
