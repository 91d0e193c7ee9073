import {
  createStoredReader,
  EMPTY_FLEET,
  fleetSchema,
  managerAlertsSchema,
  NO_ALERTS,
  serverInfoSchema,
  type Fleet,
  type ManagerAlerts,
  type ServerInfo,
} from '@dutyline/core';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';

interface CompanyState {
  fleetByUserId: Partial<Record<string, Fleet>>;
  alertsByUserId: Partial<Record<string, ManagerAlerts>>;
  serverInfo: ServerInfo;
}

// Each takes its own fields from a snapshot or a stored value.
export const extractFleet = createStoredReader(fleetSchema);
export const extractAlerts = createStoredReader(managerAlertsSchema);
export const extractServerInfo = createStoredReader(serverInfoSchema);

const storedServerInfo = new StoredValue('serverInfo', { readStored: extractServerInfo });

function getStoredFleet(userId: string): StoredValue<Fleet> {
  return new StoredValue(`fleet.${userId}`, { readStored: extractFleet });
}

function getStoredAlerts(userId: string): StoredValue<ManagerAlerts> {
  return new StoredValue(`alerts.${userId}`, { readStored: extractAlerts });
}

/** Each signed-in user's copy of their company's fleet and alerts, in memory and in SQLite. */
export class CompanyCache {
  readonly store = createStore<CompanyState>(() => ({
    fleetByUserId: {},
    alertsByUserId: {},
    serverInfo: serverInfoSchema.parse({}),
  }));

  constructor(private readonly database: LocalDatabase) {}

  async restoreState(userIds: string[]): Promise<void> {
    for (const userId of userIds) {
      this.publishFleet(userId, (await getStoredFleet(userId).read(this.database)) ?? EMPTY_FLEET);
      this.publishAlerts(userId, (await getStoredAlerts(userId).read(this.database)) ?? NO_ALERTS);
    }
    const serverInfo = await storedServerInfo.read(this.database);
    if (serverInfo) this.store.setState({ serverInfo });
  }

  getFleet(userId: string): Fleet {
    return this.store.getState().fleetByUserId[userId] ?? EMPTY_FLEET;
  }

  async saveFleet(userId: string, fleet: Fleet): Promise<void> {
    await this.database.runTransaction((transaction) => getStoredFleet(userId).write(transaction, fleet));
    this.publishFleet(userId, fleet);
  }

  async saveAlerts(userId: string, alerts: ManagerAlerts): Promise<void> {
    await this.database.runTransaction((transaction) => getStoredAlerts(userId).write(transaction, alerts));
    this.publishAlerts(userId, alerts);
  }

  async saveServerInfo(serverInfo: ServerInfo): Promise<void> {
    if (isDeepEqual(serverInfo, this.store.getState().serverInfo)) return;
    await this.database.runTransaction((transaction) => storedServerInfo.write(transaction, serverInfo));
    this.store.setState({ serverInfo });
  }

  async clearUser(userId: string): Promise<void> {
    await this.saveFleet(userId, EMPTY_FLEET);
    await this.saveAlerts(userId, NO_ALERTS);
  }

  private publishFleet(userId: string, fleet: Fleet): void {
    this.store.setState(({ fleetByUserId }) => ({ fleetByUserId: { ...fleetByUserId, [userId]: fleet } }));
  }

  private publishAlerts(userId: string, alerts: ManagerAlerts): void {
    this.store.setState(({ alertsByUserId }) => ({ alertsByUserId: { ...alertsByUserId, [userId]: alerts } }));
  }
}
