import {
  clampInterval,
  getDayInterval,
  getDurationMs,
  getOverlapMs,
  listDates,
  type StatusInterval,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { AppText, Column, ListCard, ListRow } from '../common';
import { DutyGrid } from '../grid/DutyGrid';
import { StatusTag } from '../status/StatusBadge';

/** The steps of a plan on the grid and as a list. */
export function PlanSchedule({ steps }: { steps: StatusInterval[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const firstStep = steps[0];
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep) return null;
  return (
    <>
      {listDates(formatter.getLogDate(firstStep.startMs), formatter.getLogDate(lastStep.endMs)).map((date) => {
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
