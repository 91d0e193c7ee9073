import { MAX_IMPORT_LENGTH, RefusalError } from '@dutyline/core';
import type { Documents } from '../../adapters/types';

/** Resolves to null when the user cancels. */
export async function pickCsvText(documents: Documents): Promise<string | null> {
  const file = await documents.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_IMPORT_LENGTH)
    throw new RefusalError(
      'import_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_LENGTH}, received ${file.sizeBytes}`,
    );
  return new TextDecoder().decode(await file.readBytes());
}
