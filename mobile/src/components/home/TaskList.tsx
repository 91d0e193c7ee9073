import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useEditRequests, useWaitingDates } from '../../hooks/useLogEdits';
import { LinkRow, ListCard, ListRow } from '../common';
import { CertifySheet } from '../log-edits/CertifySheet';

/** What waits for the driver's signature or answer. */
export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const { hasPendingLogImport = false } = useAccount().user;
  const waitingDates = useWaitingDates();
  const requests = useEditRequests().data?.filter(({ state }) => state === 'pending') ?? [];
  const [certifiedDates, setCertifiedDates] = useState<string[] | null>(null);

  return (
    <>
      {(waitingDates.length + requests.length > 0 || hasPendingLogImport) && (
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
        </ListCard>
      )}
      {certifiedDates && <CertifySheet dates={certifiedDates} onClose={() => setCertifiedDates(null)} />}
    </>
  );
}
