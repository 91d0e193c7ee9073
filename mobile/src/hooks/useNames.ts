import { getFullName, type User } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import type { Option } from '../utils/Option';
import { useFleet } from './useCompanyState';

interface Names {
  findDriver(driverId: string | null): User | undefined;
  getDriverName(driverId: string | null): string;
  getUnitNumber(vehicleId: string): string;
  getTruckName(vehicleId: string): string;
  /** Names a truck or a trailer. `trailerNumber` names a trailer that is not in the fleet. */
  getAssetName(assetId: string, trailerNumber?: string | null): string;
}

// One index per list, shared by every row of every screen.
const indexByList = new WeakMap<object, Map<string, number>>();

function findById<Item extends { id: string }>(items: Item[], id: string | null): Item | undefined {
  const indexById = indexByList.get(items) ?? new Map(items.map((item, index) => [item.id, index]));
  indexByList.set(items, indexById);
  const index = id === null ? undefined : indexById.get(id);
  return index === undefined ? undefined : items[index];
}

/** Looks up display names in the fleet. */
export function useNames(): Names {
  const { t } = useTranslation();
  const { drivers, trailers, vehicles } = useFleet();
  const getUnitNumber = (vehicleId: string): string => findById(vehicles, vehicleId)?.unitNumber ?? '';
  const getTruckName = (vehicleId: string): string => t('vehicles.truck', { unitNumber: getUnitNumber(vehicleId) });
  return {
    findDriver: (driverId) => findById(drivers, driverId),
    getDriverName(driverId) {
      const driver = findById(drivers, driverId);
      return driver ? getFullName(driver) : t('drivers.unknown');
    },
    getUnitNumber,
    getTruckName,
    getAssetName(assetId, trailerNumber) {
      const trailerNumbers = findById(trailers, assetId)?.unitNumber ?? trailerNumber;
      return trailerNumbers ? t('equipment.trailer', { trailerNumbers }) : getTruckName(assetId);
    },
  };
}

export function useDriverOptions(): Option<string>[] {
  return useFleet().drivers.map((driver) => ({ value: driver.id, label: getFullName(driver) }));
}
