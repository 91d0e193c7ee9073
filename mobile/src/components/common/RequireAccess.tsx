import type { RouteContract } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useCanCall } from '../../hooks/useAccess';

/** Shows `children` only to a user whose access level includes `route`. */
export function RequireAccess({ route, children }: { route: RouteContract; children: ReactNode }): ReactNode {
  const canCall = useCanCall();
  return canCall(route) ? children : null;
}
