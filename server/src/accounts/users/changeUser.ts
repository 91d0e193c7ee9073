import { isDeepStrictEqual } from 'node:util';
import {
  buildSettingChange,
  canManage,
  DAY_MS,
  isEmptyObject,
  listTerminals,
  RefusalError,
  resolveEdit,
  toTimestamp,
  type Account,
  type Company,
  type profileRoutes,
  type RouteBody,
  type User,
  type UserSettings,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { appendJson } from '../../infrastructure/database/expressions';
import { mapConstraintErrors, requireRow } from '../../infrastructure/database/refusals';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { lockCompany } from '../companies/queries';
import { deleteSessions, findUser, lockUser, revokeGrants, updateUser } from './queries';

export async function changeProfile(
  database: Database,
  user: UserRow,
  { original, ...profile }: RouteBody<typeof profileRoutes.update>,
): Promise<UserRow> {
  const changes = resolveEdit(user, original, profile);
  if (isEmptyObject(changes)) return user;
  return mapConstraintErrors(updateUser(database, user.id, changes), { users_license: 'license_in_use' });
}

/** 49 CFR 390.23 gives at most 30 days. The last of them can end a day later by the clock. */
const MAX_EMERGENCY_MS = 31 * DAY_MS;

function hasTerminal(company: Company, terminalId: string): boolean {
  return listTerminals(company).some(({ id }) => id === terminalId);
}

function assertChangesAllowed(
  author: User,
  { user, company }: Account,
  changes: Partial<UserSettings>,
  nowMs: number,
): void {
  const { active, terminalId, emergency } = changes;
  const { exemptFlag, exemptReason } = { ...user, ...changes };
  if (user.isDeleted) throw new RefusalError('account_deleted', `user ${user.id} has deleted their account`);
  if (active === false && user.id === author.id)
    throw new RefusalError('cannot_deactivate_self', 'id must not be the id of the caller');
  if (active === false && user.role === 'owner') throw new RefusalError('forbidden', 'an owner cannot be deactivated');
  if (changes.accessLevel && (user.role !== 'manager' || user.id === author.id))
    throw new RefusalError('forbidden', 'accessLevel can be set only for another manager');
  if (exemptFlag && !exemptReason)
    throw new RefusalError('annotation_length', 'exemptReason is required with exemptFlag');
  if (terminalId && !hasTerminal(company, terminalId))
    throw new RefusalError('not_found', `terminal ${terminalId} does not exist`);
  const emergencyMs = emergency ? Date.parse(emergency.endAt) - nowMs : 0;
  if (emergencyMs < 0 || emergencyMs > MAX_EMERGENCY_MS)
    throw new RefusalError(
      'invalid_emergency_end',
      `emergency.endAt must be within the next 30 days, received ${emergency?.endAt}`,
    );
}

function pickChangedSettings({ user, company }: Account, settings: Partial<UserSettings>): Partial<UserSettings> {
  // A terminal can be deleted while its drivers are deactivated.
  const isTerminalDeleted = user.terminalId !== null && !hasTerminal(company, user.terminalId);
  const needsTerminal = settings.active === true && isTerminalDeleted && !settings.terminalId;
  const usesMainTerminal = settings.terminalId === company.id || needsTerminal;
  const entries = Object.entries(usesMainTerminal ? { ...settings, terminalId: null } : settings);
  return Object.fromEntries(
    entries.filter(([name, value]) => !isDeepStrictEqual(value, user[name as keyof UserSettings])),
  );
}

/** The settings apply from now on, and the change is recorded with its author. */
export function changeUserSettings(
  { database, clock }: ServerDependencies,
  author: User,
  userId: string,
  settings: Partial<UserSettings>,
): Promise<UserRow> {
  return database.transaction().execute(async (transaction) => {
    // The user is locked before the company, in the same order as in a change of their log.
    const user = requireRow(await lockUser(transaction, author.companyId, userId), `user ${userId}`);
    const company = await lockCompany(transaction, author.companyId);
    // Read under the company's lock, so that of two managers who remove each other, one remains.
    const currentAuthor = await findUser(transaction, author.companyId, author.id);
    if (!currentAuthor?.active || currentAuthor.accessLevel !== 'full')
      throw new RefusalError('forbidden', 'the caller is no longer an active manager with full access');
    const changes = pickChangedSettings({ user, company }, settings);
    assertChangesAllowed(author, { user, company }, changes, clock.now());
    if (isEmptyObject(changes)) return user;

    const { active = user.active, ...columns } = changes;
    const isReactivation = changes.active === true;
    if (isReactivation) await deleteSessions(transaction, user.id);
    if (canManage(user.role) && (!active || (changes.accessLevel ?? 'full') !== 'full'))
      await revokeGrants(transaction, user);
    const update = updateUser(transaction, user.id, {
      ...columns,
      tokenVersion: user.tokenVersion + (isReactivation ? 1 : 0),
      deactivatedAt: active ? null : (user.deactivatedAt ?? toTimestamp(clock.now())),
      settingChanges: appendJson('settingChanges', buildSettingChange(user, changes, author, clock.now())),
    });
    return mapConstraintErrors(update, { users_email: 'email_in_use' });
  });
}
