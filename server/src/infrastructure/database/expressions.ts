import { sql, type RawBuilder } from 'kysely';

/** The right side of `=` that matches any of `values`. Unlike IN, it accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`ANY (${values})`;
}

/** An optional filter: without `values`, every row matches. */
export function isAmong(column: string, values: readonly string[] | undefined): RawBuilder<boolean> {
  return values ? sql`${sql.ref(column)} = ${matchAny(values)}` : sql`true`;
}
