import { allowsAccessLevel, type RouteContract } from '@dutyline/core';
import { useAccount } from './useAccount';

/** Returns a function that tells whether the signed-in user's access level includes a route, so that screens offer only what works. */
export function useCanCall(): (route: RouteContract) => boolean {
  const { accessLevel } = useAccount().user;
  return (route) => allowsAccessLevel(route, accessLevel);
}
