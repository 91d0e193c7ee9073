import { RefusalError } from '../schemas';

/** A record that has the fields of `Fields`, and possibly others. */
type RecordWith<Fields> = { [Name in keyof Fields]?: unknown };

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

/**
 * Returns the changes to store for a form that showed `original` and was saved as `edited`. Fields that the user left
 * alone keep their `stored` values. Throws `edit_conflict` if someone else has changed a field that the user changed.
 * Without `original`, every field of `edited` applies.
 */
export function resolveEdit<Fields extends object>(
  stored: RecordWith<NoInfer<Fields>>,
  original: RecordWith<NoInfer<Fields>> | undefined,
  edited: Fields,
): Partial<Fields> {
  if (!original) return pickChangedFields(stored, edited);
  const changes = pickChangedFields<Partial<Fields>>(stored, pickChangedFields(original, edited));
  const conflictingNames = (Object.keys(changes) as (keyof Fields)[]).filter(
    (name) => (stored[name] ?? null) !== (original[name] ?? null),
  );
  if (conflictingNames.length > 0)
    throw new RefusalError('edit_conflict', `${conflictingNames.join(', ')} changed after the client read original`);
  return changes;
}
