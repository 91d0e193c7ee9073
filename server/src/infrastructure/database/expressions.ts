import type { TimeRange } from '@dutyline/core';
import { sql, type RawBuilder } from 'kysely';

/** The right side of `=` that matches any of `values`. Unlike IN, it accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`ANY (${values})`;
}

/** An optional filter: without `values`, every row matches. */
export function isAmong(column: string, values: readonly string[] | undefined): RawBuilder<boolean> {
  return values ? sql`${sql.ref(column)} = ${matchAny(values)}` : sql`true`;
}

/** The new value of a jsonb array column that gets one more element. */
export function appendJson(column: string, element: object): RawBuilder<string> {
  return sql`${sql.ref(column)} || ${JSON.stringify([element])}::jsonb`;
}

export function isWithin(column: string, { startAt, endAt }: TimeRange): RawBuilder<boolean> {
  return sql`${sql.ref(column)} >= ${startAt} AND ${sql.ref(column)} < ${endAt}`;
}
