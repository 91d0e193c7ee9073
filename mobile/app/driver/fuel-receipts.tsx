import type { FuelReceipt } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedRecordList, ScreenLayout } from '../../src/components/common';
import { ReceiptRow } from '../../src/components/fuel/ReceiptRow';
import { LocalReceiptSheet, ReceiptSheet } from '../../src/components/fuel/ReceiptSheet';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useOwnRecords } from '../../src/hooks/useOwnRecords';

export default function DriverReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ receipt?: FuelReceipt } | null>(null);
  const query = useOwnRecords('fuelReceipt');
  const receipts = query.data?.filter(({ deleted, syncState }) => !deleted || syncState === 'failed');

  return (
    <ScreenLayout
      scrolls={false}
      title={t('fuel.title')}
      footer={<Button icon="add" label={t('fuel.add')} onPress={() => setSheet({})} />}
    >
      <PagedRecordList
        query={{ ...query, data: receipts }}
        getKey={({ id }) => id}
        renderRow={({ syncState, ...receipt }) => (
          <ReceiptRow receipt={receipt} syncState={syncState} onPress={() => setSheet({ receipt })} />
        )}
        emptyState={{ icon: 'receipt-outline', title: t('fuel.empty'), text: t('fuel.emptyText') }}
      />
      {sheet && (
        <EntryGuard onCancel={() => setSheet(null)}>
          {sheet.receipt ? (
            <ReceiptSheet receipt={sheet.receipt} onClose={() => setSheet(null)} />
          ) : (
            <LocalReceiptSheet onClose={() => setSheet(null)} />
          )}
        </EntryGuard>
      )}
    </ScreenLayout>
  );
}
