import {
  accountSchema,
  canDrive,
  createStoredReader,
  RefusalError,
  snapshotRoute,
  userClaimsSchema,
  type Account,
  type FeedCursor,
} from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { SerialQueue } from '../../utils/SerialQueue';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { PinStore } from '../pin/PinStore';
import { countQueueRows } from '../records/queueRows';
import type { AppClock } from '../time/AppClock';
import { extractAlerts, extractFleet, extractServerInfo, type CompanyCache } from './CompanyCache';
import { getFeedCursor, getLogCompleteSince } from './feedCursor';
import {
  closeEndedSession,
  INITIAL_SESSION,
  listAccounts,
  removeAccount,
  replaceAccount,
  type EndedSession,
  type SessionPreferences,
  type SessionState,
} from './sessionState';
import type { TokenStore } from './TokenStore';

/** A larger fleet arrives in pages after the sign-in, so that signing in works on a weak signal. */
const MAX_SNAPSHOT_VEHICLE_COUNT = 100;

const readStoredAccount = createStoredReader(accountSchema.nullable());

// In SQLite, not in secure storage, so that a locked phone still knows who is signed in.
export const storedSession = new StoredValue('session', {
  readStored: (state: SessionState): SessionState => ({
    ...INITIAL_SESSION,
    ...state,
    account: readStoredAccount(state.account),
    coDriverAccount: readStoredAccount(state.coDriverAccount),
  }),
});

interface SessionDependencies {
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  pins: PinStore;
  tokens: TokenStore;
  /** Resolves to true while the ELD can still add events to the user's log. */
  canRecordForUser(userId: string): Promise<boolean>;
  isDriving(userId: string): Promise<boolean>;
}

/** Who is signed in on this phone. Signing out deletes no record. */
export class Session {
  readonly store = createStore<SessionState>(() => INITIAL_SESSION);
  private readonly updateQueue = new SerialQueue();

  constructor(private readonly dependencies: SessionDependencies) {
    dependencies.tokens.subscribeToRejections((userId, code) =>
      this.endSession({ userId, isDeactivated: code === 'account_deactivated' }),
    );
  }

  async restoreState(): Promise<void> {
    const { companyCache, database } = this.dependencies;
    const state = (await storedSession.read(database)) ?? INITIAL_SESSION;
    await companyCache.restoreState(listAccounts(state).map(({ user }) => user.id));
    this.store.setState(state);
  }

  async signIn(token: string): Promise<void> {
    const account = await this.openAccount(token);
    await this.updateState(() => ({ account, operatorId: account.user.id, isExpired: false, isDeactivated: false }));
  }

  /** Signs a second driver in beside the present one, and shows the new driver's records. */
  async signInCoDriver(token: string, presentAccount: Account): Promise<void> {
    const { sub, companyId, role } = userClaimsSchema.parse(jwtDecode(token));
    if (sub === presentAccount.user.id || companyId !== presentAccount.company.id || !canDrive(role)) {
      throw new RefusalError('invalid_co_driver', 'the co-driver must be another driver of the same company');
    }
    const account = await this.openAccount(token);
    await this.updateState((state) => ({
      account,
      coDriverAccount: state.account,
      operatorId: presentAccount.user.id,
    }));
  }

  /** Shows the other signed-in driver's records. It does not change who drives. */
  switchToCoDriver(): Promise<void> {
    return this.updateState(({ account, coDriverAccount }) =>
      coDriverAccount ? { account: coDriverAccount, coDriverAccount: account } : {},
    );
  }

  async signOut(userId: string): Promise<void> {
    await this.updateState((state) => ({
      ...removeAccount(state, userId),
      uploadingUserIds: [...state.uploadingUserIds, userId],
    }));
    await this.dependencies.companyCache.clearUser(userId);
    await this.deleteUnusedTokens();
  }

  setPreferences(changes: Partial<SessionPreferences>): Promise<void> {
    return this.updateState(() => changes);
  }

  updateAccount(account: Account): Promise<void> {
    return this.updateState((state) => replaceAccount(state, account));
  }

  /** Replaces a signed-in user's company state. Resolves to the cursor from which the feed continues. */
  async reloadSnapshot(userId: string): Promise<FeedCursor> {
    const { account, cursor } = await this.pullSnapshot(userId);
    await this.updateAccount(account);
    return cursor;
  }

  /** Signs out each user whose session the server has ended, unless they are driving and so need their clocks. */
  async closeEndedSessions(): Promise<void> {
    const { companyCache, isDriving } = this.dependencies;
    for (const endedSession of this.store.getState().endedSessions) {
      if (await isDriving(endedSession.userId)) continue;
      await this.updateState((state) => closeEndedSession(state, endedSession));
      await companyCache.clearUser(endedSession.userId);
    }
  }

  /** Deletes the token of each signed-out user who has nothing left to upload. */
  deleteUnusedTokens(): Promise<void> {
    const { database, tokens, canRecordForUser } = this.dependencies;
    return this.updateState(async (state) => {
      const uploadingUserIds: string[] = [];
      for (const userId of state.uploadingUserIds) {
        const isRecording = await canRecordForUser(userId);
        const { localCount } = await countQueueRows(database, userId);
        if (isRecording || localCount > 0) uploadingUserIds.push(userId);
        else await tokens.deleteToken(userId);
      }
      return { uploadingUserIds };
    });
  }

  private async openAccount(token: string): Promise<Account> {
    const { sub: userId } = userClaimsSchema.parse(jwtDecode(token));
    await this.updateState(({ uploadingUserIds, endedSessions }) => ({
      uploadingUserIds: uploadingUserIds.filter((id) => id !== userId),
      endedSessions: endedSessions.filter((session) => session.userId !== userId),
    }));
    const { database, tokens } = this.dependencies;
    await tokens.saveToken(userId, token);
    const { account } = await this.pullSnapshot(userId);
    // The driver can have used another phone since, so the clocks wait for the recent days.
    await database.runTransaction((transaction) => getLogCompleteSince(userId).write(transaction, null));
    return account;
  }

  private async pullSnapshot(userId: string): Promise<{ account: Account; cursor: FeedCursor }> {
    const { clock, companyCache, database, pins, tokens } = this.dependencies;
    const query = { maxVehicleCount: MAX_SNAPSHOT_VEHICLE_COUNT };
    const savePulledPin = await pins.prepareForPull(userId);
    const snapshot = await clock.synchronizeWith(() => tokens.createSender(userId)(snapshotRoute, { query }));

    await savePulledPin(snapshot.inspectionPin);
    if (snapshot.renewedToken) await tokens.saveToken(userId, snapshot.renewedToken);
    await companyCache.saveFleet(userId, extractFleet(snapshot));
    await companyCache.saveAlerts(userId, extractAlerts(snapshot));
    await companyCache.saveServerInfo(extractServerInfo(snapshot));

    const storedCursor = getFeedCursor(userId);
    const logRevision = (await storedCursor.read(database))?.logRevision ?? 0;
    const cursor = { fleetRevision: snapshot.fleetRevision, logRevision };
    await database.runTransaction((transaction) => storedCursor.write(transaction, cursor));
    return { account: { user: snapshot.user, company: snapshot.company }, cursor };
  }

  private async endSession(endedSession: EndedSession): Promise<void> {
    await this.updateState((state) => {
      const isSignedIn = listAccounts(state).some(({ user }) => user.id === endedSession.userId);
      const otherSessions = state.endedSessions.filter(({ userId }) => userId !== endedSession.userId);
      return isSignedIn ? { endedSessions: [...otherSessions, endedSession] } : {};
    });
    await this.closeEndedSessions();
  }

  /** Publishes a change even when storing it fails, so that a full disk cannot block inspection mode. */
  private updateState(
    getChanges: (state: SessionState) => Partial<SessionState> | Promise<Partial<SessionState>>,
  ): Promise<void> {
    return this.updateQueue.runTask(async () => {
      const previousState = this.store.getState();
      const state = { ...previousState, ...(await getChanges(previousState)) };
      if (isDeepEqual(state, previousState)) return;
      await this.dependencies.database
        .runTransaction((transaction) => storedSession.write(transaction, state))
        .finally(() => this.store.setState(state));
    });
  }
}
