import { SECOND_MS } from '@dutyline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocationFix } from '../adapters/types';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** Reads the phone's position while the component is mounted. `data` is null without permission or a valid fix. */
export function useCurrentFix(): UseQueryResult<LocationFix | null> {
  const { adapters } = useServices();
  const { status } = usePermission('location');
  return useQuery({
    queryKey: ['locationFix', status],
    queryFn: () => (status === 'granted' ? adapters.location.getCurrentFix() : null),
    enabled: status !== undefined,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}
