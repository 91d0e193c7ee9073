import {
  buildHosInput,
  buildHosLog,
  extendLog,
  findSecondSplitRest,
  formatClock,
  getDurationMs,
  getHosState,
  roundUpToMinute,
  type DutyEvent,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../common';

/** After a rest that can be half of a split sleeper pair, says which rest completes it and what that restores. */
export function SplitGuidance({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const log = buildHosLog(buildHosInput(events, useLogSettings(), useNow()));
  const secondRest = findSecondSplitRest(log);
  if (!secondRest) return null;

  const { remainingMs } = getHosState(extendLog(log, secondRest.status, secondRest.remainingMs));
  const durations = {
    first: formatter.formatDuration(getDurationMs(secondRest.firstRest)),
    second: formatter.formatDuration(roundUpToMinute(secondRest.requiredMs)),
  };
  const drive = formatClock(Math.min(remainingMs.drive, remainingMs.onDuty ?? Infinity));
  const outcome =
    remainingMs.window === undefined
      ? t('split.driveOutcome', { drive })
      : t('split.outcome', { drive, window: formatClock(remainingMs.window) });
  return (
    <Notice
      icon="bed-outline"
      title={t('split.title')}
      text={`${t(`split.${secondRest.status}`, durations)} ${outcome}`}
    />
  );
}
