import { canManage, DAY_MS, DRIVING_ROLES, snapshotRoute, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { signUserToken } from '../auth/tokens';
import { getCompany } from '../companies/queries';
import type { ServerDependencies } from '../dependencies';
import { listPairedDevices } from '../devices/queries';
import { registerRoute } from '../http/registerRoute';
import { listUsers } from '../users/queries';
import { listVehicles } from '../vehicles/queries';
import { listCompanyViolations } from '../violations/queries';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

export function registerSnapshotRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, snapshotRoute, async ({ caller }) => {
    const { user, companyId, tokenIssuedAtMs } = caller;
    const isManager = canManage(user.role);
    return {
      user,
      company: await getCompany(database, companyId),
      vehicles: await listVehicles(database, companyId),
      drivers: isManager ? await listUsers(database, companyId, DRIVING_ROLES) : [user],
      devices: await listPairedDevices(database, companyId),
      violations: isManager ? (await listCompanyViolations(database, companyId, 'open', 0)).items : [],
      serverTime: toTimestamp(clock.now()),
      renewedToken:
        clock.now() - tokenIssuedAtMs > TOKEN_RENEWAL_AGE_MS ? signUserToken(dependencies, user) : undefined,
    };
  });
}
