import { expect, it } from 'vitest';
import {
  emailSchema,
  equipmentSchema,
  inviteCodeSchema,
  licenseNumberSchema,
  noteSchema,
  timestampSchema,
  vehicleFieldsSchema,
} from '.';

it.each([
  [' Maria@Example.COM ', 'maria@example.com', emailSchema],
  ['r162-5487 0391', 'R16254870391', licenseNumberSchema],
  ['abcd-ef23 ', 'ABCDEF23', inviteCodeSchema],
  ['1m8gdm9a xkp042788', '1M8GDM9AXKP042788', vehicleFieldsSchema.shape.vin],
  ['tr88, tr91', 'TR88 TR91', equipmentSchema.shape.trailerNumbers],
  ['2027-01-04T06:00:00-06:00', '2027-01-04T12:00:00.000Z', timestampSchema],
])('normalizes "%s" to "%s"', (typedValue, expectedValue, schema) => {
  expect(schema.parse(typedValue)).toBe(expectedValue);
});

it.each(['a\0b', 'a\ud800'])('refuses text that PostgreSQL cannot store (case %#)', (text) => {
  expect(noteSchema.safeParse(text).success).toBe(false);
});

it('accepts an emoji in a note', () => {
  expect(noteSchema.parse('Fuel 🚚')).toBe('Fuel 🚚');
});
