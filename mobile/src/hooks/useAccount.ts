import type { Snapshot } from '@dutyline/core';
import { createContext, useContext } from 'react';

export const AccountContext = createContext<Snapshot | null>(null);

/** Returns the signed-in user with the last known state of their company. */
export function useAccount(): Snapshot {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called inside SignedInStack');
  return account;
}
