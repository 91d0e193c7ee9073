import { maintenanceRoutes } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../hooks/useNames';
import { useServerQuery } from '../../hooks/useServerQuery';
import { QueryView, RecordList, ScreenLayout } from '../common';
import { ServiceRow } from './ServiceRow';

export function DueServicesPage(): ReactNode {
  const { t } = useTranslation();
  const { getAssetName } = useNames();
  const query = useServerQuery(maintenanceRoutes.listDue, {});
  return (
    <ScreenLayout scrolls={false} title={t('maintenance.title')}>
      <QueryView query={query}>
        {({ items }) => (
          <RecordList
            items={[
              ...items.filter(({ state }) => state === 'overdue'),
              ...items.filter(({ state }) => state !== 'overdue'),
            ]}
            getKey={({ id }) => id}
            renderRow={(service) => (
              <ServiceRow
                service={service}
                assetName={getAssetName(service.vehicleId)}
                onPress={() => router.push(`/manager/vehicles/${service.vehicleId}`)}
              />
            )}
            emptyState={{
              icon: 'build-outline',
              title: t('maintenance.nothingDue'),
              text: t('maintenance.nothingDueText'),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
