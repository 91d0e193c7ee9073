import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatHexBytes, parseHexBytes } from '../bytes';
import { BTHOME_SERVICE_UUID } from './btHome';
import { decodeSensor } from './decodeSensor';

function decodeHex({ service = '', manufacturer = '' }) {
  return decodeSensor({
    bleId: 'id',
    name: null,
    serviceUuids: [],
    serviceData: { [BTHOME_SERVICE_UUID]: Uint8Array.from(parseHexBytes(service)) },
    manufacturerData: Uint8Array.from(parseHexBytes(manufacturer)),
  });
}

const buildRuuviHex = (temperatureHex) => `990405${temperatureHex}${'00'.repeat(15)}A1B2C3D4E5F6`;

it('decodes -18 °C from BTHome as -0.4 °F', () => {
  expect(decodeHex({ service: '40015A02F8F8' }).values).toEqual({ temp: -0.4 });
});

it('skips other BTHome objects to reach a door', () => {
  expect(decodeHex({ service: '440007050102032D01' }).values).toEqual({ door: 1 });
});

it('ignores encrypted BTHome data', () => {
  expect(decodeHex({ service: '4102F8F8' })).toBeUndefined();
});

it("decodes a RuuviTag's temperature and address", () => {
  expect(decodeHex({ manufacturer: buildRuuviHex('F1F0') })).toEqual({
    serial: 'A1B2C3D4E5F6',
    values: { temp: -0.4 },
  });
});

it('has no value for a RuuviTag temperature that is not available', () => {
  expect(decodeHex({ manufacturer: buildRuuviHex('8000') }).values).toEqual({});
});

it('decodes 700 kPa of tire pressure in psi', () => {
  expect(decodeHex({ manufacturer: '000181EACA10203060AE0A00C40900005000' }).values.tire_pressure).toBeCloseTo(101.53);
});

it('never throws on random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 30, size: 'max' }), (bytes) => {
      const hex = formatHexBytes([...bytes]);
      expect(() => [
        decodeHex({ service: `40${hex}` }),
        decodeHex({ manufacturer: `990405${hex}` }),
        decodeHex({ manufacturer: `0001${hex}` }),
      ]).not.toThrow();
    }),
    { seed: 8, numRuns: 1000 },
  );
});
