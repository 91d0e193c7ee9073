import {
  buildHosInput,
  evaluateHos,
  extendLog,
  findSecondSplitRest,
  getDurationMs,
  roundUpToMinute,
  type DutyEvent,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/formatters';
import { Notice } from '../common';

/** After a rest that can be half of a split sleeper pair, says which rest completes it and what that restores. */
export function SplitGuidance({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const log = buildHosInput(events, useAccount().company, useNow());
  const secondRest = findSecondSplitRest(log);
  if (!secondRest) return null;

  const { remainingMs } = evaluateHos(extendLog(log, secondRest.status, secondRest.remainingMs));
  const durations = {
    first: formatter.formatDuration(getDurationMs(secondRest.firstRest)),
    second: formatter.formatDuration(roundUpToMinute(secondRest.requiredMs)),
  };
  const outcome = t('split.outcome', {
    drive: formatClock(remainingMs.drive),
    window: formatClock(remainingMs.window),
  });
  return (
    <Notice
      icon="bed-outline"
      title={t('split.title')}
      text={`${t(`split.${secondRest.status}`, durations)} ${outcome}`}
    />
  );
}
