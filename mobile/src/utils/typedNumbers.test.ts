import { DAY_MS, HOUR_MS } from '@dutyline/core';
import { expect, it } from 'vitest';
import { allowEmptyText, buildTypedDurationSchema, typedOdometerSchema } from './typedNumbers';

const durationSchema = buildTypedDurationSchema(0, DAY_MS);

it.each(['8.5', '8,5', '8:30', ' 8 H 30 '])('reads "%s" as 8.5 hours', (text) => {
  expect(durationSchema.parse(text)).toBe(8.5 * HOUR_MS);
});

it.each([
  ['8:75', 'invalid_number'],
  ['eight', 'invalid_number'],
  ['25', 'number_out_of_range'],
])('refuses the duration "%s" with %s', (text, code) => {
  expect(durationSchema.safeParse(text).error.issues).toMatchObject([{ message: code }]);
});

it('reads an odometer with a thousands separator', () => {
  expect(typedOdometerSchema.parse('120,468.2')).toBe(120_468.2);
});

it('reads a blank optional number as null', () => {
  expect(allowEmptyText(typedOdometerSchema).parse(' ')).toBeNull();
});
