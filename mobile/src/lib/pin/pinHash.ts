import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** About 0.2 s on Hermes. No count protects a short PIN from an offline search, so the hash is in secure storage. */
const ITERATION_COUNT = 5000;

export const pinSchema = z.string().regex(/^\d{4,8}$/, 'invalid_pin');

/** Returns `<iteration count>:<salt>:<PBKDF2-SHA256 digest>`. */
export function hashPin(pin: string, salt: string, iterationCount = ITERATION_COUNT): string {
  return `${iterationCount}:${salt}:${bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount, dkLen: 32 }))}`;
}

export function isPinCorrect(pin: string, pinHash: string): boolean {
  const [iterationCount, salt = ''] = pinHash.split(':');
  return hashPin(pin, salt, Number(iterationCount)) === pinHash;
}
