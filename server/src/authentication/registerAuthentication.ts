import { MINUTE_MS, RefusalError, SECOND_MS, toTimestamp, type RouteContract } from '@dutyline/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createTokenVerifier, type TokenClaims } from '../accounts/credentials/tokens';
import { markDeviceSeen } from '../equipment/devices/queries';
import { IMMEDIATE_BATCHING, TELEMETRY_BATCHING } from '../infrastructure/database/batching';
import type { UserRow } from '../infrastructure/database/tables/accounts';
import type { DeviceRow } from '../infrastructure/database/tables/equipment';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { DeviceCaller, UserCaller } from '../infrastructure/http/callers';
import { createCallerLoaders } from './callerLoaders';

const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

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

/** A browser's WebSocket cannot set headers, so there the token is the subprotocol after "bearer". */
function readBearerToken({ headers }: FastifyRequest): string {
  return (headers.authorization ?? headers['sec-websocket-protocol'] ?? '').replace(/^bearer[, ]+/i, '');
}

/** Enforces each route's `access` before its body is read. A route without a contract admits nobody. */
export function registerAuthentication(app: FastifyInstance, dependencies: ServerDependencies): void {
  const verifyToken = createTokenVerifier(dependencies);
  const { database } = dependencies;
  const immediateLoaders = createCallerLoaders(database, IMMEDIATE_BATCHING);
  const telemetryLoaders = createCallerLoaders(database, TELEMETRY_BATCHING);
  app.decorateRequest('caller', null);

  app.addHook('preParsing', async (request) => {
    const { contract } = request.routeOptions.config;
    if (request.is404 || contract?.access === 'public') return;
    if (!contract) throw new RefusalError('forbidden', 'the route has no access contract');

    const claims = verifyToken(readBearerToken(request));
    const isTelemetryUpload = contract.isTelemetry && contract.method === 'POST';
    const { loadUser, loadDevice } = isTelemetryUpload ? telemetryLoaders : immediateLoaders;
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
