import {
  assertNotInFuture,
  assertRecordedWhileActive,
  getFullName,
  MANAGING_ROLES,
  RefusalError,
  toTimestamp,
  type Message,
  type NewMessage,
  type User,
} from '@dutyline/core';
import { getAccessibleDriver } from '../accounts/users/access';
import { listUsers } from '../accounts/users/queries';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';
import { changeDriverLog, type LogTransaction } from '../logbook/duty-log/changeDriverLog';
import { notifyUser } from '../notifications/notifyUsers';

async function announceMessage(
  { transaction, driver }: LogTransaction,
  { id, senderName, isFromDriver }: Message,
): Promise<void> {
  const notice = { key: 'newMessage', values: { senderName }, deduplicationKey: id } as const;
  if (!isFromDriver)
    return notifyUser(transaction, driver, { ...notice, subject: { kind: 'ownMessage', id: driver.id } });
  for (const manager of await listUsers(transaction, driver.companyId, MANAGING_ROLES)) {
    if (manager.id !== driver.id)
      await notifyUser(transaction, manager, { ...notice, subject: { kind: 'message', id: driver.id } });
  }
}

/** A message is a change of its driver's log, so the feed brings it to the driver's phones in order. */
export async function storeMessage(log: LogTransaction, sender: User, message: NewMessage): Promise<Message> {
  const { transaction, company, revision, nowMs } = log;
  const isFromDriver = sender.id === message.driverId;
  const insertedMessage = await transaction
    .insertInto('messages')
    .values({
      ...message,
      companyId: company.id,
      senderId: sender.id,
      senderName: getFullName(sender),
      isFromDriver,
      deliveredAt: isFromDriver ? toTimestamp(nowMs) : null,
      revision,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (insertedMessage) {
    await announceMessage(log, insertedMessage);
    return insertedMessage;
  }
  const storedMessage = await transaction
    .selectFrom('messages')
    .selectAll()
    .where((where) => where.and({ id: message.id, driverId: message.driverId, senderId: sender.id }))
    .executeTakeFirst();
  if (!storedMessage) throw new RefusalError('id_in_use', `id ${message.id} belongs to another message`);
  return storedMessage;
}

export async function acceptMessages(
  dependencies: ServerDependencies,
  caller: UserCaller,
  messages: NewMessage[],
): Promise<Message[]> {
  const storedMessages: Message[] = [];
  for (const message of messages) {
    assertNotInFuture(message.writtenAt, dependencies.clock.now());
    assertRecordedWhileActive(message.writtenAt, caller.user.deactivatedAt);
    const driver = await getAccessibleDriver(dependencies.database, caller, message.driverId);
    if (!driver.active && driver.id !== caller.user.id)
      throw new RefusalError('driver_deactivated', `driver ${driver.id} is deactivated`);
    storedMessages.push(
      await changeDriverLog(dependencies, driver.id, (log) => storeMessage(log, caller.user, message)),
    );
  }
  return storedMessages;
}
