import { snapshotRoute, snapshotSchema, userClaimsSchema, type Snapshot } from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import type { AppClock } from '../AppClock';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { SerialQueue } from '../serialQueue';
import { countQueueRows } from '../sync/queueRows';
import type { TokenStore } from './TokenStore';

export type OwnerMode = 'drive' | 'manage';

export interface SessionState {
  /** The signed-in user's last snapshot. */
  account: Snapshot | null;
  ownerMode: OwnerMode;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
  /** Signed-out users whose tokens are kept until their records are uploaded. */
  uploadingUserIds: string[];
}

const INITIAL_STATE: SessionState = { account: null, ownerMode: 'drive', isExpired: false, uploadingUserIds: [] };

// In SQLite, not in secure storage, so that a locked phone still knows who is signed in.
const storedSession = new StoredValue<SessionState>('session');

/** Who is signed in on this phone. Signing out deletes no record. */
export class Session {
  readonly store = createStore<SessionState>(() => INITIAL_STATE);
  private readonly updateQueue = new SerialQueue();

  constructor(
    private readonly database: LocalDatabase,
    private readonly tokens: TokenStore,
    private readonly clock: AppClock,
  ) {
    tokens.subscribeToRejections((ownerId) =>
      this.updateState(({ account }) => (account?.user.id === ownerId ? { account: null, isExpired: true } : {})),
    );
  }

  async restoreState(): Promise<void> {
    const state = await storedSession.read(this.database);
    // Parsing adds the defaults of fields that are newer than the stored snapshot.
    if (state) this.store.setState({ ...state, account: state.account && snapshotSchema.parse(state.account) });
  }

  async signIn(token: string): Promise<void> {
    const { sub: userId } = userClaimsSchema.parse(jwtDecode(token));
    await this.updateState(({ uploadingUserIds }) => ({
      uploadingUserIds: uploadingUserIds.filter((id) => id !== userId),
    }));
    await this.tokens.saveToken(userId, token);
    const account = await this.fetchSnapshot(userId);
    await this.updateState(() => ({ account, isExpired: false }));
  }

  async signOut(userId: string): Promise<void> {
    await this.updateState(({ uploadingUserIds }) => ({
      account: null,
      uploadingUserIds: [...uploadingUserIds, userId],
    }));
    await this.deleteUnusedTokens();
  }

  setOwnerMode(ownerMode: OwnerMode): Promise<void> {
    return this.updateState(() => ({ ownerMode }));
  }

  async refreshSnapshot(userId: string): Promise<void> {
    const snapshot = await this.fetchSnapshot(userId);
    await this.updateState(({ account }) => (account?.user.id === userId ? { account: snapshot } : {}));
  }

  /** Deletes the token of each signed-out user who has nothing left to upload. */
  deleteUnusedTokens(): Promise<void> {
    return this.updateState(async (state) => {
      const uploadingUserIds: string[] = [];
      for (const userId of state.uploadingUserIds) {
        const { localCount } = await countQueueRows(this.database, userId);
        if (localCount > 0) uploadingUserIds.push(userId);
        else await this.tokens.deleteToken(userId);
      }
      return { uploadingUserIds };
    });
  }

  private async fetchSnapshot(userId: string): Promise<Snapshot> {
    const sendRequest = this.tokens.createSender(userId);
    const {
      renewedToken,
      serverTime: _serverTime,
      ...snapshot
    } = await this.clock.synchronizeWith(() => sendRequest(snapshotRoute, {}));
    if (renewedToken) await this.tokens.saveToken(userId, renewedToken);
    return snapshot;
  }

  /** Stores a change before publishing it. An equal state causes no write and no render. */
  private updateState(
    getChanges: (state: SessionState) => Partial<SessionState> | Promise<Partial<SessionState>>,
  ): Promise<void> {
    return this.updateQueue.runTask(async () => {
      const previousState = this.store.getState();
      const state = { ...previousState, ...(await getChanges(previousState)) };
      if (JSON.stringify(state) === JSON.stringify(previousState)) return;
      await this.database.runTransaction((transaction) => storedSession.write(transaction, state));
      this.store.setState(state);
    });
  }
}
