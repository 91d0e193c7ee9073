import { getLogSettings, getTimezoneAt, type LogSettings, type User } from '@dutyline/core';
import { createContext, useContext, useMemo } from 'react';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Set on a manager's screens that show one driver's log. */
export const ViewedDriverContext = createContext<User | undefined>(undefined);

/** The log days and rules of the viewed driver, or else of the signed-in user. */
export function useLogSettings(): LogSettings {
  const { user: signedInUser, company } = useAccount();
  const user = useContext(ViewedDriverContext) ?? signedInUser;
  return useMemo(() => getLogSettings({ user, company }), [user, company]);
}

/** The present time zone of that user's home terminal. */
export function useTimezone(): string {
  return getTimezoneAt(useServices().clock.now(), useLogSettings());
}
