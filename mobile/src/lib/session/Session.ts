import { canDrive, RefusalError, snapshotRoute, snapshotSchema, userClaimsSchema, type Snapshot } from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import type { AppClock } from '../AppClock';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { isLoggedInToEld } from '../duty-tracking/storedDutyState';
import type { PinStore } from '../pin/PinStore';
import { SerialQueue } from '../serialQueue';
import { countQueueRows } from '../sync/queueRows';
import {
  INITIAL_SESSION,
  removeAccount,
  replaceAccount,
  type SessionPreferences,
  type SessionState,
} from './sessionState';
import type { TokenStore } from './TokenStore';

// In SQLite, not in secure storage, so that a locked phone still knows who is signed in.
const storedSession = new StoredValue<SessionState>('session');

/** Who is signed in on this phone. Signing out deletes no record. */
export class Session {
  readonly store = createStore<SessionState>(() => INITIAL_SESSION);
  private readonly updateQueue = new SerialQueue();
  private readonly refreshQueue = new SerialQueue();

  constructor(
    private readonly database: LocalDatabase,
    private readonly tokens: TokenStore,
    private readonly pins: PinStore,
    private readonly clock: AppClock,
  ) {
    tokens.subscribeToRejections((ownerId) =>
      this.updateState((state) => ({
        ...removeAccount(state, ownerId),
        isExpired: state.isExpired || state.account?.user.id === ownerId,
      })),
    );
  }

  async restoreState(): Promise<void> {
    const state = await storedSession.read(this.database);
    // Parsing adds the defaults of fields that are newer than the stored snapshot.
    const { parse } = snapshotSchema.nullable();
    if (state)
      this.store.setState({ ...state, account: parse(state.account), coDriverAccount: parse(state.coDriverAccount) });
  }

  async signIn(token: string): Promise<void> {
    const account = await this.openAccount(token);
    await this.updateState(() => ({ account, operatorId: account.user.id, isExpired: false }));
  }

  /** Signs a second driver in beside the present one, and shows the new driver's records. */
  async signInCoDriver(token: string, presentAccount: Snapshot): Promise<void> {
    const { sub, companyId, role } = userClaimsSchema.parse(jwtDecode(token));
    if (sub === presentAccount.user.id || companyId !== presentAccount.company.id || !canDrive(role)) {
      throw new RefusalError('invalid_co_driver', 'the co-driver must be another driver of the same company');
    }
    const account = await this.openAccount(token);
    await this.updateState((state) => ({ account, coDriverAccount: state.account }));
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
    await this.deleteUnusedTokens();
  }

  setPreferences(changes: Partial<SessionPreferences>): Promise<void> {
    return this.updateState(() => changes);
  }

  /** Refreshes run in turn, so that a slow response cannot replace a newer snapshot. */
  refreshSnapshot(userId: string): Promise<void> {
    return this.refreshQueue.runTask(async () => {
      const snapshot = await this.fetchSnapshot(userId);
      await this.updateState((state) => replaceAccount(state, snapshot));
    });
  }

  /** Deletes the token of each signed-out user who has nothing left to upload. */
  deleteUnusedTokens(): Promise<void> {
    return this.updateState(async (state) => {
      const uploadingUserIds: string[] = [];
      for (const userId of state.uploadingUserIds) {
        const isRecording = await isLoggedInToEld(this.database, userId);
        const { localCount } = await countQueueRows(this.database, userId);
        if (isRecording || localCount > 0) uploadingUserIds.push(userId);
        else await this.tokens.deleteToken(userId);
      }
      return { uploadingUserIds };
    });
  }

  private async openAccount(token: string): Promise<Snapshot> {
    const { sub: userId } = userClaimsSchema.parse(jwtDecode(token));
    await this.updateState(({ uploadingUserIds }) => ({
      uploadingUserIds: uploadingUserIds.filter((id) => id !== userId),
    }));
    await this.tokens.saveToken(userId, token);
    return this.fetchSnapshot(userId);
  }

  private async fetchSnapshot(userId: string): Promise<Snapshot> {
    const sendRequest = this.tokens.createSender(userId);
    const {
      renewedToken,
      serverTime: _serverTime,
      inspectionPin: _inspectionPin,
      ...snapshot
    } = await this.pins.synchronizeWith(userId, () => this.clock.synchronizeWith(() => sendRequest(snapshotRoute, {})));
    if (renewedToken) await this.tokens.saveToken(userId, renewedToken);
    return snapshot;
  }

  /** Publishes a change even when storing it fails, so that a full disk cannot block inspection mode. */
  private updateState(
    getChanges: (state: SessionState) => Partial<SessionState> | Promise<Partial<SessionState>>,
  ): Promise<void> {
    return this.updateQueue.runTask(async () => {
      const previousState = this.store.getState();
      const state = { ...previousState, ...(await getChanges(previousState)) };
      if (JSON.stringify(state) === JSON.stringify(previousState)) return;
      await this.database
        .runTransaction((transaction) => storedSession.write(transaction, state))
        .finally(() => this.store.setState(state));
    });
  }
}
