import { z } from 'zod';

const unlimitedBySchema = new WeakMap<z.ZodType, z.ZodType>();

function convertInnerSchemas(schema: z.ZodType): object {
  const convert = (inner: unknown): z.ZodType => removeInputLimits(inner as z.ZodType);
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape).map(([name, field]) => [name, convert(field)]);
    return { shape: Object.fromEntries(fields) };
  }
  if (schema instanceof z.ZodArray) return { element: convert(schema.element) };
  if (schema instanceof z.ZodUnion) return { options: schema.options.map(convert) };
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional || schema instanceof z.ZodDefault)
    return { innerType: convert(schema.unwrap()) };
  return {};
}

/**
 * Returns `schema` without its lengths, ranges, patterns and refinements, at any depth. Types, formats and defaults
 * stay. Responses and stored records are read with it, so that a value that was once accepted can always be read.
 */
export function removeInputLimits<Schema extends z.ZodType>(schema: Schema): Schema {
  let unlimited = unlimitedBySchema.get(schema);
  if (!unlimited) {
    unlimited = schema.clone({ ...schema.def, ...convertInnerSchemas(schema), checks: [] });
    unlimitedBySchema.set(schema, unlimited);
  }
  return unlimited as Schema;
}
