import { authRoutes, inviteRoutes, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { acceptInvite, createInvite, previewInvite } from './invites';
import { deleteInvite, listPendingInvites } from './queries';

export function registerInviteRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  registerRoute(app, inviteRoutes.create, ({ caller, body }) => createInvite(dependencies, caller.user, body));
  registerRoute(app, inviteRoutes.list, async ({ caller }) => ({
    invites: await listPendingInvites(database, caller.companyId, toTimestamp(clock.now())),
  }));
  registerCommand(app, inviteRoutes.revoke, async ({ caller, params }) => {
    requireRow(await deleteInvite(database, caller.companyId, params.id), `invite ${params.id}`);
  });
  registerRoute(app, authRoutes.previewInvite, ({ body, ip }) => previewInvite(dependencies, body.code, ip));
  registerRoute(app, authRoutes.acceptInvite, ({ body, ip }) => acceptInvite(dependencies, body, ip));
}
