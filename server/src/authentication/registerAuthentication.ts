import { allowsAccessLevel, RefusalError, type RouteContract } from '@dutyline/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { API_KEY_PREFIX } from '../accounts/api-keys/apiKeys';
import { createTokenVerifier, type TokenClaims } from '../accounts/credentials/tokens';
import { IMMEDIATE_BATCHING, TELEMETRY_BATCHING } from '../infrastructure/database/batching';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { Caller, GatewayCaller } from '../infrastructure/http/callers';
import { authenticateApiKey, authenticateDevice, authenticateUser } from './authenticateCallers';
import { createCallerLoaders } from './callerLoaders';
import { reportRefusedDevice } from './reportRefusedDevice';

/** A browser's WebSocket cannot set headers, so there the token is the subprotocol after "bearer". */
function readBearerToken({ headers }: FastifyRequest): string {
  return (headers.authorization ?? headers['sec-websocket-protocol'] ?? '').replace(/^bearer[, ]+/i, '');
}

function assertAuthorized(caller: Caller | GatewayCaller, contract: RouteContract): void {
  if (!contract.access.includes(caller.kind))
    throw new RefusalError(
      'forbidden',
      `the caller must be one of ${String(contract.access)}, received ${caller.kind}`,
    );
  if (caller.kind === 'manager' && !allowsAccessLevel(contract, caller.user.accessLevel))
    throw new RefusalError('limited_access', `the access level ${caller.user.accessLevel} does not include this route`);
}

/** Enforces each route's `access` before its body is read. A route without a contract admits nobody. */
export function registerAuthentication(app: FastifyInstance, dependencies: ServerDependencies): void {
  const verifyToken = createTokenVerifier(dependencies);
  const immediateLoaders = createCallerLoaders(dependencies.database, IMMEDIATE_BATCHING);
  const telemetryLoaders = createCallerLoaders(dependencies.database, TELEMETRY_BATCHING);

  async function authenticateToken(token: string, contract: RouteContract): Promise<Caller | GatewayCaller> {
    const loaders = contract.isTelemetry && contract.method === 'POST' ? telemetryLoaders : immediateLoaders;
    if (token.startsWith(API_KEY_PREFIX)) return authenticateApiKey(dependencies, loaders, token, contract);
    let claims: TokenClaims;
    try {
      claims = verifyToken(token);
    } catch (error) {
      await reportRefusedDevice(dependencies, loaders, token);
      throw error;
    }
    if (claims.role === 'device') return authenticateDevice(dependencies, loaders, claims);
    return authenticateUser(await loaders.loadUser(claims.sub), claims, contract);
  }

  app.decorateRequest('caller', null);
  app.addHook('preParsing', async (request) => {
    const { contract } = request.routeOptions.config;
    if (request.is404 || contract?.access === 'public') return;
    if (!contract) throw new RefusalError('forbidden', 'the route has no access contract');
    const caller = await authenticateToken(readBearerToken(request), contract);
    assertAuthorized(caller, contract);
    request.caller = caller;
  });
}
