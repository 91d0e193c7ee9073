import { decodeAscii, MAX_IMPORT_LENGTH, RefusalError } from '@dutyline/core';
import type { Documents } from '../../adapters/types';

/** A function call takes a limited number of arguments. */
const BYTES_PER_CALL = 8192;

async function pickBytes(documents: Documents): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = await documents.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_IMPORT_LENGTH)
    throw new RefusalError(
      'import_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_LENGTH}, received ${file.sizeBytes}`,
    );
  return { name: file.name, bytes: await file.readBytes() };
}

/** Resolves to null when the user cancels. */
export async function pickTextFile(documents: Documents): Promise<string | null> {
  const file = await pickBytes(documents);
  return file && new TextDecoder().decode(file.bytes);
}

export interface PickedTableFile {
  fileName: string;
  base64: string;
}

/** Resolves to null when the user cancels. */
export async function pickTableFile(documents: Documents): Promise<PickedTableFile | null> {
  const file = await pickBytes(documents);
  if (!file) return null;
  let binaryText = '';
  for (let offset = 0; offset < file.bytes.length; offset += BYTES_PER_CALL)
    binaryText += decodeAscii(file.bytes.subarray(offset, offset + BYTES_PER_CALL));
  return { fileName: file.name, base64: btoa(binaryText) };
}
