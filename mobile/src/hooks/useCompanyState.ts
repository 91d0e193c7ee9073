import { EMPTY_FLEET, NO_ALERTS, SECOND_MS, type Fleet, type ManagerAlerts, type ServerInfo } from '@dutyline/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';
import { useSessionState } from './useSessionState';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The signed-in user's copy of the company's vehicles, drivers, devices and defects. It works offline. */
export function useFleet(): Fleet {
  const userId = useAccount().user.id;
  return useStore(useServices().companyCache.store, ({ fleetByUserId }) => fleetByUserId[userId] ?? EMPTY_FLEET);
}

export function useManagerAlerts(): ManagerAlerts {
  const userId = useAccount().user.id;
  return useStore(useServices().companyCache.store, ({ alertsByUserId }) => alertsByUserId[userId] ?? NO_ALERTS);
}

export function useServerInfo(): ServerInfo {
  return useStore(useServices().companyCache.store, ({ serverInfo }) => serverInfo);
}

/** Like `useFleet`, for a screen that shows sensor readings. The server does not signal those, so it pulls while visible. */
export function useRefreshedFleet(): Fleet {
  const { sync } = useServices();
  useQuery({
    queryKey: ['fleetRefresh'],
    refetchInterval: REFRESH_INTERVAL_MS,
    subscribed: useIsScreenVisible(),
    async queryFn() {
      await sync.pullNow();
      return null;
    },
  });
  return useFleet();
}

/** True for an owner who is the company's only active driver, and so has no use for an office's features. It needs no sign-in. */
export function useIsOwnerOperator(): boolean {
  const user = useSessionState().account?.user;
  return useStore(useServices().companyCache.store, ({ fleetByUserId }) => {
    if (user?.role !== 'owner') return false;
    const { drivers } = fleetByUserId[user.id] ?? EMPTY_FLEET;
    return !drivers.some(({ id, active }) => active && id !== user.id);
  });
}

/** Reloads a query when the feed reports a change of the company's findings or messages. */
export function useRefetchOnAlerts(refetch: () => Promise<unknown>): void {
  const { store } = useServices().companyCache;
  const isVisible = useIsScreenVisible();
  useEffect(
    () =>
      store.subscribe(({ alertsByUserId }, previous) => {
        if (isVisible && alertsByUserId !== previous.alertsByUserId) void refetch();
      }),
    [store, isVisible, refetch],
  );
}
