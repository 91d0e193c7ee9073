import {
  CLOCK_BY_RULE,
  formatClock,
  joinDetails,
  listClocks,
  MINUTE_MS,
  previewChange,
  type DutyEvent,
  type HosViolation,
  type LogChange,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { Column, ListCard, Notice, ValueRow } from '../common';
import { DayGrid } from '../grid/GridCard';

const MAX_SHOWN_DAYS = 3;

/** The consequences of a change: grids, clocks, violations and certifications. */
export function ChangePreviewView({ events, change }: { events: DutyEvent[]; change: LogChange }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const nowMs = useNow(MINUTE_MS);
  const preview = previewChange(events, change, useLogSettings(), nowMs);
  const describeViolation = ({ rule, startedAt }: HosViolation): string =>
    joinDetails(t(`violations.rules.${CLOCK_BY_RULE[rule]}`), formatter.formatDateTime(startedAt));

  return (
    <>
      {preview.addedViolations.length > 0 && (
        <Notice
          tone="error"
          title={t('edits.addsViolations')}
          text={preview.addedViolations.map(describeViolation).join('\n')}
        />
      )}
      {preview.removedViolations.length > 0 && (
        <Notice
          tone="success"
          title={t('edits.removesViolations')}
          text={preview.removedViolations.map(describeViolation).join('\n')}
        />
      )}
      {preview.recertifyDates.length > 0 && (
        <Notice
          icon="create-outline"
          title={t('edits.recertify')}
          text={joinDetails(...preview.recertifyDates.map((date) => formatter.formatDate(date)))}
        />
      )}
      {preview.changedDates.slice(0, MAX_SHOWN_DAYS).map((date) => (
        <Column key={date} gap="sm">
          <DayGrid title={joinDetails(t('edits.before'), formatter.formatDate(date))} events={events} date={date} />
          <DayGrid
            title={joinDetails(t('edits.after'), formatter.formatDate(date))}
            events={preview.eventsAfter}
            date={date}
          />
        </Column>
      ))}
      <ListCard title={t('edits.clocks')}>
        {listClocks(preview.remainingAfterMs).map(({ clock, durationMs }) => {
          const beforeMs = preview.remainingBeforeMs[clock];
          const before = beforeMs === undefined ? '–' : formatClock(beforeMs);
          const after = formatClock(durationMs);
          return (
            <ValueRow
              key={clock}
              label={t(`hos.clocks.${clock}`)}
              value={before === after ? t('edits.unchanged', { value: before }) : `${before} → ${after}`}
              color={before === after ? COLOR.secondaryText : COLOR.text}
            />
          );
        })}
      </ListCard>
    </>
  );
}
