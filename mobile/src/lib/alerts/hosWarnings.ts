import {
  getViolationId,
  MINUTE_MS,
  RULE_BY_CLOCK,
  toTimestamp,
  type DutyStatus,
  type UpcomingLimit,
  type User,
} from '@dutyline/core';
import type { TFunction } from 'i18next';
import type { ScheduledNotification } from '../../adapters/types';

const WARNING_LEAD_MINUTES = [60, 15];

/** Builds the two warnings before each limit and, in D, the notice of the violation. Times are by the app's clock. */
export function buildHosWarnings(
  t: TFunction,
  driver: User,
  status: DutyStatus | undefined,
  limits: UpcomingLimit[],
): ScheduledNotification[] {
  const isSilent = status === 'SB';
  return limits.flatMap(({ clock, atMs }) => {
    const rule = RULE_BY_CLOCK[clock];
    const violationId = getViolationId(driver.id, { rule, startedAt: toTimestamp(atMs) });
    const warnings = WARNING_LEAD_MINUTES.map((minutes): ScheduledNotification => ({
      id: `${violationId}_${minutes}`,
      atMs: atMs - minutes * MINUTE_MS,
      title: t(`warnings.${clock}`, { minutes }),
      body: t('warnings.body', { name: driver.firstName }),
      subject: { kind: 'hours', id: driver.id },
      isSilent,
    }));
    if (status !== 'D') return warnings;
    // Just after the limit, because driving up to the limit itself is legal.
    const violationNotice: ScheduledNotification = {
      id: violationId,
      atMs: atMs + 1,
      title: t(`violations.rules.${rule}`),
      body: t('warnings.violationBody', { name: driver.firstName }),
      subject: { kind: 'ownViolation', id: violationId },
    };
    return [...warnings, violationNotice];
  });
}
