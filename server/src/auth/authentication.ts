import { RefusalError, SECOND_MS, type Role, type RouteContract } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { findUser, type UserRow } from '../users/queries';
import { createTokenVerifier, type TokenClaims } from './tokens';

export interface UserCaller {
  kind: Role;
  companyId: string;
  user: UserRow;
  tokenIssuedAtMs: number;
}

export type Caller = UserCaller;

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on public routes. */
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    contract?: RouteContract;
  }
}

async function loadUserCaller(database: Database, claims: TokenClaims, contract: RouteContract): Promise<UserCaller> {
  const user = await findUser(database, claims.companyId, claims.sub);
  if (!user || user.tokenVersion !== claims.version) throw new RefusalError('unauthorized', 'the token is revoked');
  if (!user.active && !contract.allowsDeactivatedUser)
    throw new RefusalError('account_deactivated', 'the user is deactivated');
  return { kind: user.role, companyId: user.companyId, user, tokenIssuedAtMs: claims.iat * SECOND_MS };
}

/** Enforces each route's `access` before its body is read. A route without a contract admits nobody. */
export function registerAuthentication(app: FastifyInstance, dependencies: ServerDependencies): void {
  const verifyToken = createTokenVerifier(dependencies);
  app.decorateRequest('caller', null);

  app.addHook('preParsing', async (request) => {
    const { contract } = request.routeOptions.config;
    if (request.is404 || contract?.access === 'public') return;
    if (!contract) throw new RefusalError('forbidden', 'the route has no access contract');

    const claims = verifyToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    const caller = await loadUserCaller(dependencies.database, claims, contract);
    if (!contract.access.includes(caller.kind)) {
      throw new RefusalError(
        'forbidden',
        `the caller must be ${contract.access.join(' or ')}, received ${caller.kind}`,
      );
    }
    request.caller = caller;
  });
}
