import {
  CLOCK_BY_RULE,
  getFullLogKey,
  getViolationId,
  isRestStatus,
  MINUTE_MS,
  toTimestamp,
  type DutyStatus,
  type HosViolation,
  type ShortHaulShift,
  type UpcomingLimit,
  type User,
} from '@dutyline/core';
import type { TFunction } from 'i18next';
import type { LocalNotification, ScheduledNotification } from '../../adapters/types';

const WARNING_LEAD_MINUTES = [60, 15];
/** A driver who stops with less than this left could pass the limit before the stop timeout ends D. */
export const NEAR_LIMIT_MS = 15 * MINUTE_MS;

export function buildViolationNotice(t: TFunction, driver: User, violation: HosViolation): LocalNotification {
  const id = getViolationId(driver.id, violation);
  return {
    id,
    title: t(`violations.rules.${CLOCK_BY_RULE[violation.rule]}`),
    body: t('warnings.violationBody', { name: driver.firstName }),
    subject: { kind: 'ownViolation', id },
  };
}

/** Builds the two warnings before each limit and, in D, the notice of the violation. Times are by the app's clock. */
export function buildHosWarnings(
  t: TFunction,
  driver: User,
  { status, isStopped }: { status: DutyStatus | undefined; isStopped: boolean },
  limits: UpcomingLimit[],
): ScheduledNotification[] {
  const values = { name: driver.firstName };
  const isOffDuty = isRestStatus(status);
  const stoppedBody = isStopped ? t('warnings.stoppedBody', values) : undefined;

  return limits.flatMap(({ clock, rule, atMs }) => {
    const violationNotice = buildViolationNotice(t, driver, {
      rule,
      startedAt: toTimestamp(atMs),
    });
    const warnings = WARNING_LEAD_MINUTES.map((minutes): ScheduledNotification => ({
      id: `${violationNotice.id}_${minutes}`,
      atMs: atMs - minutes * MINUTE_MS,
      title: t(`warnings.${clock}`, { minutes }),
      body: stoppedBody ?? t(isOffDuty ? 'warnings.offDutyBody' : 'warnings.body', values),
      subject: { kind: 'hours', id: driver.id },
      isSilent: status === 'SB',
    }));
    if (status !== 'D') return warnings;
    // Just after the limit, because driving up to the limit itself is legal.
    return [...warnings, { ...violationNotice, body: stoppedBody ?? violationNotice.body, atMs: atMs + 1 }];
  });
}

/** Builds the two warnings before a short-haul driver must be released, and the notice when that time has passed. */
export function buildReturnWarnings(t: TFunction, driver: User, shift: ShortHaulShift): ScheduledNotification[] {
  const notice = buildFullLogNotice(t, driver, shift);
  const warnings = WARNING_LEAD_MINUTES.map((minutes): ScheduledNotification => ({
    id: `${notice.id}_${minutes}`,
    atMs: shift.returnByMs - minutes * MINUTE_MS,
    title: t('shortHaul.warning', { minutes }),
    body: t('shortHaul.warningBody', { name: driver.firstName }),
    subject: { kind: 'hours', id: driver.id },
  }));
  return [...warnings, { ...notice, atMs: shift.returnByMs + 1 }];
}

export function buildFullLogNotice(t: TFunction, driver: User, shift: ShortHaulShift): LocalNotification {
  return {
    id: getFullLogKey(driver.id, shift),
    title: t(`shortHaul.reasons.${shift.fullLogReason ?? 'hours'}`),
    body: t('shortHaul.fullLogBody', { name: driver.firstName }),
    subject: { kind: 'ownLog', id: driver.id, date: shift.date },
  };
}
