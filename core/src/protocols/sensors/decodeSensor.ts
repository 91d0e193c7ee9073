import { convertToFahrenheit } from '../../safety';
import { formatHexBytes, readSigned } from '../bytes';
import type { Advertisement } from '../gattProfiles';
import { BTHOME_SERVICE_UUID, decodeBtHome } from './btHome';
import type { SensorSample } from './types';

const PASCALS_PER_PSI = 6894.757;

function decodeRuuvi(bytes: number[]): SensorSample | undefined {
  if (bytes.length !== 26 || !formatHexBytes(bytes).startsWith('990405')) return undefined;
  const rawTemperature = readSigned(bytes, 3, 2, 'big');
  const isAvailable = rawTemperature !== undefined && rawTemperature !== -0x8000;
  return {
    serial: formatHexBytes(bytes.slice(20)),
    values: isAvailable ? { temp: convertToFahrenheit(rawTemperature * 0.005) } : {},
  };
}

function decodeTirePressure(bytes: number[]): SensorSample | undefined {
  const pascals = readSigned(bytes, 8, 4, 'little') ?? -1;
  if (bytes.length !== 18 || !formatHexBytes(bytes).startsWith('0001') || pascals < 0) return undefined;
  return {
    serial: formatHexBytes(bytes.slice(2, 8)),
    values: { tire_pressure: Number((pascals / PASCALS_PER_PSI).toFixed(3)) },
  };
}

/** Decodes a BTHome v2, RuuviTag RAWv2 or tire pressure advertisement. */
export function decodeSensor({ bleId, serviceData, manufacturerData }: Advertisement): SensorSample | undefined {
  const btHomeValues = decodeBtHome([...(serviceData[BTHOME_SERVICE_UUID] ?? [])]);
  if (btHomeValues) return { serial: bleId.toUpperCase(), values: btHomeValues };
  const bytes = [...(manufacturerData ?? [])];
  return decodeRuuvi(bytes) ?? decodeTirePressure(bytes);
}

/** Ignores the separators with which people type an address. */
export function isSameSerial(left: string, right: string): boolean {
  return left.replace(/\W/g, '') === right.replace(/\W/g, '');
}
