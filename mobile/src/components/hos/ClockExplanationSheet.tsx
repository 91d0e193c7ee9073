import { getDurationMs, listPendingRests, type ClockName, type HosResult, type PendingRest } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/formatters';
import { AppText, ListCard, ModalSheet, Notice, ValueRow } from '../common';

const REST_KIND_BY_CLOCK: Record<ClockName, PendingRest['kind']> = {
  drive: 'reset',
  window: 'reset',
  break: 'break',
  cycle: 'restart',
};

function getClockUsage({ usage }: HosResult, clock: ClockName): { startMs: number; countedMs: number } {
  if (clock === 'break') return { startMs: usage.break.lastBreakEndMs, countedMs: usage.break.drivingMs };
  if (clock === 'cycle') return { startMs: usage.cycle.startMs, countedMs: usage.cycle.onDutyMs };
  return {
    startMs: usage.shift.calculationPointMs,
    countedMs: clock === 'drive' ? usage.shift.drivingMs : usage.shift.windowMs,
  };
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
  const nowMs = useNow();
  const { startMs, countedMs } = getClockUsage(hos, clock);
  const { excludedRest, calculationPointMs, resetEndMs } = hos.usage.shift;
  const isShiftClock = clock === 'drive' || clock === 'window';
  const restoringRest = listPendingRests(hos, 'OFF').find(({ kind }) => kind === REST_KIND_BY_CLOCK[clock]);

  return (
    <ModalSheet title={t(`hos.clockTitles.${clock}`)} onClose={onClose}>
      <AppText>
        {t(`hos.clockRules.${clock}`, {
          limit: formatter.formatDuration(hos.limitMs[clock]),
          dayCount: hos.recap.length,
        })}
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
        <ValueRow label={t('hos.remaining')} value={formatter.formatDuration(hos.remainingMs[clock])} />
        {restoringRest && countedMs > 0 && (
          <ValueRow label={t('hos.resetsAt')} value={formatter.formatDateTime(nowMs + restoringRest.remainingMs)} />
        )}
      </ListCard>
      {isShiftClock && calculationPointMs !== resetEndMs && <Notice icon="bed-outline" text={t('hos.splitApplied')} />}
      {clock === 'cycle' && <RecapList hos={hos} />}
    </ModalSheet>
  );
}
