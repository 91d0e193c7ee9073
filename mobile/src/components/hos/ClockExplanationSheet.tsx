import {
  formatClock,
  getDurationMs,
  getRestEndMs,
  HOUR_MS,
  listPendingRests,
  type ClockName,
  type HosResult,
  type PendingRest,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useDeadlineFormatter, useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, ListCard, ModalSheet, Notice, ValueRow } from '../common';

const REST_KIND_BY_CLOCK: Record<ClockName, PendingRest['kind']> = {
  drive: 'reset',
  window: 'reset',
  onDuty: 'reset',
  break: 'break',
  cycle: 'restart',
};

function getClockUsage({ usage }: HosResult, clock: ClockName): { startMs: number; countedMs: number } {
  if (clock === 'break') return { startMs: usage.break.lastBreakEndMs, countedMs: usage.break.drivingMs };
  if (clock === 'cycle') return { startMs: usage.cycle.startMs, countedMs: usage.cycle.onDutyMs };
  const { calculationPointMs, drivingMs, windowMs, onDutyMs } = usage.shift;
  const countedMsByClock = { drive: drivingMs, window: windowMs, onDuty: onDutyMs };
  return { startMs: calculationPointMs, countedMs: countedMsByClock[clock] };
}

function RecapList({ hos }: { hos: HosResult }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListCard title={t('hos.recapTitle')}>
      {hos.recap.map(({ returnDate, onDutyMs }) => (
        <ValueRow
          key={returnDate}
          label={formatter.formatDate(returnDate)}
          value={`+${formatClock(onDutyMs)}`}
          color={onDutyMs > 0 ? COLOR.success : COLOR.secondaryText}
        />
      ))}
    </ListCard>
  );
}

export function ClockExplanationSheet({
  clock,
  hos,
  onClose,
}: {
  clock: ClockName;
  hos: HosResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const deadlineFormatter = useDeadlineFormatter();
  const nowMs = useNow();
  const { startMs, countedMs } = getClockUsage(hos, clock);
  const { excludedRest, calculationPointMs, resetEndMs } = hos.usage.shift;
  const isShiftClock = REST_KIND_BY_CLOCK[clock] === 'reset';
  const { ruleSet, restartMs } = hos.usage.rules;
  const restartText = restartMs === null ? t('hos.noRestart') : t('hos.restartRule', { hours: restartMs / HOUR_MS });
  const restoringRest = listPendingRests(hos, 'OFF').find(({ kind }) => kind === REST_KIND_BY_CLOCK[clock]);

  return (
    <ModalSheet title={t(`hos.clockTitles.${clock}`)} onClose={onClose}>
      <AppText>
        {t(`hos.clockRules.${clock}`, {
          limit: formatter.formatDuration(hos.limitMs[clock] ?? 0),
          dayCount: ruleSet.dayCount,
          hours: ruleSet.resetMs / HOUR_MS,
        })}
        {clock === 'cycle' && ` ${restartText}`}
      </AppText>
      <ListCard>
        <ValueRow
          label={t('hos.started')}
          value={countedMs > 0 ? formatter.formatDateTime(startMs) : t('hos.notStarted')}
        />
        <ValueRow label={t(`hos.counted.${clock}`)} value={formatter.formatDuration(countedMs)} />
        {clock === 'window' && excludedRest && (
          <ValueRow
            label={t('hos.excludedRest', { time: formatter.formatTime(excludedRest.startMs) })}
            value={formatter.formatDuration(getDurationMs(excludedRest))}
          />
        )}
        <ValueRow label={t('hos.remaining')} value={formatter.formatDuration(hos.remainingMs[clock] ?? 0)} />
        {restoringRest && countedMs > 0 && (
          <ValueRow
            label={t('hos.resetsAt')}
            value={deadlineFormatter.formatDateTime(getRestEndMs(nowMs, restoringRest.remainingMs))}
          />
        )}
      </ListCard>
      {isShiftClock && calculationPointMs !== resetEndMs && <Notice icon="bed-outline" text={t('hos.splitApplied')} />}
      {clock === 'cycle' && <RecapList hos={hos} />}
    </ModalSheet>
  );
}
