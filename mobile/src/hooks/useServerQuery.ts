import { SECOND_MS, type RouteContract, type RouteInput, type RouteResponse } from '@dutyline/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { RequestSender } from '../api/sendRequest';
import { useAccount } from './useAccount';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useRequestSender(): RequestSender {
  return useServices().tokens.createSender(useAccount().user.id);
}

/** Returns a sender for requests that change data. It resolves after the company state and the visible queries have reloaded. */
export function useMutationSender(): RequestSender {
  const { queryClient, sync } = useServices();
  const sendRequest = useRequestSender();
  return async (route, input) => {
    const response = await sendRequest(route, input);
    await Promise.all([queryClient.invalidateQueries({ queryKey: ['server'] }), sync.pullNow()]);
    return response;
  };
}

/** A query polls only while its screen is visible, and reloads when the user returns to that screen. */
function useServerQueryOptions(
  name: string,
  input: unknown,
): { queryKey: unknown[]; refetchInterval: number; subscribed: boolean } {
  return {
    queryKey: ['server', useAccount().user.id, name, input],
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsScreenVisible(),
  };
}

export function useServerQuery<Route extends RouteContract>(
  route: Route,
  input: RouteInput<Route>,
  { isEnabled = true } = {},
): UseQueryResult<RouteResponse<Route>> {
  const sendRequest = useRequestSender();
  return useQuery({
    ...useServerQueryOptions(route.path, input),
    queryFn: () => sendRequest(route, input),
    enabled: isEnabled,
  });
}

type PagedRoute = RouteContract & { response: z.ZodType<{ items: unknown[]; nextOffset: number | null }> };

/** Reads a paginated route. `data` holds the items of all loaded pages. */
export function usePagedServerQuery<Route extends PagedRoute>(
  route: Route,
  buildInput: (offset: number) => RouteInput<Route>,
): UseInfiniteQueryResult<RouteResponse<Route>['items']> {
  const sendRequest = useRequestSender();
  return useInfiniteQuery({
    ...useServerQueryOptions(route.path, { firstPage: buildInput(0) }),
    queryFn: ({ pageParam }) => sendRequest(route, buildInput(pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
