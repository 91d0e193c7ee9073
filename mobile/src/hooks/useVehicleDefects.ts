import type { Defect } from '@dutyline/core';
import { DEFECT_TOPICS, readVehicleDefects } from '../lib/defects/defects';
import { useFleet } from './useCompanyState';
import { useLocalQuery } from './useLocalQuery';

export function useVehicleDefects(vehicleId: string | null | undefined): Defect[] {
  const defects = useFleet().defects.filter((defect) => defect.vehicleId === vehicleId);
  return (
    useLocalQuery(['defects', vehicleId, defects], DEFECT_TOPICS, (reader) =>
      readVehicleDefects(reader, { defects }, vehicleId),
    ).data ?? []
  );
}
