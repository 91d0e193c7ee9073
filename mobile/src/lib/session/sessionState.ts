import { canDrive, type Account } from '@dutyline/core';

export interface SessionPreferences {
  ownerMode: 'drive' | 'manage';
  /** Which of two signed-in drivers is at the wheel. */
  operatorId: string | null;
  isInspecting: boolean;
  /** True when a co-driver's sign-out exposed the other driver's records. That driver's PIN clears it. */
  isLocked: boolean;
}

export interface SessionState extends SessionPreferences {
  /** The user whose screens are shown. */
  account: Account | null;
  coDriverAccount: Account | null;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
  /** Signed-out users whose tokens are kept until their records are uploaded. */
  uploadingUserIds: string[];
}

export const INITIAL_SESSION: SessionState = {
  account: null,
  coDriverAccount: null,
  ownerMode: 'drive',
  operatorId: null,
  isLocked: false,
  isInspecting: false,
  isExpired: false,
  uploadingUserIds: [],
};

/** Lists the signed-in users, with the one at the wheel first. */
export function listAccounts({ account, coDriverAccount, operatorId }: SessionState): Account[] {
  const accounts = [account, coDriverAccount].filter((candidate) => candidate !== null);
  return coDriverAccount?.user.id === operatorId ? accounts.reverse() : accounts;
}

export function listDriverAccounts(state: SessionState): Account[] {
  return listAccounts(state).filter(({ user }) => canDrive(user.role));
}

export function removeAccount({ account, coDriverAccount }: SessionState, userId: string): Partial<SessionState> {
  if (account?.user.id === userId)
    return { account: coDriverAccount, coDriverAccount: null, isInspecting: false, isLocked: coDriverAccount !== null };
  return coDriverAccount?.user.id === userId ? { coDriverAccount: null } : {};
}

export function replaceAccount({ account, coDriverAccount }: SessionState, newAccount: Account): Partial<SessionState> {
  if (account?.user.id === newAccount.user.id) return { account: newAccount };
  return coDriverAccount?.user.id === newAccount.user.id ? { coDriverAccount: newAccount } : {};
}
