export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function decodeAscii(bytes: Iterable<number>): string {
  return String.fromCharCode(...bytes);
}

export function parseHexBytes(hex: string): number[] {
  return (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

/** Returns undefined when `bytes` ends before `offset + byteCount`. */
export function readUnsigned(
  bytes: number[],
  offset: number,
  byteCount: number,
  order: 'big' | 'little',
): number | undefined {
  const field = bytes.slice(offset, offset + byteCount);
  if (field.length < byteCount) return undefined;
  return (order === 'big' ? field : field.reverse()).reduce((value, byte) => value * 256 + byte, 0);
}

/** Reads a two's complement integer. */
export function readSigned(
  bytes: number[],
  offset: number,
  byteCount: number,
  order: 'big' | 'little',
): number | undefined {
  const value = readUnsigned(bytes, offset, byteCount, order);
  const valueCount = 256 ** byteCount;
  return value !== undefined && value >= valueCount / 2 ? value - valueCount : value;
}

export function formatHexBytes(bytes: number[]): string {
  return bytes
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}
