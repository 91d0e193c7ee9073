import { authRoutes, DAY_MS, inviteRoutes, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { generateCode } from '../auth/generateCode';
import { limitFailures } from '../auth/rateLimit';
import { signUserToken } from '../auth/tokens';
import { getCompany } from '../companies/queries';
import { requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { createUser } from '../users/createUser';
import { deleteInvite, getPendingInvite, insertInvite, listPendingInvites } from './queries';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
const MAX_FAILURES_PER_ADDRESS = 20;

export function registerInviteRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  function limitCodeAttempts<Result>(ip: string, attempt: () => Promise<Result>): Promise<Result> {
    return limitFailures(dependencies, { [`invite-address:${ip}`]: MAX_FAILURES_PER_ADDRESS }, attempt);
  }

  registerRoute(app, inviteRoutes.create, ({ caller, body }) =>
    insertInvite(database, {
      ...body,
      companyId: caller.companyId,
      code: generateCode(),
      expiresAt: toTimestamp(clock.now() + INVITE_LIFETIME_MS),
    }),
  );

  registerRoute(app, inviteRoutes.list, async ({ caller }) => ({
    invites: await listPendingInvites(database, caller.companyId, toTimestamp(clock.now())),
  }));

  registerRoute(app, inviteRoutes.revoke, async ({ caller, params }) => {
    requireRow(await deleteInvite(database, caller.companyId, params.id), `invite ${params.id}`);
    return {};
  });

  registerRoute(app, authRoutes.previewInvite, ({ body, ip }) =>
    limitCodeAttempts(ip, async () => {
      const { companyId, role } = await getPendingInvite(database, body.code, toTimestamp(clock.now()));
      const company = await getCompany(database, companyId);
      return { companyName: company.name, role };
    }),
  );

  registerRoute(app, authRoutes.acceptInvite, ({ body, ip }) =>
    limitCodeAttempts(ip, () =>
      database.transaction().execute(async (transaction) => {
        const { id, companyId, role } = await getPendingInvite(transaction, body.code, toTimestamp(clock.now()));
        await deleteInvite(transaction, companyId, id);
        return { token: signUserToken(dependencies, await createUser(transaction, companyId, role, body)) };
      }),
    ),
  );
}
