import { getQuarter, mergeById, receiptRoutes, type FuelReceipt } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { getQueueTopic, listLocalPayloads } from '../../lib/records/queueRows';
import { BadgeButton, PagedRecordList, Row } from '../common';
import { ReceiptRow } from './ReceiptRow';
import { ReceiptSheet } from './ReceiptSheet';

export function QuarterReceiptList({ quarter }: { quarter: string }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [sheet, setSheet] = useState<{ receipt?: FuelReceipt } | null>(null);
  const query = usePagedServerQuery(receiptRoutes.listQuarter, (offset) => ({ query: { quarter, offset } }));
  const unsent = mergeById(
    [],
    useLocalQuery(['unsentReceipts', user.id], [getQueueTopic('documents')], (reader) =>
      listLocalPayloads(reader, user.id, 'fuelReceipt'),
    ).data ?? [],
  );
  const unsentIds = new Set(unsent.map(({ id }) => id));
  const storedReceipts = query.data?.filter(({ id }) => !unsentIds.has(id)) ?? [];
  const receipts = [...unsent, ...storedReceipts].filter(
    ({ deleted, date }) => !deleted && getQuarter(date) === quarter,
  );

  return (
    <>
      <Row wraps style={styles.actions}>
        <BadgeButton icon="add" color={COLOR.accent} label={t('fuel.add')} onPress={() => setSheet({})} />
        <BadgeButton
          icon="download-outline"
          color={COLOR.accent}
          label={t('imports.kinds.fuel.title')}
          onPress={() => router.push('/manager/imports/fuel')}
        />
      </Row>
      <PagedRecordList
        query={{ ...query, data: query.data || receipts.length > 0 ? receipts : undefined }}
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

const styles = StyleSheet.create({ actions: { rowGap: 0, marginVertical: -SPACING.sm } });
