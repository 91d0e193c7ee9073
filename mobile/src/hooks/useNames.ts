import { getFullName } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import type { Option } from './types';
import { useFleet } from './useCompanyState';

interface Names {
  getDriverName(driverId: string | null): string;
  getUnitNumber(vehicleId: string): string;
  getTruckName(vehicleId: string): string;
}

// One index per list, shared by every row of every screen.
const indexByList = new WeakMap<object, Map<string, number>>();

function findById<Item extends { id: string }>(items: Item[], id: string | null): Item | undefined {
  const indexById = indexByList.get(items) ?? new Map(items.map((item, index) => [item.id, index]));
  indexByList.set(items, indexById);
  return items[indexById.get(id ?? '') ?? -1];
}

/** Looks up display names in the fleet. */
export function useNames(): Names {
  const { t } = useTranslation();
  const { drivers, vehicles } = useFleet();
  const getUnitNumber = (vehicleId: string): string => findById(vehicles, vehicleId)?.unitNumber ?? '';
  return {
    getDriverName(driverId) {
      const driver = findById(drivers, driverId);
      return driver ? getFullName(driver) : t('drivers.unknown');
    },
    getUnitNumber,
    getTruckName: (vehicleId) => t('vehicles.truck', { unitNumber: getUnitNumber(vehicleId) }),
  };
}

export function useDriverOptions(): Option<string>[] {
  return useFleet().drivers.map((driver) => ({ value: driver.id, label: getFullName(driver) }));
}
