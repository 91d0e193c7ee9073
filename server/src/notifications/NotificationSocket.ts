import { pushMessageSchema, SECOND_MS, socketCommandSchema } from '@dutyline/core';
import type { WebSocket } from 'ws';
import type { Database } from '../database/connection';
import { findUser, type UserRow } from '../users/queries';

const PING_INTERVAL_MS = 30 * SECOND_MS;
const PAGE_ROW_COUNT = 200;

/** One app's connection. It delivers each unreceived notification once, and takes the app's commands. */
export class NotificationSocket {
  private readonly unconfirmedIds = new Set<string>();
  private lastTask = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly socket: WebSocket,
    private readonly user: UserRow,
  ) {
    let hasAnsweredPing = true;
    const pingTimer = setInterval(() => {
      if (!hasAnsweredPing) return socket.terminate();
      hasAnsweredPing = false;
      socket.ping();
    }, PING_INTERVAL_MS);
    socket.on('pong', () => (hasAnsweredPing = true));
    socket.on('close', () => clearInterval(pingTimer));
    socket.on('message', (data) => this.runTask(() => this.runCommand(String(data))));
  }

  deliverNotifications(): void {
    this.runTask(() => this.sendUnreceived());
  }

  /** Runs tasks in order. After a failure the socket closes; the app reconnects and gets what it missed. */
  private runTask(task: () => Promise<void>): void {
    this.lastTask = this.lastTask.then(task).catch(() => this.socket.close());
  }

  private async sendUnreceived(): Promise<void> {
    const { database, socket, user, unconfirmedIds } = this;
    const currentUser = await findUser(database, user.companyId, user.id);
    if (!currentUser?.active || currentUser.tokenVersion !== user.tokenVersion) return socket.close();

    const rows = await database
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', user.id)
      .where('isReceived', '=', false)
      .orderBy('seq')
      .limit(PAGE_ROW_COUNT)
      .execute();
    for (const row of rows.filter(({ id }) => !unconfirmedIds.has(id))) {
      unconfirmedIds.add(row.id);
      socket.send(JSON.stringify(pushMessageSchema.parse(row)));
    }
  }

  private async runCommand(text: string): Promise<void> {
    const {
      database,
      user: { id: userId },
    } = this;
    const command = socketCommandSchema.parse(JSON.parse(text));
    if (command.type === 'confirmReceipt') {
      await database
        .updateTable('notifications')
        .set({ isReceived: true })
        .where('id', '=', command.id)
        .where('userId', '=', userId)
        .execute();
      const isPageConfirmed = this.unconfirmedIds.delete(command.id) && this.unconfirmedIds.size === 0;
      if (isPageConfirmed) await this.sendUnreceived();
    } else if (command.type === 'addPushToken') {
      // A phone's token belongs to the user who signed in last, so that nobody gets another user's messages.
      await database
        .insertInto('pushTokens')
        .values({ userId, platform: command.platform, token: command.token })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId }))
        .execute();
    } else {
      await database.deleteFrom('pushTokens').where('token', '=', command.token).where('userId', '=', userId).execute();
    }
  }
}
