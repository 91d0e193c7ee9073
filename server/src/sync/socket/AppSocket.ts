import { HEARTBEAT_INTERVAL_MS, socketCommandSchema, type ChangeSignal, type Heartbeat } from '@dutyline/core';
import type { WebSocket } from 'ws';
import { isSessionValid } from '../../accounts/credentials/tokens';
import { findUser } from '../../accounts/users/queries';
import type { ChannelListener } from '../../infrastructure/database/ChannelListener';
import type { UserRow } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { NOTIFICATION_CHANNEL } from '../../notifications/notifyUsers';
import {
  deletePushToken,
  listUnreceivedMessages,
  markNotificationReceived,
  savePushToken,
} from '../../notifications/queries';
import { ChangeSubscription } from './ChangeSubscription';

/** One app's connection. It delivers each unreceived notification once, signals changes, and takes commands. */
export class AppSocket {
  private readonly unconfirmedIds = new Set<string>();
  private lastTask = Promise.resolve();
  private changeSubscription: ChangeSubscription | undefined;
  private hasAnsweredPing = true;
  private sendsHeartbeats = false;

  constructor(
    private readonly dependencies: Pick<ServerDependencies, 'database' | 'logger'>,
    private readonly listener: ChannelListener,
    private readonly socket: WebSocket,
    private readonly user: UserRow,
    private readonly sessionId: string,
  ) {}

  startServing(): void {
    const { socket, listener, user } = this;
    const deliverNotifications = (): void => this.runTask(() => this.sendUnreceived());
    const unsubscribe = listener.subscribe(NOTIFICATION_CHANNEL, user.id, deliverNotifications);
    const pingTimer = setInterval(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => {
      this.hasAnsweredPing = true;
    });
    socket.on('message', (data) => this.runTask(() => this.runCommand(String(data))));
    socket.on('close', () => {
      clearInterval(pingTimer);
      unsubscribe();
      this.changeSubscription?.cancel();
    });
    deliverNotifications();
  }

  private sendPing(): void {
    if (!this.hasAnsweredPing) return this.socket.terminate();
    this.hasAnsweredPing = false;
    this.socket.ping();
    if (this.sendsHeartbeats) this.socket.send(JSON.stringify({ type: 'heartbeat' } satisfies Heartbeat));
  }

  /** Runs tasks in order. After a failure the socket closes; the app reconnects and gets what it missed. */
  private runTask(task: () => Promise<void>): void {
    this.lastTask = this.lastTask.then(task).catch((error: unknown) => {
      this.dependencies.logger.warn({ error, userId: this.user.id }, 'closing a socket after a failure');
      this.socket.close();
    });
  }

  private async hasSessionEnded(): Promise<boolean> {
    const { companyId, id, tokenVersion } = this.user;
    const currentUser = await findUser(this.dependencies.database, companyId, id);
    return !currentUser?.active || !isSessionValid(currentUser, tokenVersion, this.sessionId);
  }

  private async sendUnreceived(): Promise<void> {
    const { socket, user, unconfirmedIds } = this;
    const { database } = this.dependencies;
    const messages = (await listUnreceivedMessages(database, user.id)).filter(({ id }) => !unconfirmedIds.has(id));
    if (messages.length === 0) return;
    if (await this.hasSessionEnded()) return socket.close();
    for (const message of messages) {
      unconfirmedIds.add(message.id);
      socket.send(JSON.stringify(message));
    }
  }

  private async confirmReceipt(id: string): Promise<void> {
    await markNotificationReceived(this.dependencies.database, this.user.id, id);
    const wasUnconfirmed = this.unconfirmedIds.delete(id);
    const isPageConfirmed = wasUnconfirmed && this.unconfirmedIds.size === 0;
    if (isPageConfirmed) await this.sendUnreceived();
  }

  /** The first signal is sent at once, because changes from before the subscription have had none. */
  private followChanges(vehicleId: string | null): void {
    const { socket } = this;
    if (socket.readyState !== socket.OPEN) return;
    const sendSignal = (): void => socket.send(JSON.stringify({ type: 'changed' } satisfies ChangeSignal));
    this.changeSubscription?.cancel();
    this.changeSubscription = new ChangeSubscription(this.listener, this.user, vehicleId, sendSignal);
    sendSignal();
  }

  private async runCommand(text: string): Promise<void> {
    const { database } = this.dependencies;
    const command = socketCommandSchema.parse(JSON.parse(text));
    switch (command.type) {
      case 'confirmReceipt':
        return this.confirmReceipt(command.id);
      case 'requestHeartbeats':
        this.sendsHeartbeats = true;
        return;
      case 'followChanges':
        return this.followChanges(command.vehicleId);
      case 'addPushToken':
        if (await this.hasSessionEnded()) return this.socket.close();
        return savePushToken(database, this.user.id, this.sessionId, command);
      case 'removePushToken':
        return deletePushToken(database, this.user.id, command);
    }
  }
}
