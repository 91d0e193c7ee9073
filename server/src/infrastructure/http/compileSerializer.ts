import { z } from 'zod';

/**
 * Returns a function that validates a response, removes the fields that `schema` does not name, and returns JSON.
 * It replaces the type provider's serializer, which calls `encode` and so cannot use a compiled schema.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}
