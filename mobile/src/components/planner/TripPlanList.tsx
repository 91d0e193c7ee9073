import {
  clampInterval,
  getDayInterval,
  getDurationMs,
  getOverlapMs,
  HOUR_MS,
  listDates,
  roundUpToMinute,
  type RestStrategy,
  type TripPlan,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { AppText, Badge, Column, ListCard, ListRow } from '../common';
import { DutyGrid } from '../grid/DutyGrid';
import { StatusTag } from '../status/StatusBadge';

/** The plans side by side, and the selected one on the grid and as a schedule. */
export function TripPlanList({ plans, deadlineMs }: { plans: TripPlan[]; deadlineMs: number | null }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const [strategy, setStrategy] = useState<RestStrategy>();
  const selectedPlan = plans.find((plan) => plan.strategy === strategy) ?? plans[0];
  if (!selectedPlan?.steps[0]) return null;

  const { steps, arrivalMs } = selectedPlan;
  const renderDeadlineBadge = (plan: TripPlan): ReactNode => {
    if (deadlineMs === null) return plan === plans[0] && <Badge color={COLOR.success} label={t('planner.earliest')} />;
    const lateMs = roundUpToMinute(plan.arrivalMs - deadlineMs);
    return lateMs > 0 ? (
      <Badge color={COLOR.error} label={t('planner.late', { duration: formatter.formatDuration(lateMs) })} />
    ) : (
      <Badge color={COLOR.success} label={t('planner.onTime')} />
    );
  };

  return (
    <>
      <ListCard title={t('planner.arrival')}>
        {plans.map((plan) => (
          <ListRow
            key={plan.strategy}
            title={formatter.formatDateTime(plan.arrivalMs)}
            detail={t(`planner.strategies.${plan.strategy}`, { hours: plan.longRestMs / HOUR_MS })}
            trailing={renderDeadlineBadge(plan)}
            isSelected={plan === selectedPlan}
            onPress={() => setStrategy(plan.strategy)}
          />
        ))}
      </ListCard>
      {listDates(formatter.getLogDate(selectedPlan.steps[0].startMs), formatter.getLogDate(arrivalMs)).map((date) => {
        const day = getDayInterval(date, settings);
        const entries = steps
          .filter((step) => getOverlapMs(step, day) > 0)
          .map((step) => ({ ...step, ...clampInterval(step, day) }));
        return (
          <Column key={date} gap="sm">
            <AppText variant="overline">{formatter.formatDate(date)}</AppText>
            <DutyGrid day={day} entries={entries} />
          </Column>
        );
      })}
      <ListCard title={t('planner.schedule')}>
        {steps.map((step) => (
          <ListRow
            key={step.startMs}
            leading={<StatusTag status={step.status} />}
            title={formatter.formatDuration(getDurationMs(step))}
            detail={formatter.formatDateTime(step.startMs)}
          />
        ))}
      </ListCard>
    </>
  );
}
