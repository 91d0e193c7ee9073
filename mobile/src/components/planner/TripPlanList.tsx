import { HOUR_MS, roundUpToMinute, type RestStrategy, type TripPlan } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge, ListCard, ListRow } from '../common';
import { PlanSchedule } from './PlanSchedule';

/** The plans side by side, and the selected one on the grid and as a schedule. */
export function TripPlanList({ plans, deadlineMs }: { plans: TripPlan[]; deadlineMs: number | null }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const [strategy, setStrategy] = useState<RestStrategy>();
  const selectedPlan = plans.find((plan) => plan.strategy === strategy) ?? plans[0];
  if (!selectedPlan) return null;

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
      <PlanSchedule steps={selectedPlan.steps} />
    </>
  );
}
