import { pickChangedFields, type RecordWith } from '../collections';
import { RefusalError } from '../schemas';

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
