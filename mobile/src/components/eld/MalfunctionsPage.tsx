import { describeMalfunction, joinDetails, malfunctionRoutes, type Malfunction } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useDriverLogDates } from '../../hooks/useLogDate';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { ListRow, PagedRecordList, ScreenLayout } from '../common';

export function MalfunctionsPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getDriverLogDate = useDriverLogDates();
  const { getDriverName, getTruckName } = useNames();
  const query = usePagedServerQuery(malfunctionRoutes.list, (offset) => ({ query: { offset } }));

  const renderRow = ({ faultCode, vehicleId, driverId, startAt, clearedAt }: Malfunction): ReactElement => (
    <ListRow
      icon="hardware-chip-outline"
      iconColor={clearedAt ? COLOR.secondaryText : COLOR.error}
      title={describeMalfunction(t, faultCode)}
      detail={joinDetails(
        vehicleId && getTruckName(vehicleId),
        driverId && getDriverName(driverId),
        formatter.formatDateTime(startAt),
        clearedAt ? t('eld.clearedAt', { time: formatter.formatDateTime(clearedAt) }) : t('eld.repairDue'),
      )}
      onPress={
        driverId
          ? () => router.push(`/manager/drivers/${driverId}/logs?date=${getDriverLogDate(driverId, startAt)}`)
          : undefined
      }
    />
  );

  return (
    <ScreenLayout scrolls={false} title={t('eld.malfunctions')}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={renderRow}
        emptyState={{ icon: 'checkmark-done-outline', title: t('alerts.allClear'), text: t('eld.noMalfunctions') }}
      />
    </ScreenLayout>
  );
}
