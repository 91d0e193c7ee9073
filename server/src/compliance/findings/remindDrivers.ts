import {
  Formatter,
  groupBy,
  HOUR_MS,
  joinLines,
  listDistinctTexts,
  toTimestamp,
  type Finding,
  type User,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { getAppTranslator } from '../../locales/appTexts';
import { lockDriverLog } from '../../logbook/duty-log/changeDriverLog';
import { storeMessage } from '../../messages/storeMessage';

const MIN_REMINDER_INTERVAL_MS = HOUR_MS;

function buildReminderText(driver: User, findings: Pick<Finding, 'kind' | 'date'>[]): string {
  const t = getAppTranslator(driver.language);
  const formatter = new Formatter(t, 'UTC');
  const lines = [...groupBy(findings, ({ kind }) => kind)].map(([kind, group]) => {
    const dates = listDistinctTexts(group.map(({ date }) => date)).sort();
    return `• ${t(`findings.kinds.${kind}`)}: ${dates.map((date) => formatter.formatDate(date, { month: 'short', day: 'numeric' })).join(', ')}`;
  });
  return joinLines(t('findings.reminderText'), ...lines);
}

/** Returns how many drivers got a message. */
export function remindDrivers(
  { database, clock }: ServerDependencies,
  manager: User,
  findingIds: string[],
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const nowAt = toTimestamp(clock.now());
    const findings = await transaction
      .updateTable('findings')
      .set({ remindedAt: nowAt })
      .where((where) => where.and({ companyId: manager.companyId, state: 'open' }))
      .where('id', 'in', findingIds)
      .where(sql`coalesce(reminded_at, '-infinity')`, '<=', toTimestamp(clock.now() - MIN_REMINDER_INTERVAL_MS))
      .where(sql<boolean>`EXISTS (SELECT FROM users WHERE id = driver_id AND active AND id != ${manager.id})`)
      .returning(['driverId', 'kind', 'date'])
      .execute();
    const driverIds = listDistinctTexts(findings.map(({ driverId }) => driverId)).sort();
    for (const driverId of driverIds) {
      const log = await lockDriverLog(transaction, driverId, clock.now());
      const text = buildReminderText(
        log.driver,
        findings.filter((finding) => finding.driverId === driverId),
      );
      await storeMessage(log, manager, {
        id: crypto.randomUUID(),
        driverId,
        kind: 'reminder',
        text,
        photoKey: null,
        answeredId: null,
        writtenAt: nowAt,
      });
    }
    return driverIds.length;
  });
}
