import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** About 0.5 s on Hermes. No count protects a short PIN from an offline search, so the hash is in secure storage. */
const ITERATION_COUNT = 5000;

export const pinSchema = z.string().regex(/^\d{4,8}$/, 'invalid_pin');

/** The hash yields to the event loop this often, so that the screen keeps responding. */
const MAX_BLOCKING_MS = 12;

/** Returns `<iteration count>:<salt>:<PBKDF2-SHA256 digest>`. */
export async function hashPin(pin: string, salt: string, iterationCount = ITERATION_COUNT): Promise<string> {
  const digest = await pbkdf2Async(sha256, pin, salt, { c: iterationCount, dkLen: 32, asyncTick: MAX_BLOCKING_MS });
  return `${iterationCount}:${salt}:${bytesToHex(digest)}`;
}

export async function isPinCorrect(pin: string, pinHash: string): Promise<boolean> {
  const [iterationCount, salt = ''] = pinHash.split(':');
  return (await hashPin(pin, salt, Number(iterationCount))) === pinHash;
}
