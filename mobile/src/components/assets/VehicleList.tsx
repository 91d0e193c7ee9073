import { joinDetails } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { formatPlate, useActiveVehicles } from '../../hooks/useVehicles';
import { DetailRow, RecordList } from '../common';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { AssetListFooter } from './AssetListFooter';
import { AssetPage } from './AssetPage';

export function VehicleList(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <>
      <StaleDataNotice />
      <RecordList
        items={useActiveVehicles()}
        getKey={(vehicle) => vehicle.id}
        renderRow={(vehicle) => (
          <DetailRow
            icon="bus-outline"
            title={t('vehicles.truck', { unitNumber: vehicle.unitNumber })}
            detail={joinDetails(formatPlate(vehicle), vehicle.vin)}
            href={`/manager/vehicles/${vehicle.id}`}
            element={<AssetPage id={vehicle.id} />}
          />
        )}
        emptyState={{
          icon: 'bus-outline',
          title: t('vehicles.empty'),
          text: t('vehicles.emptyText'),
          action: { label: t('vehicles.add'), onPress: () => router.push('/manager/vehicles/new') },
        }}
        footer={<AssetListFooter kind="truck" />}
        onRefresh={() => sync.pullNow()}
      />
    </>
  );
}
