import { blocksDriving, trailerRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { DetailRow, RecordList } from '../common';
import { DefectBadge } from '../dvir/DefectBadge';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { AssetListFooter } from './AssetListFooter';
import { AssetPage } from './AssetPage';
import { useTrailerLocationText } from './trailerLocations';

export function TrailerList(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { trailers, defects } = useFleet();
  const describeLocation = useTrailerLocationText();
  const query = useServerQuery(trailerRoutes.listLocations, {});
  const locationTextById = new Map(query.data?.items.map((location) => [location.id, describeLocation(location)]));
  const unsafeIds = new Set(defects.filter(blocksDriving).map(({ vehicleId }) => vehicleId));
  return (
    <>
      <StaleDataNotice />
      <RecordList
        items={trailers.filter(({ deleted }) => !deleted)}
        getKey={({ id }) => id}
        renderRow={({ id, unitNumber }) => (
          <DetailRow
            icon="cube-outline"
            title={t('equipment.trailer', { trailerNumbers: unitNumber })}
            detail={locationTextById.get(id)}
            trailing={unsafeIds.has(id) && <DefectBadge state="open" isUnsafe />}
            href={`/manager/vehicles/${id}`}
            element={<AssetPage id={id} />}
          />
        )}
        emptyState={{
          icon: 'cube-outline',
          title: t('trailers.empty'),
          text: t('trailers.emptyText'),
          action: { label: t('trailers.add'), onPress: () => router.push('/manager/vehicles/new-trailer') },
        }}
        footer={<AssetListFooter kind="trailer" />}
        onRefresh={() => Promise.all([sync.pullNow(), query.refetch()])}
      />
    </>
  );
}
