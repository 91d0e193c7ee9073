import { randomInt } from 'node:crypto';
import { ONE_TIME_CODE_LENGTH } from '@dutyline/core';

// Omits 0, 1, I, L and O, which are easily misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Generates an invite code or a password reset code. */
export function generateCode(): string {
  return Array.from({ length: ONE_TIME_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
