import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack, QueryView, RecordList, ScreenLayout } from '../../src/components/common';
import { EditRequestRow } from '../../src/components/log-edits/EditRequestRow';
import { RefusedEditNotice } from '../../src/components/log-edits/RefusedEditNotice';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useEditRequests } from '../../src/hooks/useLogEdits';
import { useServices } from '../../src/hooks/useServices';

export default function EditRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <EntryGuard onCancel={navigateBack}>
      <ScreenLayout scrolls={false} title={t('editRequests.title')}>
        <RefusedEditNotice />
        <QueryView query={useEditRequests()}>
          {(requests) => (
            <RecordList
              items={[...requests].sort(
                (left, right) => Number(right.state === 'pending') - Number(left.state === 'pending'),
              )}
              getKey={({ id }) => id}
              renderRow={(request) => <EditRequestRow request={request} />}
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
