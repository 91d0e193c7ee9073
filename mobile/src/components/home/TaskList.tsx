import {
  addDays,
  findLogProblems,
  getDayStartMs,
  getRoadsideRange,
  listDates,
  listExpiringCredentials,
  type DutyEvent,
} from '@dutyline/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLogToday } from '../../hooks/useLogDate';
import { useEditRequests, useWaitingDates } from '../../hooks/useLogEdits';
import { useLogSettings } from '../../hooks/useLogSettings';
import { LinkRow, ListCard, ListRow } from '../common';
import { CertifySheet } from '../log-edits/CertifySheet';

/** Counts the incomplete days of a roadside inspection, and the credentials that expire soon. */
function useFixCount(events: DutyEvent[]): number {
  const { user } = useAccount();
  const settings = useLogSettings();
  const today = useLogToday();
  return useMemo(() => {
    const dates = listDates(getRoadsideRange(today).firstDate, addDays(today, -1));
    const { incompleteDays } = findLogProblems(events, dates, settings, getDayStartMs(today, settings));
    return (user.exemptFlag ? 0 : incompleteDays.length) + listExpiringCredentials(user, today).length;
  }, [events, settings, today, user]);
}

/** What waits for the driver's signature, answer or correction. */
export function TaskList({ events }: { events: DutyEvent[] }): ReactNode {
  const fixCount = useFixCount(events);
  const { t } = useTranslation();
  const { hasPendingLogImport = false } = useAccount().user;
  const waitingDates = useWaitingDates();
  const requests = useEditRequests().data?.filter(({ state }) => state === 'pending') ?? [];
  const [certifiedDates, setCertifiedDates] = useState<string[] | null>(null);

  return (
    <>
      {(waitingDates.length + requests.length + fixCount > 0 || hasPendingLogImport) && (
        <ListCard>
          {waitingDates.length > 0 && (
            <ListRow
              icon="create-outline"
              iconColor={COLOR.warning}
              title={t('certification.title', { count: waitingDates.length })}
              detail={t('certification.waiting')}
              onPress={() => setCertifiedDates(waitingDates)}
            />
          )}
          {requests[0] && (
            <ListRow
              icon="swap-horizontal-outline"
              title={t('editRequests.count', { count: requests.length })}
              detail={t('editRequests.from', { name: requests[0].proposerName })}
              onPress={() => router.push('/driver/edit-requests')}
            />
          )}
          {hasPendingLogImport && (
            <LinkRow
              icon="download-outline"
              title={t('logImports.title')}
              detail={t('editRequests.waiting')}
              href="/driver/log-imports"
            />
          )}
          {fixCount > 0 && (
            <LinkRow
              icon="shield-outline"
              iconColor={COLOR.warning}
              title={t('findings.toFix', { fixCount })}
              href="/driver/readiness"
            />
          )}
        </ListCard>
      )}
      {certifiedDates && <CertifySheet dates={certifiedDates} onClose={() => setCertifiedDates(null)} />}
    </>
  );
}
