import { maintenanceRoutes } from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../../src/components/common';
import { MaintenanceHistory } from '../../../../src/components/maintenance/MaintenanceHistory';
import { useServerQuery } from '../../../../src/hooks/useServerQuery';
import { useAsset } from '../../../../src/hooks/useVehicles';

export default function MaintenanceHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const asset = useAsset(id);
  const query = useServerQuery(maintenanceRoutes.get, { params: { id }, query: {} });
  if (!asset) return <Redirect href="/" />;
  return (
    <QueryScreen title={t('maintenance.history')} query={query}>
      {(maintenance) => <MaintenanceHistory asset={asset} maintenance={maintenance} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
