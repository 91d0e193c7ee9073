import {
  MINUTE_MS,
  RefusalError,
  SECOND_MS,
  toTimestamp,
  type DeviceType,
  type Role,
  type RouteContract,
} from '@dutyline/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createRowLoader } from '../database/batching';
import { matchAny } from '../database/expressions';
import type { ServerDependencies } from '../dependencies';
import { markDeviceSeen, type DeviceRow } from '../devices/queries';
import type { UserRow } from '../users/queries';
import { createTokenVerifier, type TokenClaims } from './tokens';

export interface UserCaller {
  kind: Role;
  companyId: string;
  user: UserRow;
  tokenIssuedAtMs: number;
}

export interface DeviceCaller {
  kind: 'device';
  companyId: string;
  device: DeviceRow;
}

export type Caller = UserCaller | DeviceCaller;

const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on public routes. */
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    contract?: RouteContract;
  }
}

function authenticateUser(user: UserRow | undefined, claims: TokenClaims, contract: RouteContract): UserCaller {
  if (!user || user.tokenVersion !== claims.version) throw new RefusalError('unauthorized', 'the token is revoked');
  if (!user.active && !contract.allowsDeactivatedUser)
    throw new RefusalError('account_deactivated', 'the user is deactivated');
  return { kind: user.role, companyId: user.companyId, user, tokenIssuedAtMs: claims.iat * SECOND_MS };
}

async function authenticateDevice(
  { database, clock }: ServerDependencies,
  device: DeviceRow | undefined,
): Promise<DeviceCaller> {
  if (!device?.isPaired) throw new RefusalError('unauthorized', 'the device is unpaired');
  if (!device.lastSeenAt || clock.now() - Date.parse(device.lastSeenAt) >= LAST_SEEN_PRECISION_MS) {
    await markDeviceSeen(database, device.id, toTimestamp(clock.now()));
  }
  return { kind: 'device', companyId: device.companyId, device };
}

export function getDeactivatedAt(caller: Caller): string | null {
  return caller.kind === 'device' ? null : caller.user.deactivatedAt;
}

/** Throws `forbidden` when the caller is a device of another type. */
export function assertDeviceType(caller: Caller, allowedTypes: DeviceType[]): void {
  if (caller.kind === 'device' && !allowedTypes.includes(caller.device.type)) {
    throw new RefusalError(
      'forbidden',
      `the device type must be ${allowedTypes.join(' or ')}, received ${caller.device.type}`,
    );
  }
}

/** A browser's WebSocket cannot set headers, so there the token is the subprotocol after "bearer". */
function readBearerToken({ headers }: FastifyRequest): string {
  return (headers.authorization ?? headers['sec-websocket-protocol'] ?? '').replace(/^bearer[, ]+/i, '');
}

/** Enforces each route's `access` before its body is read. A route without a contract admits nobody. */
export function registerAuthentication(app: FastifyInstance, dependencies: ServerDependencies): void {
  const verifyToken = createTokenVerifier(dependencies);
  const { database } = dependencies;
  const loadUser = createRowLoader((ids) =>
    database.selectFrom('users').selectAll().where('id', '=', matchAny(ids)).execute(),
  );
  const loadDevice = createRowLoader((ids) =>
    database.selectFrom('devices').selectAll().where('id', '=', matchAny(ids)).execute(),
  );
  app.decorateRequest('caller', null);

  app.addHook('preParsing', async (request) => {
    const { contract } = request.routeOptions.config;
    if (request.is404 || contract?.access === 'public') return;
    if (!contract) throw new RefusalError('forbidden', 'the route has no access contract');

    const claims = verifyToken(readBearerToken(request));
    const caller =
      claims.role === 'device'
        ? await authenticateDevice(dependencies, await loadDevice(claims.sub))
        : authenticateUser(await loadUser(claims.sub), claims, contract);
    if (!contract.access.includes(caller.kind)) {
      throw new RefusalError(
        'forbidden',
        `the caller must be ${contract.access.join(' or ')}, received ${caller.kind}`,
      );
    }
    request.caller = caller;
  });
}
