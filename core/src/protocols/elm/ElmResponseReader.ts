import { decodeAscii } from '../bytes';

const MAX_BUFFER_LENGTH = 8192;

/** Splits the adapter's byte stream into responses. Each response is the lines before a `>` prompt. */
export class ElmResponseReader {
  private buffer = '';

  readResponses(bytes: Uint8Array): string[][] {
    const texts = (this.buffer + decodeAscii(bytes).replaceAll('\0', '')).split('>');
    this.buffer = (texts.pop() ?? '').slice(-MAX_BUFFER_LENGTH);
    return texts.map((text) =>
      text
        .split(/[\r\n]/)
        .map((line) => line.trim())
        .filter(Boolean),
    );
  }
}
