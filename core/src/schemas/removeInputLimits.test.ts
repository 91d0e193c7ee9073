import { expect, it } from 'vitest';
import { z } from 'zod';
import { removeInputLimits } from './removeInputLimits';

const schema = removeInputLimits(
  z.object({ notes: z.array(z.string().max(3).nullable()).max(1), count: z.int().default(0) }),
);

it('accepts a nested value past its length limits', () => {
  expect(schema.parse({ notes: ['too long', null], count: 1 })).toEqual({ notes: ['too long', null], count: 1 });
});

it('keeps defaults', () => {
  expect(schema.parse({ notes: [] }).count).toBe(0);
});

it('refuses a value of another type', () => {
  expect(schema.safeParse({ notes: [7] }).success).toBe(false);
});
