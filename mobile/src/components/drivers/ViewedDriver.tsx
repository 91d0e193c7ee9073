import { driverRoutes, type User } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { ViewedDriverContext } from '../../hooks/useLogSettings';
import { useServerQuery } from '../../hooks/useServerQuery';
import { QueryScreen } from '../common';

/** Shows `children` in the log days and the time zone of the driver whom the route's `id` names. */
export function ViewedDriver({ children }: { children: (driver: User) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedDriver = useFleet().drivers.find((driver) => driver.id === id);
  // A large fleet arrives in pages, so a link can name a driver whom the phone does not have yet.
  const query = useServerQuery(driverRoutes.get, { params: { id } }, { isEnabled: !storedDriver });
  const driver = storedDriver ?? query.data?.driver;
  return (
    <ViewedDriverContext value={driver}>
      <QueryScreen title={t('roles.driver')} query={{ ...query, data: driver }}>
        {children}
      </QueryScreen>
    </ViewedDriverContext>
  );
}
