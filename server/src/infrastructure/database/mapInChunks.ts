import { Readable } from 'node:stream';
import { splitIntoChunks } from '@dutyline/core';

const CHUNK_SIZE = 50;

/** Keeps the order of `items`. The database reads one chunk while another is converted, and other requests run between them. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  convertChunk: (chunk: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = await Readable.from(splitIntoChunks(items, CHUNK_SIZE))
    .map(convertChunk, { concurrency: 2 })
    .toArray();
  return results.flat();
}
