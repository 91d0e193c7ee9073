import { compareTrueFirst } from '@dutyline/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, RecordList, ScreenLayout } from '../../src/components/common';
import { EditRequestRow } from '../../src/components/log-edits/EditRequestRow';
import { PendingRequestList } from '../../src/components/log-edits/PendingRequestList';
import { RefusedEditNotice } from '../../src/components/log-edits/RefusedEditNotice';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useEditRequests } from '../../src/hooks/useLogEdits';
import { useServices } from '../../src/hooks/useServices';

/** After a rejection the next request moves under the finger, so a second tap must not reach it. */
const REJECTION_PAUSE_MS = 1500;

export default function EditRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { role } = useAccount().user;
  const [canReject, setCanReject] = useState(true);
  useEffect(() => {
    const timeout = canReject ? undefined : setTimeout(() => setCanReject(true), REJECTION_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [canReject]);
  return (
    <EntryGuard onCancel={navigateBack}>
      <ScreenLayout scrolls={false} title={t('editRequests.title')}>
        <RefusedEditNotice />
        <QueryView query={useEditRequests()}>
          {(requests) => (
            <RecordList
              header={role === 'driver' && <PendingRequestList />}
              items={[...requests].sort((left, right) =>
                compareTrueFirst(left.state === 'pending', right.state === 'pending'),
              )}
              getKey={({ id }) => id}
              renderRow={(request) => (
                <EditRequestRow request={request} canReject={canReject} onRejected={() => setCanReject(false)} />
              )}
              emptyState={{
                icon: 'swap-horizontal-outline',
                title: t('editRequests.empty'),
                text: t('editRequests.emptyText'),
              }}
              onRefresh={() => sync.syncNow()}
            />
          )}
        </QueryView>
      </ScreenLayout>
    </EntryGuard>
  );
}
