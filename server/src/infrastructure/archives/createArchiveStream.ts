import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { constants } from 'node:zlib';
import ZipStream from 'zip-stream';

export interface ArchiveFile {
  path: string;
  description: string;
  /** Null for a file that the index names as missing. */
  content: string | Readable | null;
  isCompressed?: boolean;
}

export interface ArchiveEntry extends Pick<ArchiveFile, 'path' | 'description'> {
  /** SHA-256 in hexadecimal, or null for a missing file. */
  digest: string | null;
}

/** Resolves to the file's digest once the reader of `zip` has taken it. */
async function appendFile(
  zip: ZipStream,
  { path, content, isCompressed }: Omit<ArchiveFile, 'description'>,
): Promise<string | null> {
  if (content === null) return null;
  const hash = createHash('sha256');
  const source = (typeof content === 'string' ? Readable.from([Buffer.from(content)]) : content).map(
    (chunk: Buffer) => {
      hash.update(chunk);
      return chunk;
    },
  );
  const closeSource = (): void => {
    source.destroy(new Error(`the reader closed the archive during ${path}`));
  };
  zip.once('close', closeSource);
  await new Promise((resolve, reject) => {
    source.once('error', reject);
    if (zip.destroyed) closeSource();
    else
      zip.entry(source, { name: path, store: isCompressed }, (error) => (error ? reject(error) : resolve(undefined)));
  });
  zip.off('close', closeSource);
  return hash.digest('hex');
}

/** Streams `files` as a ZIP file that ends with their digests and an index page. It holds one file at a time. */
export function createArchiveStream(
  files: AsyncIterable<ArchiveFile>,
  renderIndex: (entries: ArchiveEntry[]) => string,
): Readable {
  const zip = new ZipStream({ zlib: { level: constants.Z_BEST_SPEED } });
  const writeFiles = async (): Promise<void> => {
    const entries: ArchiveEntry[] = [];
    for await (const file of files)
      entries.push({ path: file.path, description: file.description, digest: await appendFile(zip, file) });
    const indexDigest = await appendFile(zip, { path: 'index.html', content: renderIndex(entries) });
    const digestLines = [...entries, { path: 'index.html', digest: indexDigest }].flatMap(({ path, digest }) =>
      digest ? `${digest}  ${path}\n` : [],
    );
    await appendFile(zip, { path: 'SHA256SUMS', content: digestLines.join('') });
    zip.finalize();
  };
  writeFiles().catch((error: Error) => zip.destroy(error));
  return zip;
}
