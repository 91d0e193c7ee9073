// An in-memory expo-file-system. Like the library, it throws for a missing source and for an existing destination.

export const contentByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  create({ overwrite = false } = {}) {
    const fileUris = [...contentByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    if (fileUris.length > 0 && !overwrite) throw new Error(`${this.uri} already exists`);
    for (const uri of fileUris) contentByUri.delete(uri);
  }
}

export class File {
  static readonly pickFileAsync = jest.fn();
  readonly uri: string;

  constructor(parent: string | Directory, ...segments: string[]) {
    this.uri = [parent instanceof Directory ? parent.uri : parent, ...segments].join('/');
  }

  /** Downloads what `contentByUri` holds for `url`. */
  static async downloadFileAsync(url: string, destination: File, { idempotent, onProgress }) {
    await new File(url).copy(destination, { overwrite: idempotent });
    onProgress?.({ bytesWritten: destination.size });
    return destination;
  }

  async base64() {
    return btoa(contentByUri.get(this.uri));
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  get size() {
    return contentByUri.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content: string) {
    contentByUri.set(this.uri, content);
  }

  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(destination: File, options?: { overwrite: boolean }) {
    const content = contentByUri.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    destination.create(options);
    destination.write(content);
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    await this.copy(destination, options);
    this.delete();
  }
}
