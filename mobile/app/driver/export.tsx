import { dateRangeSchema, getDateRangeInterval, getRoadsideRange, PAGE_SIZE } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateRangeFields, ErrorNotice, ListCard, ListRow, ScreenLayout } from '../../src/components/common';
import { TransferRow } from '../../src/components/transfers/TransferNotice';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useEnglishContext, useOwnTransfers } from '../../src/hooks/useInspection';
import { useToday } from '../../src/hooks/useLogDate';
import { useServices } from '../../src/hooks/useServices';
import { readDriverLog } from '../../src/lib/duty-log/readDriverLog';
import { renderLogPages, shareLogPdf } from '../../src/lib/inspection/logHtml';

export default function DriverExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { adapters, clock, database } = useServices();
  const context = useEnglishContext();
  const { user, company } = context.account;
  const [range, setRange] = useState(getRoadsideRange(useToday()));
  const transfers = useOwnTransfers();

  const sharing = useAsyncAction(async () => {
    const { events } = await readDriverLog(
      database,
      user.id,
      getDateRangeInterval(range.firstDate, range.lastDate, company.timezone),
    );
    await shareLogPdf(
      adapters.documents,
      range,
      renderLogPages(range, { ...context, driver: user, events, nowMs: clock.now() }),
    );
  });

  return (
    <ScreenLayout title={t('exports.driverTitle')} onRefresh={transfers.refetch}>
      <DateRangeFields range={range} onChange={setRange} />
      <ErrorNotice error={sharing.error} />
      <Button
        icon="share-outline"
        label={t('common.sharePdf')}
        disabled={!dateRangeSchema.safeParse(range).success}
        isBusy={sharing.isRunning}
        onPress={sharing.run}
      />
      <ListCard title={t('transfers.history')}>
        {transfers.data?.length === 0 && <ListRow title={t('transfers.empty')} />}
        {transfers.data?.slice(0, PAGE_SIZE).map((transfer) => (
          <TransferRow key={transfer.id} transfer={transfer} syncState={transfer.syncState} />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}
