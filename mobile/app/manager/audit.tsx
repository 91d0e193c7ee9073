import { dateRangeSchema, dutyLogRoutes, getFullName, getRoadsideRange, transferRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateRangeFields,
  ErrorNotice,
  IconButton,
  ListCard,
  RecordList,
  Row,
  ScreenLayout,
  SwitchRow,
} from '../../src/components/common';
import { TransferSheet, type TransferFields } from '../../src/components/transfers/TransferSheet';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useEnglishContext } from '../../src/hooks/useInspection';
import { useToday } from '../../src/hooks/useLogDate';
import { useRequestSender } from '../../src/hooks/useServerQuery';
import { useServices } from '../../src/hooks/useServices';
import { renderLogPages, shareLogPdf } from '../../src/lib/inspection/logHtml';
import type { Markup } from '../../src/lib/pdf/html';

export default function AuditExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { adapters, clock } = useServices();
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const { drivers } = useFleet();
  const [range, setRange] = useState(getRoadsideRange(useToday()));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isTransferring, setIsTransferring] = useState(false);
  // A retry with the same values has the same id, so it sends no file twice. A corrected value makes a new transfer.
  const [transferIdByRequest] = useState(() => new Map<string, string>());
  const isReady = selectedIds.length > 0 && dateRangeSchema.safeParse(range).success;

  const sharePdf = async (): Promise<void> => {
    const pages: Markup[] = [];
    for (const driver of drivers.filter(({ id }) => selectedIds.includes(id))) {
      const { events } = await sendRequest(dutyLogRoutes.listEvents, { params: driver, query: range });
      pages.push(...renderLogPages(range, { ...context, driver, events, nowMs: clock.now() }));
    }
    await shareLogPdf(adapters.documents, range, pages);
  };
  const shareOutputFiles = async (): Promise<void> => {
    for (const id of selectedIds) {
      const { fileName, text } = await sendRequest(transferRoutes.getOutputFile, {
        params: { id },
        query: { ...range, format: 'json' },
      });
      await adapters.documents.shareCsv(`${fileName}.csv`, text);
    }
  };
  const transferLogs = async (fields: TransferFields): Promise<void> => {
    for (const driverId of selectedIds) {
      const body = { ...fields, ...range, driverId };
      const requestKey = JSON.stringify(body);
      const id = transferIdByRequest.get(requestKey) ?? adapters.createUuid();
      transferIdByRequest.set(requestKey, id);
      await sendRequest(transferRoutes.create, { body: { ...body, id } });
    }
    transferIdByRequest.clear();
    setIsTransferring(false);
    router.push('/manager/transfers');
  };
  const sharing = useAsyncAction((share: () => Promise<void>) => share());

  const footer = (
    <>
      <ErrorNotice error={sharing.error} />
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('exports.pdf')}
          disabled={!isReady}
          isBusy={sharing.isRunning}
          onPress={() => sharing.run(sharePdf)}
        />
        <Button
          grows
          variant="secondary"
          label={t('exports.outputFiles')}
          disabled={!isReady || sharing.isRunning}
          onPress={() => sharing.run(shareOutputFiles)}
        />
      </Row>
      <Button label={t('transfers.transfer')} disabled={!isReady} onPress={() => setIsTransferring(true)} />
    </>
  );

  return (
    <ScreenLayout
      scrolls={false}
      title={t('exports.auditTitle')}
      footer={footer}
      headerAction={
        <IconButton
          icon="time-outline"
          label={t('transfers.history')}
          onPress={() => router.push('/manager/transfers')}
        />
      }
    >
      <RecordList
        header={
          <>
            <DateRangeFields range={range} onChange={setRange} />
            <ListCard>
              <SwitchRow
                title={t('drivers.all')}
                value={drivers.length > 0 && selectedIds.length === drivers.length}
                onChange={(isOn) => setSelectedIds(isOn ? drivers.map(({ id }) => id) : [])}
              />
            </ListCard>
          </>
        }
        items={drivers}
        getKey={({ id }) => id}
        renderRow={(driver) => (
          <SwitchRow
            title={getFullName(driver)}
            value={selectedIds.includes(driver.id)}
            onChange={(isOn) =>
              setSelectedIds(isOn ? [...selectedIds, driver.id] : selectedIds.filter((id) => id !== driver.id))
            }
          />
        )}
        emptyState={{ icon: 'people-outline', title: t('drivers.empty') }}
      />
      {isTransferring && <TransferSheet onSubmit={transferLogs} onClose={() => setIsTransferring(false)} />}
    </ScreenLayout>
  );
}
