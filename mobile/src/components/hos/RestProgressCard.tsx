import {
  formatClock,
  getRestEndMs,
  HOUR_MS,
  listPendingRests,
  roundUpToMinute,
  type DutyStatus,
  type HosResult,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_COLOR } from '../../constants/theme';
import { useDeadlineFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, ListCard, ListRow, ProgressBar } from '../common';

export function RestProgressCard({ hos, status }: { hos: HosResult; status: DutyStatus }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDeadlineFormatter();
  const nowMs = useNow();
  const rests = listPendingRests(hos, status);
  if (rests.length === 0) return null;
  return (
    <ListCard>
      {rests.map(({ kind, requiredMs, remainingMs }) => (
        <ListRow
          key={kind}
          title={t(`hos.rests.${kind}`, { hours: requiredMs / HOUR_MS })}
          detail={t('hos.restCompletesAt', { time: formatter.formatDateTime(getRestEndMs(nowMs, remainingMs)) })}
          trailing={<AppText variant="heading">{formatClock(roundUpToMinute(remainingMs))}</AppText>}
        >
          <ProgressBar fraction={1 - remainingMs / requiredMs} color={STATUS_COLOR.SB} />
        </ListRow>
      ))}
    </ListCard>
  );
}
