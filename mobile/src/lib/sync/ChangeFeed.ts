import {
  applyFleetUpdate,
  feedRoute,
  isDutyStatus,
  MAX_FEED_PAGE_SIZE,
  toTimestamp,
  type FeedPage,
  type VehicleReading,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { ApiError, ConnectionError } from '../../api/errors';
import { AdaptiveLimit } from '../../utils/AdaptiveLimit';
import { SerialQueue } from '../../utils/SerialQueue';
import { saveEvent } from '../database/eventRows';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { savePulledMessages } from '../messages/messageActions';
import type { PinStore } from '../pin/PinStore';
import { savePulledRecords } from '../records/pulledRecords';
import type { CompanyCache } from '../session/CompanyCache';
import { getFeedCursor, getLogCompleteSince } from '../session/feedCursor';
import type { Session } from '../session/Session';
import { listAccounts } from '../session/sessionState';
import type { TokenStore } from '../session/TokenStore';
import type { AppClock } from '../time/AppClock';
import { createCheckedSender } from './checkpoints';

const INITIAL_PAGE_SIZE = 100;

interface FeedDependencies {
  adapters: Pick<AppAdapters, 'clock'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  pins: PinStore;
  session: Session;
  tokens: TokenStore;
  getSelectedVehicleId(): string | undefined;
}

type VehicleListener = (userId: string, vehicleId: string, reading: VehicleReading | undefined) => Promise<void>;

/** Returns the time from which the log is complete after `page`, or undefined if the page does not tell. */
function findCompleteSince({ log, cursor }: FeedPage): string | undefined {
  if (cursor.beforeAt === undefined) return toTimestamp(0);
  // The time before the oldest status on a page depends on an earlier status.
  return log?.events.findLast(({ status, recordState }) => isDutyStatus(status) && recordState === 'active')?.startAt;
}

async function saveLogPage(transaction: Transaction, userId: string, page: FeedPage): Promise<void> {
  if (page.log) {
    for (const event of page.log.events) await saveEvent(transaction, event);
    await savePulledRecords(transaction, 'violation', userId, page.log.violations);
    await savePulledRecords(transaction, 'editRequest', userId, page.log.editRequests);
    await savePulledMessages(transaction, userId, page.log.messages, page.serverTime);
  }
  const storedCompleteSince = getLogCompleteSince(userId);
  const previousSince = await storedCompleteSince.read(transaction);
  const completeSince = findCompleteSince(page);
  if (completeSince && (previousSince === null || completeSince < previousSince))
    await storedCompleteSince.write(transaction, completeSince);
}

/** Pulls what has changed for the signed-in users and the selected vehicle. */
export class ChangeFeed {
  readonly pageSize = new AdaptiveLimit(INITIAL_PAGE_SIZE, MAX_FEED_PAGE_SIZE);
  /** Pages are pulled in turn, so that a slow response cannot replace newer data. */
  private readonly queue = new SerialQueue();
  private readonly vehicleListeners = new Set<VehicleListener>();

  constructor(private readonly dependencies: FeedDependencies) {}

  /** Calls `listener` whenever a user's copy of the selected vehicle's devices is up to date. */
  subscribeToVehiclePulls(listener: VehicleListener): void {
    this.vehicleListeners.add(listener);
  }

  /** Co-drivers take turns page by page, so that one's history does not delay the other's clocks. */
  async pullChanges(): Promise<void> {
    const completedUserIds = new Set<string>();
    const listRemainingIds = (): string[] => this.listUserIds().filter((userId) => !completedUserIds.has(userId));
    while (listRemainingIds().length > 0) {
      for (const userId of listRemainingIds()) {
        const hasMore = await this.queue.runTask(() => this.pullPage(userId));
        if (!hasMore) completedUserIds.add(userId);
      }
    }
  }

  /** Runs `task` while no page is in progress. */
  runBetweenPages(task: () => Promise<void>): Promise<void> {
    return this.queue.runTask(task);
  }

  private listUserIds(): string[] {
    const state = this.dependencies.session.store.getState();
    const endedUserIds = state.endedSessions.map(({ userId }) => userId);
    return listAccounts(state)
      .map(({ user }) => user.id)
      .filter((userId) => !endedUserIds.includes(userId));
  }

  /** Resolves to true if there is another page. A user whose session ends meanwhile has none. */
  private async pullPage(userId: string): Promise<boolean> {
    const isSignedIn = (): boolean => this.listUserIds().includes(userId);
    if (!isSignedIn()) return false;
    try {
      const page = await this.fetchPage(userId);
      if (isSignedIn()) await this.savePage(userId, page);
      return page.hasMore;
    } catch (error) {
      if (error instanceof ConnectionError) this.pageSize.recordFailure(this.pageSize.getLimit());
      const hasSessionEnded = error instanceof ApiError && error.status === 401 && !isSignedIn();
      if (hasSessionEnded) return false;
      throw error;
    }
  }

  private async fetchPage(userId: string): Promise<FeedPage> {
    const { adapters, clock, database, pins, session, getSelectedVehicleId } = this.dependencies;
    const sendRequest = await createCheckedSender(this.dependencies, userId);
    const cursor = (await getFeedCursor(userId).read(database)) ?? (await session.reloadSnapshot(userId));
    const query = {
      ...cursor,
      vehicleId: getSelectedVehicleId(),
      limit: this.pageSize.getLimit(),
      phoneTimeMs: adapters.clock.now(),
    };

    const savePulledPin = await pins.prepareForPull(userId);
    const startMs = clock.now();
    const page = await clock.synchronizeWith(() => sendRequest(feedRoute, { query }));
    // Only a full page tells how fast the link is.
    if (page.hasMore) this.pageSize.recordSuccess(clock.now() - startMs);
    await savePulledPin(page.account?.inspectionPin);
    return page;
  }

  /** The cursor is stored last, so a page that is interrupted is pulled again. */
  private async savePage(userId: string, page: FeedPage): Promise<void> {
    const { companyCache, database, session, tokens } = this.dependencies;
    const { account, fleet, alerts, serverInfo, cursor, renewedToken } = page;
    if (renewedToken) await tokens.saveToken(userId, renewedToken);
    if (fleet) await companyCache.saveFleet(userId, applyFleetUpdate(companyCache.getFleet(userId), fleet));
    if (alerts) await companyCache.saveAlerts(userId, alerts);
    if (account) await session.updateAccount({ user: account.user, company: account.company });
    await companyCache.saveServerInfo(serverInfo);
    await database.runTransaction(async (transaction) => {
      await saveLogPage(transaction, userId, page);
      await getFeedCursor(userId).write(transaction, cursor);
    });
    if (!cursor.pulledVehicleId || page.hasMore) return;
    for (const listener of this.vehicleListeners) await listener(userId, cursor.pulledVehicleId, page.vehicleReading);
  }
}
