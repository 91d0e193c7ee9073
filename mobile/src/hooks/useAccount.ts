import type { Account } from '@dutyline/core';
import { createContext, useContext } from 'react';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user and their company's settings. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called inside SignedInStack');
  return account;
}
