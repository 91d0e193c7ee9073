import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { RefusalError } from '@dutyline/core';
import { unzipSync } from 'fflate';
import type { Sheet } from './workbookWorker';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_UNPACKED_BYTES = 40_000_000;
const MAX_HEAP_MEGABYTES = 200;
const WORKER_PATH = path.join(import.meta.dirname, 'workbookWorker.ts');

export function isWorkbook(bytes: Buffer): boolean {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

function sumUnpackedBytes(bytes: Buffer): number {
  let totalBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      totalBytes += originalSize;
      return false;
    },
  });
  return totalBytes;
}

/** The library fills each sheet up to its last cell, so one stray cell could exhaust the server's own heap. */
async function readInWorker(bytes: Buffer): Promise<Sheet[]> {
  // Node 20 does not apply tsx's ES module hooks to threads, so the entry point is loaded through its CommonJS hook.
  const worker = new Worker(`require(${JSON.stringify(WORKER_PATH)})`, {
    eval: true,
    workerData: bytes,
    execArgv: ['--require', 'tsx/cjs'],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  const [sheets] = await once(worker, 'message');
  await worker.terminate();
  return sheets;
}

/** Reads the non-empty sheets of an .xlsx file. A date cell becomes YYYY-MM-DD. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (sumUnpackedBytes(bytes) > MAX_UNPACKED_BYTES)
      throw new RangeError(`it unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
    const sheets = await readInWorker(bytes);
    return sheets.filter(({ records }) => records.length > 0);
  } catch (error) {
    throw new RefusalError('unreadable_workbook', `the workbook cannot be read: ${String(error)}`, { cause: error });
  }
}
