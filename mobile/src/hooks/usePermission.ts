import { SECOND_MS } from '@dutyline/core';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { AppAdapters, PermissionName, PermissionStatus } from '../adapters/types';
import {
  listRecordingConditions,
  RECORDING_PERMISSIONS,
  type RecordingCondition,
} from '../lib/background/recordingConditions';
import { useServices } from './useServices';

/** The phone's quick settings change a switch without taking the app off the screen. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

interface PermissionState {
  /** Undefined while it is being read. It is read again when the user returns from Settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

function buildPermissionQuery({ permissions }: AppAdapters, name: PermissionName): UseQueryOptions<PermissionStatus> {
  return { queryKey: ['permission', name], queryFn: () => permissions[name].getStatus(), gcTime: 0 };
}

/** Returns a function that asks the system for a permission. */
export function usePermissionRequest(): (name: PermissionName) => Promise<PermissionStatus> {
  const { adapters, backgroundService, queryClient } = useServices();
  return async (name) => {
    const status = await adapters.permissions[name].request();
    // One request can also grant a related permission.
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: ['permission'] }),
      backgroundService.restartService(),
    ]);
    return status;
  };
}

export function usePermission(name: PermissionName): PermissionState {
  const { data: status } = useQuery(buildPermissionQuery(useServices().adapters, name));
  const requestPermission = usePermissionRequest();
  return {
    status,
    async requestPermission() {
      await requestPermission(name);
    },
  };
}

export function useRecordingConditions(): RecordingCondition[] {
  const { adapters, backgroundService, engineLink } = useServices();
  const { unit, isConnected } = useStore(engineLink.store);
  const results = useQueries({
    queries: RECORDING_PERMISSIONS.map((name) => ({
      ...buildPermissionQuery(adapters, name),
      refetchInterval: REFETCH_INTERVAL_MS,
    })),
  });
  return listRecordingConditions({
    ...useStore(backgroundService.store),
    statusByName: Object.fromEntries(RECORDING_PERMISSIONS.map((name, index) => [name, results[index]?.data])),
    isPaired: unit !== undefined,
    isConnected,
  });
}
