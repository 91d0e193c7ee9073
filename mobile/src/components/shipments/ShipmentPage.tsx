import { joinDetails, shipmentRoutes, type ShipmentRecord } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerQuery } from '../../hooks/useServerQuery';
import { listSensorValues } from '../../lib/safety/sensorRecordHtml';
import { listShipmentValues } from '../../lib/shipments/shipmentHtml';
import { formatMinutes, sumDetentionMinutes } from '../../lib/shipments/stopTexts';
import { Button, Column, ErrorNotice, ListCard, QueryView, ScreenLayout, ValueRow } from '../common';
import { DocumentCard } from '../documents/DocumentCard';
import { SensorChart } from '../sensors/SensorChart';
import { StopList } from '../stops/StopList';
import { useShipmentSharing } from './useShipmentSharing';

function ShipmentDetails({ record }: { record: ShipmentRecord }): ReactNode {
  const { t } = useTranslation();
  const context = { t, formatter: useFormatter() };
  const fleet = useFleet();
  const detentionMinutes = sumDetentionMinutes(record.stops);
  return (
    <>
      <ListCard>
        <ValueRow
          label={t('stops.detention')}
          value={formatMinutes(detentionMinutes)}
          color={detentionMinutes > 0 ? COLOR.warning : undefined}
        />
        {listShipmentValues(record, fleet, context).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </ListCard>
      <StopList stops={record.stops} />
      <DocumentCard documents={record.documents} />
      {record.sensorRecords.map(({ kind, ...sensorRecord }, index) => (
        <Column key={index} gap="md">
          <ListCard title={joinDetails(sensorRecord.sensor.name, t(`sensors.kinds.${kind}`))}>
            {listSensorValues(sensorRecord, kind, context).map(([label, value]) => (
              <ValueRow key={label} label={label} value={value} />
            ))}
          </ListCard>
          {kind === 'temp' && (
            <SensorChart record={sensorRecord} kind={kind} thresholds={{ minimum: null, maximum: null }} />
          )}
        </Column>
      ))}
    </>
  );
}

export function ShipmentPage({ number }: { number: string }): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(shipmentRoutes.get, { query: { number } });
  const sharing = useShipmentSharing();
  const footer = query.data && (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        icon="share-outline"
        label={t('common.sharePdf')}
        isBusy={sharing.isRunning}
        onPress={() => sharing.run(query.data)}
      />
    </>
  );
  return (
    <ScreenLayout title={number} subtitle={t('shipments.record')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{(record) => <ShipmentDetails record={record} />}</QueryView>
    </ScreenLayout>
  );
}
