import { convertToFahrenheit } from '../../safety';
import { parseHexBytes, readSigned } from '../bytes';
import { expandBluetoothUuid } from '../gattProfiles';
import type { SensorSample } from './types';

export const BTHOME_SERVICE_UUID = expandBluetoothUuid('fcd2');

/** Inclusive ranges of object ids, for values of 1, 2, 3 and 4 bytes. */
const ID_RANGES_BY_LENGTH = [
  '00-01 09 0F-11 15-2F 3A 46 57-59 60 64-65 67',
  '02-03 06-08 0C-0E 12-14 3C-3D 3F-41 43-45 47-4A 51-52 56 5A 5D-5F 61 66 F0',
  '04-05 0A-0B 42 4B F2',
  '3E 4C-50 55 5B-5C 62-63 F1',
].map((text) => text.split(' ').map((range) => parseHexBytes(range.replace('-', ''))));
const LENGTH_PREFIXED_IDS = [0x53, 0x54];
const CELSIUS_PER_UNIT: Partial<Record<number, number>> = { 0x02: 0.01, 0x45: 0.1, 0x57: 1, 0x58: 0.35 };
/** Opening, door, garage door and window. */
const DOOR_IDS = [0x11, 0x1a, 0x1b, 0x2d];

/** Returns 0 for an unknown id. */
function getValueLength(id: number, nextByte = 0): number {
  if (LENGTH_PREFIXED_IDS.includes(id)) return 1 + nextByte;
  for (const [index, ranges] of ID_RANGES_BY_LENGTH.entries()) {
    const hasId = ranges.some(([first = 0, last = first]) => id >= first && id <= last);
    if (hasId) return index + 1;
  }
  return 0;
}

/** Returns undefined for another version and for encrypted data. */
export function decodeBtHome([flags = 0, ...bytes]: number[]): SensorSample['values'] | undefined {
  if (flags >> 5 !== 2 || flags & 1) return undefined;

  const values: SensorSample['values'] = {};
  for (let offset = 0; offset < bytes.length;) {
    const id = bytes[offset] ?? 0;
    const length = getValueLength(id, bytes[offset + 1]);
    const value = readSigned(bytes, offset + 1, length, 'little');
    if (length === 0 || value === undefined) break;

    const celsiusPerUnit = CELSIUS_PER_UNIT[id];
    if (celsiusPerUnit) values.temp ??= convertToFahrenheit(value * celsiusPerUnit);
    if (DOOR_IDS.includes(id)) values.door ??= Number(value !== 0);
    offset += 1 + length;
  }
  return values;
}
