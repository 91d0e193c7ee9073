import { DAY_MS, RefusalError, SECOND_MS, type CallerKind } from '@dutyline/core';
import { createSigner, createVerifier } from 'fast-jwt';
import { LruMap } from 'toad-cache';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { DeviceRow } from '../../infrastructure/database/tables/equipment';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';

export const USER_TOKEN_LIFETIME_MS = 30 * DAY_MS;
const MAX_CACHED_TOKENS = 50_000;

export interface TokenClaims {
  sub: string;
  companyId: string;
  role: CallerKind;
  /** For an ELD unit: the user whose phone has the token. */
  userId?: string;
  /** The user's session. Without it, that is the session with the user's id. */
  sid?: string;
  /** Must equal the user's `tokenVersion`; incrementing that column revokes every earlier token. */
  version?: number;
  /** Epoch seconds. */
  iat: number;
  exp?: number;
}

type TokenDependencies = Pick<ServerDependencies, 'jwtSecret' | 'clock'>;

export function signUserToken({ jwtSecret, clock }: TokenDependencies, user: UserRow, sid?: string): string {
  const signClaims = createSigner({
    key: jwtSecret,
    algorithm: 'HS256',
    clockTimestamp: clock.now(),
    expiresIn: USER_TOKEN_LIFETIME_MS,
  });
  return signClaims({ sub: user.id, companyId: user.companyId, role: user.role, version: user.tokenVersion, sid });
}

/** Unpairing a device revokes its token. An ELD unit's token is kept on a phone, so it also ends with `caller`'s session. */
export function signDeviceToken(
  { jwtSecret }: TokenDependencies,
  device: DeviceRow,
  { user, session }: UserCaller,
): string {
  const sessionClaims = device.type === 'eld' ? { userId: user.id, version: user.tokenVersion, sid: session?.id } : {};
  return createSigner({ key: jwtSecret, algorithm: 'HS256' })({
    sub: device.id,
    companyId: device.companyId,
    role: 'device',
    ...sessionClaims,
  });
}

export function isSessionValid(
  { tokenVersion, endedSessionIds }: UserRow,
  version: number | undefined,
  sessionId: string,
): boolean {
  return tokenVersion === version && !endedSessionIds.includes(sessionId);
}

/** Returns a function that gives the claims of a valid token and throws `unauthorized` for any other. */
export function createTokenVerifier({ jwtSecret, clock }: TokenDependencies): (token: string) => TokenClaims {
  // Expiry is checked below, against `clock`.
  const verifySignature = createVerifier({ key: jwtSecret, algorithms: ['HS256'], ignoreExpiration: true });
  const claimsByVerifiedToken = new LruMap<TokenClaims>(MAX_CACHED_TOKENS);

  return (token) => {
    let claims: TokenClaims;
    try {
      claims = claimsByVerifiedToken.get(token) ?? verifySignature(token);
    } catch (error) {
      throw new RefusalError('unauthorized', 'the Authorization header must contain a valid bearer token', {
        cause: error,
      });
    }
    claimsByVerifiedToken.set(token, claims);
    if (claims.exp !== undefined && claims.exp * SECOND_MS <= clock.now())
      throw new RefusalError('unauthorized', 'the token has expired');
    return claims;
  };
}
