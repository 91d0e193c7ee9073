import { joinDetails, sensorRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerQuery } from '../../hooks/useServerQuery';
import { LinkRow, ListCard } from '../common';

/** Links to the records of the sensors that were unpaired from a truck or a trailer. */
export function FormerSensors({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sensors = useServerQuery(sensorRoutes.listFormer, { params: { id: assetId } }).data?.items ?? [];
  if (sensors.length === 0) return null;
  return (
    <ListCard title={t('sensors.former')}>
      {sensors.map(({ id, kind, name, at }) => (
        <LinkRow
          key={`${id} ${kind}`}
          title={name}
          detail={joinDetails(t(`sensors.kinds.${kind}`), formatter.formatFullDateTime(at))}
          href={`/manager/sensors/${id}?kind=${kind}`}
        />
      ))}
    </ListCard>
  );
}
