import { decodeAscii, encodeAscii } from '@dutyline/core';

export function decodeBase64(text: string): Uint8Array {
  return encodeAscii(atob(text));
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(decodeAscii(bytes));
}
