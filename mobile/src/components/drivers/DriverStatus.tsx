import { joinDetails, joinLines, type DriverSummary } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useServices } from '../../hooks/useServices';
import { Badge } from '../common';
import { StatusBadge } from '../status/StatusBadge';

export function useLastSyncText({ lastSyncedAt }: DriverSummary): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  return lastSyncedAt
    ? t('sync.lastSynced', { age: formatter.formatAge(lastSyncedAt, clock.now()) })
    : t('drivers.neverSynced');
}

export function DriverStatusBadge({ summary: { driver, currentStatus } }: { summary: DriverSummary }): ReactNode {
  const { t } = useTranslation();
  if (!driver.active) return <Badge label={t(driver.isDeleted ? 'account.deleted' : 'drivers.deactivated')} />;
  return currentStatus ? <StatusBadge status={currentStatus.status} /> : <Badge label={t('drivers.noLogs')} />;
}

export function useLocationText({ vehicleId, town, hoursReturnAt }: DriverSummary): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getTruckName } = useNames();
  return joinLines(
    joinDetails(vehicleId && getTruckName(vehicleId), town),
    hoursReturnAt !== null && t('drivers.hoursReturn', { time: formatter.formatDateTime(hoursReturnAt) }),
  );
}
