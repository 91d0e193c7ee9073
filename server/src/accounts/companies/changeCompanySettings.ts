import {
  RefusalError,
  resolveEdit,
  toTimestamp,
  type Company,
  type companyRoutes,
  type RouteBody,
} from '@dutyline/core';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { lockCompany, updateCompany } from './queries';

export function changeCompanySettings(
  { database, clock }: ServerDependencies,
  companyId: string,
  { original, ...settings }: RouteBody<typeof companyRoutes.update>,
): Promise<Company> {
  return database.transaction().execute(async (transaction) => {
    const company = await lockCompany(transaction, companyId);
    const { timezone, isTimezoneLocked, cycleRule, previousCycleRules } = company;
    const changes = resolveEdit(company, original, settings);
    if (isTimezoneLocked && changes.timezone) {
      throw new RefusalError('timezone_locked', `timezone must stay ${timezone}, because a log has been certified`);
    }
    if (changes.cycleRule) previousCycleRules.push({ cycleRule, endedAt: toTimestamp(clock.now()) });
    return updateCompany(transaction, companyId, {
      ...changes,
      previousCycleRules: JSON.stringify(previousCycleRules),
    });
  });
}
