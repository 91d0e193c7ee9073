import { expect, it } from 'vitest';
import { z } from 'zod';
import { compileSerializer } from './compileSerializer';

const serializeResponse = compileSerializer({ schema: z.object({ users: z.array(z.object({ name: z.string() })) }) });

it('removes a nested field that the schema does not name', () => {
  expect(serializeResponse({ users: [{ name: 'Maria', passwordHash: 'secret' }] })).toBe(
    '{"users":[{"name":"Maria"}]}',
  );
});

it('throws on a response that does not match the schema', () => {
  expect(() => serializeResponse({ users: [{ name: null }] })).toThrow(z.ZodError);
});
