import { createReadStream, existsSync, statSync } from 'node:fs';
import { access, constants, mkdir, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { DAY_MS, MAX_CLIP_BYTES, MAX_PHOTO_BYTES, RefusalError } from '@dutyline/core';
import { fileTypeFromFile } from 'file-type';

const CONTENT_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'video/mp4',
  'video/quicktime',
];
const PARTIAL_FILE_SUFFIX = '.partial';

export function getMaxBytes(contentType: string): number {
  return contentType.startsWith('image/') ? MAX_PHOTO_BYTES : MAX_CLIP_BYTES;
}

export function assertSizeAllowed(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) throw new RefusalError('payload_too_large', `the file must have at most ${maxBytes} bytes`);
}

async function* limitSize(chunks: AsyncIterable<Buffer>, maxBytes: number): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    assertSizeAllowed(sizeBytes, maxBytes);
    yield chunk;
  }
}

async function detectContentType(filePath: string): Promise<string> {
  const contentType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  if (!CONTENT_TYPES.includes(contentType))
    throw new RefusalError(
      'unsupported_media',
      `the file must be one of ${CONTENT_TYPES.join(', ')}, received ${contentType}`,
    );
  assertSizeAllowed((await stat(filePath)).size, getMaxBytes(contentType));
  return contentType;
}

/** A complete upload of a supported type. */
export interface ReceivedFile {
  contentType: string;
  saveAs(companyId: string, key: string): Promise<void>;
}

/** Keeps photos and clips as `<directory>/<company id>/<key>`. */
export class MediaStore {
  readonly directory: string;

  /** It does not create `directory`, because a missing one usually means that its volume is not mounted. */
  constructor(directory: string) {
    this.directory = path.resolve(directory);
  }

  async readFreeBytes(): Promise<number> {
    await access(this.directory, constants.W_OK);
    const { bavail, bsize } = await statfs(this.directory);
    return bavail * bsize;
  }

  /** Throws `media_unavailable` unless the largest clip can be stored. */
  async assertAvailable(): Promise<void> {
    const freeBytes = await this.readFreeBytes().catch((error: unknown) => {
      throw new RefusalError('media_unavailable', 'the media directory is missing or not writable', { cause: error });
    });
    if (freeBytes < MAX_CLIP_BYTES)
      throw new RefusalError('media_unavailable', `the media directory is full: ${freeBytes} bytes are free`);
  }

  /** Streams `chunks` to a temporary file, which is removed unless `handleFile` saves it. */
  async receiveFile(
    chunks: AsyncIterable<Buffer>,
    maxBytes: number,
    handleFile: (file: ReceivedFile) => Promise<void>,
  ): Promise<void> {
    const partialPath = path.join(this.directory, crypto.randomUUID() + PARTIAL_FILE_SUFFIX);
    const saveAs = async (companyId: string, key: string): Promise<void> => {
      await mkdir(path.join(this.directory, companyId), { recursive: true });
      await rename(partialPath, path.join(this.directory, companyId, key));
    };

    try {
      await writeFile(partialPath, limitSize(chunks, maxBytes), { flush: true });
      await handleFile({ contentType: await detectContentType(partialPath), saveAs });
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  /** Returns null when the file is missing. */
  openFile(companyId: string, key: string): Readable | null {
    const filePath = path.join(this.directory, companyId, key);
    return existsSync(filePath) ? createReadStream(filePath) : null;
  }

  /** Removes the temporary files that a killed process left behind. */
  async deleteStaleFiles(): Promise<void> {
    for (const fileName of (await readdir(this.directory)).filter((name) => name.endsWith(PARTIAL_FILE_SUFFIX))) {
      const filePath = path.join(this.directory, fileName);
      const modifiedMs = statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
      if (modifiedMs < Date.now() - DAY_MS) await rm(filePath, { force: true });
    }
  }
}
