import { companyRoutes, MANAGING_ROLES, profileRoutes, RefusalError, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { mapConstraintErrors, requireRow } from '../database/refusals';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { findUser, listUsers, updateUser } from './queries';

export function registerUserRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, profileRoutes.update, ({ caller: { user }, body }) =>
    mapConstraintErrors(updateUser(database, user.id, { language: user.language, ...body }), {
      users_license: 'license_in_use',
    }),
  );

  registerRoute(app, companyRoutes.listManagers, async ({ caller }) => ({
    managers: await listUsers(database, caller.companyId, MANAGING_ROLES),
  }));

  registerRoute(app, companyRoutes.updateUser, async ({ caller, params, body }) => {
    const user = requireRow(await findUser(database, caller.companyId, params.id), `user ${params.id}`);
    const { active = user.active, ...settings } = body;
    if (!active && user.id === caller.user.id)
      throw new RefusalError('cannot_deactivate_self', 'id must not be the id of the caller');
    if (!active && user.role === 'owner') throw new RefusalError('forbidden', 'an owner cannot be deactivated');
    if (body.exemptFlag && !body.exemptReason)
      throw new RefusalError('annotation_length', 'exemptReason is required with exemptFlag');
    const deactivatedAt = active ? null : (user.deactivatedAt ?? toTimestamp(clock.now()));
    return updateUser(database, user.id, { ...settings, deactivatedAt });
  });
}
