import {
  describeRemainders,
  FULL_DATE,
  joinDetails,
  type Asset,
  type Maintenance,
  type ScheduledService,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { Button, ListCard, ListRow, ModalSheet, Row, ValueRow } from '../common';
import { ServiceRecordSheet } from './ServiceRecordSheet';
import { ServiceRow } from './ServiceRow';
import { ServiceScheduleSheet } from './ServiceScheduleSheet';

interface OpenSheet {
  name: 'details' | 'schedule' | 'record';
  service?: ScheduledService;
}

export function ServiceList({ asset, maintenance }: { asset: Asset; maintenance: Maintenance }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const service = sheet?.service;
  return (
    <ListCard title={t('maintenance.services')}>
      {maintenance.services.map((item) => (
        <ServiceRow key={item.id} service={item} onPress={() => setSheet({ name: 'details', service: item })} />
      ))}
      <ListRow icon="add" title={t('maintenance.add')} onPress={() => setSheet({ name: 'schedule' })} />
      {sheet?.name === 'details' && service && (
        <ModalSheet
          title={service.name}
          onClose={closeSheet}
          footer={
            <Row>
              <Button
                grows
                variant="secondary"
                label={t('common.edit')}
                onPress={() => setSheet({ name: 'schedule', service })}
              />
              <Button grows label={t('maintenance.log')} onPress={() => setSheet({ name: 'record', service })} />
            </Row>
          }
        >
          <ListCard>
            <ValueRow
              label={t(`maintenance.states.${service.state}`)}
              value={describeRemainders(service, { t, formatter }) || t('maintenance.noReading')}
            />
            <ValueRow
              label={t('maintenance.lastDone')}
              value={joinDetails(
                formatter.formatDate(service.lastService.date, FULL_DATE),
                service.lastService.odometer !== null && formatter.formatMiles(service.lastService.odometer),
              )}
            />
          </ListCard>
        </ModalSheet>
      )}
      {sheet?.name === 'schedule' && (
        <ServiceScheduleSheet asset={asset} meters={maintenance} service={service} onClose={closeSheet} />
      )}
      {sheet?.name === 'record' && service && (
        <ServiceRecordSheet
          asset={asset}
          maintenance={maintenance}
          initial={{ scheduleId: service.id, name: service.name }}
          onClose={closeSheet}
        />
      )}
    </ListCard>
  );
}
