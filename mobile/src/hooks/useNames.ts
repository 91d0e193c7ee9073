import { getFullName } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import type { Option } from '../components/common';
import { useAccount } from './useAccount';

interface Names {
  getDriverName(driverId: string | null): string;
  getTruckName(vehicleId: string): string;
}

/** Looks up display names in the snapshot. */
export function useNames(): Names {
  const { t } = useTranslation();
  const { drivers, vehicles } = useAccount();
  return {
    getDriverName(driverId) {
      const driver = drivers.find(({ id }) => id === driverId);
      return driver ? getFullName(driver) : t('drivers.unknown');
    },
    getTruckName: (vehicleId) =>
      t('vehicles.truck', { unitNumber: vehicles.find(({ id }) => id === vehicleId)?.unitNumber ?? '' }),
  };
}

export function useDriverOptions(): Option<string>[] {
  return useAccount().drivers.map((driver) => ({ value: driver.id, label: getFullName(driver) }));
}
