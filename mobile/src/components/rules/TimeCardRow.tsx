import { formatClock, joinDetails, joinLines, MINUTE_MS, type TimeCard } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { describeFullLogDays } from '../../lib/duty-log/ruleTexts';
import { AppText, ListRow } from '../common';

export function TimeCardRow({ card, driverName }: { card: TimeCard; driverName?: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { date, reportedAt, releasedAt, onDutyMinutes, fullLogReason, fullLogDayCount } = card;
  const releaseText = releasedAt ? formatter.formatTime(releasedAt) : t('shortHaul.stillOnDuty');
  return (
    <ListRow
      title={joinDetails(driverName, formatter.formatDate(date))}
      detail={`${formatter.formatTime(reportedAt)} – ${releaseText}`}
      trailing={<AppText variant="heading">{formatClock(onDutyMinutes * MINUTE_MS)}</AppText>}
    >
      {fullLogReason && (
        <AppText variant="detail" color={COLOR.warning}>
          {joinLines(t(`shortHaul.reasons.${fullLogReason}`), describeFullLogDays(t, fullLogDayCount))}
        </AppText>
      )}
    </ListRow>
  );
}
