import {
  buildMaintenanceHtml,
  csvTextSchema,
  describeServiceRecord,
  FULL_DATE,
  joinDetails,
  joinLines,
  maintenanceRoutes,
  type Asset,
  type Maintenance,
  type ServiceRecord,
} from '@dutyline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useEnglishContext } from '../../hooks/useInspection';
import { useNames } from '../../hooks/useNames';
import { useRequestSender } from '../../hooks/useServerQuery';
import { AppText, BadgeButton, ExportButtons, ListRow, RecordList, ScreenLayout } from '../common';
import { ServiceRecordSheet } from './ServiceRecordSheet';

const maintenanceCsvRoute = { ...maintenanceRoutes.get, response: csvTextSchema };

interface MaintenanceHistoryProps {
  asset: Asset;
  maintenance: Maintenance;
  onRefresh: () => Promise<unknown>;
}

export function MaintenanceHistory({ asset, maintenance, onRefresh }: MaintenanceHistoryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const [sheet, setSheet] = useState<{ record?: ServiceRecord } | null>(null);

  const renderRecord = (record: ServiceRecord): ReactElement => (
    <ListRow
      icon={record.part ? 'construct-outline' : 'build-outline'}
      title={describeServiceRecord(t, record)}
      detail={joinLines(
        joinDetails(
          formatter.formatDate(record.date, FULL_DATE),
          record.odometer !== null && formatter.formatMiles(record.odometer),
          record.performedBy,
        ),
        record.note,
      )}
      trailing={record.cost !== null && <AppText variant="emphasis">{formatter.formatDollars(record.cost)}</AppText>}
      onPress={record.part ? undefined : () => setSheet({ record })}
    />
  );

  return (
    <ScreenLayout
      scrolls={false}
      title={t('maintenance.history')}
      subtitle={useNames().getAssetName(asset.id)}
      headerAction={
        <BadgeButton icon="add" color={COLOR.accent} label={t('common.add')} onPress={() => setSheet({})} />
      }
      footer={
        <ExportButtons
          fileName={`Maintenance-${asset.unitNumber}`}
          buildHtml={() => buildMaintenanceHtml(asset, maintenance, context)}
          downloadCsv={() => sendRequest(maintenanceCsvRoute, { params: asset, query: { format: 'csv' } })}
        />
      }
    >
      <RecordList
        items={maintenance.records}
        getKey={({ id }) => id}
        renderRow={renderRecord}
        emptyState={{
          icon: 'build-outline',
          title: t('maintenance.emptyHistory'),
          text: t('maintenance.emptyHistoryText'),
          action: { label: t('maintenance.log'), onPress: () => setSheet({}) },
        }}
        onRefresh={onRefresh}
      />
      {sheet && (
        <ServiceRecordSheet
          asset={asset}
          maintenance={maintenance}
          initial={sheet.record}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}
