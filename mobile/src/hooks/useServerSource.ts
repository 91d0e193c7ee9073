import { buildHttpRequest, type RouteContract, type RouteInput } from '@dutyline/core';
import type { MediaSource } from '../adapters/types';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns a function that gives the address and the token with which the platform downloads a route's file. */
export function useServerSource(): <Route extends RouteContract>(
  route: Route,
  input: RouteInput<Route>,
) => Promise<MediaSource> {
  const { adapters, tokens } = useServices();
  const { user } = useAccount();
  return async (route, input) => ({
    uri: adapters.httpClient.getUri({ url: buildHttpRequest(route, input).url }),
    headers: { Authorization: `Bearer ${await tokens.readToken(user.id)}` },
  });
}
