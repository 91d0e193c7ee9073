import { dateRangeSchema, getRoadsideRange, setMembership, transferRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  DateRangeFields,
  ErrorNotice,
  IconButton,
  ListCard,
  ListRow,
  RecordList,
  RequireAccess,
  Row,
  ScreenLayout,
  SegmentedControl,
  SwitchRow,
} from '../../src/components/common';
import { AuditArchiveSheet } from '../../src/components/reports/AuditArchiveSheet';
import { TransferSheet, type TransferFields } from '../../src/components/transfers/TransferSheet';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useAuditExport } from '../../src/hooks/useAuditExport';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useToday } from '../../src/hooks/useLogDate';
import { useNames } from '../../src/hooks/useNames';
import { useRequestSender } from '../../src/hooks/useServerQuery';
import { listAuditFiles, type AuditFiles, type AuditSelection } from '../../src/lib/inspection/auditFiles';

export default function AuditExportScreen(): ReactNode {
  const { t } = useTranslation();
  const sendRequest = useRequestSender();
  const { drivers, vehicles } = useFleet();
  const { getDriverName, getTruckName } = useNames();
  const [range, setRange] = useState(getRoadsideRange(useToday()));
  const [selection, setSelection] = useState<AuditSelection>({ kind: 'drivers', ids: [] });
  const [isArchiving, setIsArchiving] = useState(false);
  const [filesToTransfer, setFilesToTransfer] = useState<AuditFiles | null>(null);
  const { sharePdf, shareFiles, transferFiles } = useAuditExport(range);

  const { kind, ids } = selection;
  const allIds = (kind === 'drivers' ? drivers : vehicles).map(({ id }) => id);
  const getName = kind === 'drivers' ? getDriverName : getTruckName;
  const changeSelection = (selectedIds: string[]): void => setSelection({ kind, ids: selectedIds });
  const action = useAsyncAction(async (handleFiles: (files: AuditFiles) => unknown) =>
    handleFiles(await listAuditFiles(sendRequest, selection, range)),
  );
  const isRangeValid = dateRangeSchema.safeParse(range).success;
  const isReady = ids.length > 0 && isRangeValid && !action.isRunning;

  const transferLogs = async (files: AuditFiles, fields: TransferFields): Promise<void> => {
    await transferFiles(files, fields);
    setFilesToTransfer(null);
    router.push('/manager/transfers');
  };

  const header = (
    <>
      <DateRangeFields range={range} onChange={setRange} />
      {isRangeValid && (
        <ListCard>
          <ListRow
            icon="archive-outline"
            title={t('auditArchive.title')}
            detail={t('auditArchive.text')}
            onPress={() => setIsArchiving(true)}
          />
        </ListCard>
      )}
      <SegmentedControl
        options={[
          { value: 'drivers', label: t('exports.byDriver') },
          { value: 'vehicles', label: t('exports.byVehicle') },
        ]}
        value={kind}
        onChange={(selectedKind) => setSelection({ kind: selectedKind, ids: [] })}
      />
      {kind === 'vehicles' && <AppText variant="detail">{t('exports.byVehicleText')}</AppText>}
      <ListCard>
        <SwitchRow
          title={t(kind === 'drivers' ? 'drivers.all' : 'exports.allVehicles')}
          value={ids.length > 0 && ids.length === allIds.length}
          onChange={(isOn) => changeSelection(isOn ? allIds : [])}
        />
      </ListCard>
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('exports.pdf')}
          disabled={!isReady}
          onPress={() => action.run(sharePdf)}
        />
        <Button
          grows
          variant="secondary"
          label={t('exports.outputFiles')}
          disabled={!isReady}
          onPress={() => action.run(shareFiles)}
        />
      </Row>
      <RequireAccess route={transferRoutes.create}>
        <Button
          label={t('transfers.transfer')}
          disabled={!isReady}
          isBusy={action.isRunning}
          onPress={() => action.run(setFilesToTransfer)}
        />
      </RequireAccess>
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
        header={header}
        items={allIds}
        getKey={(id) => id}
        renderRow={(id) => (
          <SwitchRow
            title={getName(id)}
            value={ids.includes(id)}
            onChange={(isOn) => changeSelection(setMembership(ids, id, isOn))}
          />
        )}
        emptyState={{ icon: 'people-outline', title: t(`${kind}.empty`) }}
      />
      {isArchiving && (
        <AuditArchiveSheet
          range={range}
          selection={ids.length > 0 && ids.length < allIds.length ? selection : null}
          onClose={() => setIsArchiving(false)}
        />
      )}
      {filesToTransfer && (
        <TransferSheet
          emptyNames={filesToTransfer.emptyIds.map(getName)}
          onSubmit={(fields) => transferLogs(filesToTransfer, fields)}
          onClose={() => setFilesToTransfer(null)}
        />
      )}
    </ScreenLayout>
  );
}
