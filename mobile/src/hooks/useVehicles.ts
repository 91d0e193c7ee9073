import { joinDetails, listAssets, type Asset, type Vehicle } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import type { Option } from '../utils/Option';
import { useFleet } from './useCompanyState';
import { useEquipment } from './useDutyView';

/** Also finds a deleted vehicle, which old records still name. */
export function useVehicle(vehicleId: string | null | undefined): Vehicle | undefined {
  return useFleet().vehicles.find((vehicle) => vehicle.id === vehicleId);
}

export function useAsset(assetId: string): Asset | undefined {
  return listAssets(useFleet()).find(({ id }) => id === assetId);
}

export function useActiveVehicles(): Vehicle[] {
  return useFleet().vehicles.filter((vehicle) => !vehicle.deleted);
}

export function formatPlate({ baseJurisdiction, plate }: Vehicle): string {
  return `${baseJurisdiction} ${plate}`;
}

/** Lists the archived trucks last. Their fuel and miles can still belong on a return. */
export function useAllVehicleOptions(): Option<string>[] {
  const { t } = useTranslation();
  const activeOptions = useActiveVehicles().map((vehicle) => ({
    value: vehicle.id,
    label: t('vehicles.truck', { unitNumber: vehicle.unitNumber }),
    detail: formatPlate(vehicle),
  }));
  const archivedOptions = useFleet()
    .vehicles.filter(({ deleted }) => deleted)
    .map(({ id, unitNumber, vin }) => ({
      value: id,
      label: joinDetails(t('vehicles.truck', { unitNumber }), t('vehicles.archive')),
      detail: vin,
    }));
  return [...activeOptions, ...archivedOptions];
}

/** Lists the active trucks, and the form's `selectedId` even if it has been archived. */
export function useVehicleOptions(selectedId: string | null | undefined): Option<string>[] {
  const activeIds = new Set(useActiveVehicles().map(({ id }) => id));
  return useAllVehicleOptions().filter(({ value }) => activeIds.has(value) || value === selectedId);
}

/** Returns the selected truck, or the company's only one. */
export function useDefaultVehicleId(): string | undefined {
  const vehicles = useActiveVehicles();
  return useEquipment().vehicleId ?? (vehicles.length === 1 ? vehicles[0]?.id : undefined);
}
