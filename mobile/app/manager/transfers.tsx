import { transferRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRecordList, ScreenLayout } from '../../src/components/common';
import { TransferRow } from '../../src/components/transfers/TransferNotice';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';

export default function TransferHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedServerQuery(transferRoutes.list, (offset) => ({ query: { offset } }));
  return (
    <ScreenLayout scrolls={false} title={t('transfers.history')}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(transfer) => <TransferRow transfer={transfer} />}
        emptyState={{ icon: 'paper-plane-outline', title: t('transfers.empty') }}
      />
    </ScreenLayout>
  );
}
