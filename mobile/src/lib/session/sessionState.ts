import { canDrive, type Account } from '@dutyline/core';

export interface SessionPreferences {
  ownerMode: 'drive' | 'manage';
  /** Which of two signed-in drivers operates the vehicle. */
  operatorId: string | null;
  isInspecting: boolean;
  /** True when a co-driver's sign-out exposed the other driver's records. That driver's PIN clears it. */
  isLocked: boolean;
}

/** A session that the server has ended. */
export interface EndedSession {
  userId: string;
  isDeactivated: boolean;
}

export interface SessionState extends SessionPreferences {
  /** The user whose screens are shown. */
  account: Account | null;
  coDriverAccount: Account | null;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
  /** True when it did so because a manager deactivated the user. */
  isDeactivated: boolean;
  /** These stay open on the phone until their user's drive is over. */
  endedSessions: EndedSession[];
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
  isDeactivated: false,
  endedSessions: [],
  uploadingUserIds: [],
};

/** Lists the signed-in users, with the operator first. */
export function listAccounts({ account, coDriverAccount, operatorId }: SessionState): Account[] {
  const accounts = [account, coDriverAccount].filter((candidate) => candidate !== null);
  return coDriverAccount?.user.id === operatorId ? accounts.reverse() : accounts;
}

export function listDriverAccounts(state: SessionState): Account[] {
  return listAccounts(state).filter(({ user }) => canDrive(user.role));
}

/** A remaining co-driver becomes the operator. */
export function removeAccount(state: SessionState, userId: string): SessionState {
  const remainingAccount = listAccounts(state).find(({ user }) => user.id !== userId) ?? null;
  const wasShown = state.account?.user.id === userId;
  if (!wasShown && state.coDriverAccount?.user.id !== userId) return state;
  return {
    ...state,
    account: remainingAccount,
    coDriverAccount: null,
    operatorId: remainingAccount?.user.id ?? null,
    isInspecting: state.isInspecting && !wasShown,
    isLocked: wasShown ? remainingAccount !== null : state.isLocked,
    endedSessions: state.endedSessions.filter((session) => session.userId !== userId),
  };
}

export function closeEndedSession(state: SessionState, { userId, isDeactivated }: EndedSession): SessionState {
  const wasShown = state.account?.user.id === userId;
  return removeAccount(wasShown ? { ...state, isExpired: true, isDeactivated } : state, userId);
}

export function replaceAccount({ account, coDriverAccount }: SessionState, newAccount: Account): Partial<SessionState> {
  if (account?.user.id === newAccount.user.id) return { account: newAccount };
  return coDriverAccount?.user.id === newAccount.user.id ? { coDriverAccount: newAccount } : {};
}
