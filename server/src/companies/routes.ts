import { companyRoutes, RefusalError, toTimestamp } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { lockCompany, updateCompany } from './queries';

export function registerCompanyRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
  registerRoute(app, companyRoutes.update, ({ caller, body }) =>
    database.transaction().execute(async (transaction) => {
      const { id, timezone, isTimezoneLocked, cycleRule, previousCycleRules } = await lockCompany(
        transaction,
        caller.companyId,
      );
      if (isTimezoneLocked && body.timezone && body.timezone !== timezone) {
        throw new RefusalError('timezone_locked', `timezone must stay ${timezone}, because a log has been certified`);
      }
      if (body.cycleRule && body.cycleRule !== cycleRule)
        previousCycleRules.push({ cycleRule, endedAt: toTimestamp(clock.now()) });
      return updateCompany(transaction, id, { ...body, previousCycleRules: JSON.stringify(previousCycleRules) });
    }),
  );
}
