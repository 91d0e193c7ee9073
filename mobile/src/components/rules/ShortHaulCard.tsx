import {
  countFullLogDays,
  findOpenShortHaulShift,
  formatClock,
  getDateRangeInterval,
  getFullLogRange,
  joinLines,
  listFullLogDates,
  type User,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useDriverLog } from '../../hooks/useDriverLog';
import { useDeadlineFormatter } from '../../hooks/useFormatter';
import { useLogToday } from '../../hooks/useLogDate';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { describeFullLogDays, describeShortHaul } from '../../lib/duty-log/ruleTexts';
import { AppText, LinkRow, ListCard } from '../common';
import { getClockColor } from '../hos/clockColor';

/** The return-by clock and the count of full-log days. */
export function ShortHaulCard({ shortHaul }: { shortHaul: NonNullable<User['shortHaul']> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDeadlineFormatter();
  const settings = useLogSettings();
  const nowMs = useNow();
  const { firstDate, lastDate } = getFullLogRange(useLogToday());
  const events = useDriverLog(getDateRangeInterval(firstDate, lastDate, settings)).data?.events;
  if (!events) return null;

  const shift = findOpenShortHaulShift(events, settings, nowMs);
  const dayCount = countFullLogDays(listFullLogDates(events, settings, nowMs), lastDate);
  const remainingMs = shift && !shift.fullLogReason ? shift.returnByMs - nowMs : -1;
  const hasCountdown = shift !== undefined && remainingMs >= 0;
  let title = t('exemptions.SHORT_HAUL.title');
  if (hasCountdown) title = t('shortHaul.returnBy', { time: formatter.formatTime(shift.returnByMs) });
  if (shift?.fullLogReason) title = t(`shortHaul.reasons.${shift.fullLogReason}`);

  return (
    <ListCard>
      <LinkRow
        href="/driver/time-cards"
        icon={shift?.fullLogReason ? 'warning-outline' : 'locate-outline'}
        iconColor={shift?.fullLogReason ? COLOR.warning : undefined}
        title={title}
        detail={joinLines(describeShortHaul(t, shortHaul), describeFullLogDays(t, dayCount))}
        trailing={
          hasCountdown ? (
            <AppText variant="heading" color={getClockColor(remainingMs, COLOR.text)}>
              {formatClock(remainingMs)}
            </AppText>
          ) : undefined
        }
      />
    </ListCard>
  );
}
