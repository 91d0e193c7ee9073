import { dateRangeSchema, getRoadsideRange, PAGE_SIZE } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateRangeFields, ErrorNotice, ListCard, ListRow, ScreenLayout } from '../../src/components/common';
import { TransferRow } from '../../src/components/transfers/TransferNotice';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useEnglishContext, useOwnTransfers } from '../../src/hooks/useInspection';
import { useLogToday } from '../../src/hooks/useLogDate';
import { useServices } from '../../src/hooks/useServices';
import { buildOwnReport, readOwnReportRecords } from '../../src/lib/inspection/ownReport';
import { shareLogPdfs } from '../../src/lib/inspection/shareLogPdfs';

export default function DriverExportScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const fleet = useFleet();
  const context = useEnglishContext();
  const { account } = context;
  const [range, setRange] = useState(getRoadsideRange(useLogToday()));
  const transfers = useOwnTransfers();

  const sharing = useAsyncAction(async () => {
    const records = await readOwnReportRecords(services.database, account, fleet, range, services.clock.now());
    const report = buildOwnReport(services, account, range, records);
    await shareLogPdfs(services.adapters.documents, context, [report]);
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
