import { MINUTE_MS, RefusalError, SECOND_MS, toTimestamp, type RouteContract } from '@dutyline/core';
import { findApiKey, markApiKeyUsed } from '../accounts/api-keys/apiKeys';
import { isSessionValid, type TokenClaims } from '../accounts/credentials/tokens';
import { markDeviceSeen } from '../equipment/devices/queries';
import type { UserRow } from '../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { DeviceCaller, GatewayCaller, UserCaller } from '../infrastructure/http/callers';
import type { CallerLoaders } from './callerLoaders';

const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

export function isLastSeenOutdated(lastSeenAt: string | null | undefined, nowMs: number): boolean {
  return !lastSeenAt || nowMs - Date.parse(lastSeenAt) >= LAST_SEEN_PRECISION_MS;
}

export function authenticateUser(user: UserRow | undefined, claims: TokenClaims, contract: RouteContract): UserCaller {
  const sessionId = claims.sid ?? claims.sub;
  if (!user || !isSessionValid(user, claims.version, sessionId))
    throw new RefusalError('unauthorized', 'the token is revoked');
  if (!user.active && !contract.allowsDeactivatedUser)
    throw new RefusalError('account_deactivated', 'the user is deactivated');
  return {
    kind: user.role,
    companyId: user.companyId,
    user,
    session: { id: sessionId, tokenIssuedAtMs: claims.iat * SECOND_MS },
  };
}

export async function authenticateDevice(
  { database, clock }: ServerDependencies,
  { loadDevice, loadUser }: CallerLoaders,
  claims: TokenClaims,
): Promise<DeviceCaller> {
  const [device, user] = await Promise.all([
    loadDevice(claims.sub),
    claims.userId ? loadUser(claims.userId) : undefined,
  ]);
  if (!device?.isPaired) throw new RefusalError('unauthorized', 'the device is unpaired');
  if (claims.userId && !(user?.active && isSessionValid(user, claims.version, claims.sid ?? user.id)))
    throw new RefusalError('unauthorized', 'the session in which the token was issued has ended');
  if (device.refusedAt || isLastSeenOutdated(device.lastSeenAt, clock.now()))
    await markDeviceSeen(database, device.id, toTimestamp(clock.now()));
  return { kind: 'device', companyId: device.companyId, device };
}

/** A `read` key calls as its author with read-only access. */
export async function authenticateApiKey(
  { database, clock }: ServerDependencies,
  { loadUser }: CallerLoaders,
  token: string,
  contract: RouteContract,
): Promise<UserCaller | GatewayCaller> {
  const key = await findApiKey(database, token);
  const author = key && (await loadUser(key.authorId));
  if (!key || !author?.active) throw new RefusalError('unauthorized', 'the API key is unknown or revoked');
  if (contract.isPersonal) throw new RefusalError('forbidden', "an API key cannot use a user's account");
  if (isLastSeenOutdated(key.lastUsedAt, clock.now())) await markApiKeyUsed(database, key.id, toTimestamp(clock.now()));
  if (key.scope === 'ingest') return { kind: 'gateway', companyId: key.companyId };
  return {
    kind: 'manager',
    companyId: key.companyId,
    user: { ...author, role: 'manager', accessLevel: 'readOnly', inspectionPin: null },
  };
}
