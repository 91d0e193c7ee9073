import { dvirRoutes, type Defect } from '@dutyline/core';
import type { QueryState } from '../components/common';
import { DEFECT_TOPICS, readVehicleDefects } from '../lib/dvir/defects';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useOwnRecords, type OwnRecord } from './useOwnRecords';

export function useOwnDvirs(): QueryState<OwnRecord<'dvir'>[]> {
  const driverId = useAccount().user.id;
  return useOwnRecords('dvir', (sendRequest) => sendRequest(dvirRoutes.list, { query: { driverId } }));
}

export function useVehicleDefects(vehicleId: string | null | undefined): Defect[] {
  const account = useAccount();
  const snapshotDefects = account.defects.filter((defect) => defect.vehicleId === vehicleId);
  return (
    useLocalQuery(['defects', vehicleId, snapshotDefects], DEFECT_TOPICS, (reader) =>
      readVehicleDefects(reader, account, vehicleId),
    ).data ?? []
  );
}
