import { safetyRoutes } from '@dutyline/core';
import type { QueryState } from '../components/common';
import { useAccount } from './useAccount';
import { useOwnRecords, type OwnRecord } from './useOwnRecords';

export function useOwnSafetyEvents(): QueryState<OwnRecord<'safetyEvent'>[]> {
  const driverId = useAccount().user.id;
  return useOwnRecords('safetyEvent', (sendRequest) => sendRequest(safetyRoutes.list, { query: { driverId } }));
}
