import { useQuery } from '@tanstack/react-query';
import type { PermissionName, PermissionStatus } from '../adapters/types';
import { useServices } from './useServices';

interface PermissionState {
  /** Undefined while it is being read. It is read again when the user returns from Settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function usePermission(name: PermissionName): PermissionState {
  const { adapters, locationTracker, queryClient } = useServices();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => adapters.permissions[name].getStatus(), gcTime: 0 });
  const requestPermission = async (): Promise<void> => {
    queryClient.setQueryData(queryKey, await adapters.permissions[name].request());
    // One request can also grant a related permission.
    await Promise.all([queryClient.invalidateQueries({ queryKey: ['permission'] }), locationTracker.retryNow()]);
  };
  return { status, requestPermission };
}
