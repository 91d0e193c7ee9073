import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: argon2id with 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes the same time without a `passwordHash`, so that the response time does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
