/** A record that has the fields of `Fields`, and possibly others. */
export type RecordWith<Fields> = { [Name in keyof Fields]?: unknown };

export function isEmptyObject(value: object): boolean {
  return Object.keys(value).length === 0;
}

/** Returns the fields of `edited` that differ from `original`. The values must be primitives. */
export function pickChangedFields<Fields extends object>(
  original: RecordWith<NoInfer<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name of Object.keys(edited) as (keyof Fields)[]) {
    if (edited[name] !== undefined && edited[name] !== original[name]) changes[name] = edited[name];
  }
  return changes;
}
