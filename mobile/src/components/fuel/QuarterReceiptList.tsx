import { deduplicateById, getQuarter, receiptRoutes, type FuelReceipt } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { getQueueTopic, listLocalPayloads } from '../../lib/records/queueRows';
import { BadgeButton, BadgeButtonRow, PagedRecordList } from '../common';
import { ReceiptRow } from './ReceiptRow';
import { ReceiptSheet } from './ReceiptSheet';

export function QuarterReceiptList({ quarter }: { quarter: string }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [sheet, setSheet] = useState<{ receipt?: FuelReceipt } | null>(null);
  const query = usePagedServerQuery(receiptRoutes.listQuarter, (offset) => ({ query: { quarter, offset } }));
  const { data: queuedVersions = [] } = useLocalQuery(
    ['unsentReceipts', user.id],
    [getQueueTopic('documents')],
    (reader) => listLocalPayloads(reader, user.id, 'fuelReceipt'),
  );
  const unsent = deduplicateById(queuedVersions);
  const unsentIds = new Set(unsent.map(({ id }) => id));
  const storedReceipts = query.data?.filter(({ id }) => !unsentIds.has(id)) ?? [];
  const receipts = [...unsent, ...storedReceipts].filter(
    ({ deleted, date }) => !deleted && getQuarter(date) === quarter,
  );

  const hasData = query.data !== undefined || receipts.length > 0;

  return (
    <>
      <BadgeButtonRow>
        <BadgeButton icon="add" color={COLOR.accent} label={t('fuel.add')} onPress={() => setSheet({})} />
        <BadgeButton
          icon="download-outline"
          color={COLOR.accent}
          label={t('imports.kinds.fuel.title')}
          onPress={() => router.push('/manager/imports/fuel')}
        />
      </BadgeButtonRow>
      <PagedRecordList
        query={{ ...query, data: hasData ? receipts : undefined }}
        getKey={({ id }) => id}
        renderRow={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            syncState={unsent.includes(receipt) ? 'local' : 'synced'}
            onPress={() => setSheet({ receipt })}
          />
        )}
        emptyState={{ icon: 'receipt-outline', title: t('fuel.empty'), text: t('fuel.emptyText') }}
      />
      {sheet && <ReceiptSheet receipt={sheet.receipt} quarter={quarter} onClose={() => setSheet(null)} />}
    </>
  );
}
