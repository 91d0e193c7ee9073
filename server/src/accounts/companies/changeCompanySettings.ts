import {
  buildSettingChange,
  getFullName,
  isEmptyObject,
  RefusalError,
  resolveEdit,
  toTimestamp,
  type Company,
  type companyRoutes,
  type PreviousCycleRule,
  type RouteBody,
  type User,
} from '@dutyline/core';
import { appendJson } from '../../infrastructure/database/expressions';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getCompany, lockCompany, updateCompany } from './queries';

export function changeCompanySettings(
  { database, clock }: ServerDependencies,
  author: User,
  { original, ...settings }: RouteBody<typeof companyRoutes.update>,
): Promise<Company> {
  return database.transaction().execute(async (transaction) => {
    const company = await lockCompany(transaction, author.companyId);
    const { cycleRule, ...changes } = resolveEdit(company, original, settings);
    if (company.isTimezoneLocked && changes.timezone)
      throw new RefusalError(
        'timezone_locked',
        `timezone must stay ${company.timezone}; change the zone of a terminal instead`,
      );

    if (cycleRule) {
      const endedRule: PreviousCycleRule = {
        cycleRule: company.cycleRule,
        endedAt: toTimestamp(clock.now()),
        authorName: getFullName(author),
      };
      await updateCompany(transaction, company.id, {
        cycleRule,
        previousCycleRules: appendJson('previousCycleRules', endedRule),
      });
    }
    if (!isEmptyObject(changes)) {
      const settingChanges = appendJson('settingChanges', buildSettingChange(company, changes, author, clock.now()));
      await updateCompany(transaction, company.id, { ...changes, settingChanges });
    }
    return getCompany(transaction, company.id);
  });
}
