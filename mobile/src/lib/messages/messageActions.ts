import {
  getFullName,
  toTimestamp,
  type Message,
  type MessageReceipt,
  type NewMessage,
  type User,
} from '@dutyline/core';
import type { Transaction } from '../database/LocalDatabase';
import { enqueuePhotos } from '../media/photos';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { listPulledRecords, savePulledRecords } from '../records/pulledRecords';
import { enqueueRecord } from '../records/queueRows';

export type MessageContent = Pick<NewMessage, 'text'> & Partial<Pick<NewMessage, 'kind' | 'photoKey' | 'answeredId'>>;

/** Queues one message for each driver's conversation. */
export function sendMessages(
  { adapters, clock, database }: EnqueueDependencies,
  sender: User,
  driverIds: string[],
  content: MessageContent,
): Promise<void> {
  const writtenAt = toTimestamp(clock.now());
  return database.runTransaction(async (transaction) => {
    for (const driverId of driverIds) {
      const message: Message = {
        kind: 'text',
        photoKey: null,
        answeredId: null,
        ...content,
        id: adapters.createUuid(),
        driverId,
        writtenAt,
        seq: 0,
        senderName: getFullName(sender),
        isFromDriver: sender.id === driverId,
        deliveredAt: null,
        readAt: null,
      };
      await enqueueRecord(transaction, {
        kind: 'message',
        ownerId: sender.id,
        recordId: message.id,
        occurredAt: writtenAt,
        payload: message,
      });
    }
    await enqueuePhotos(transaction, sender.id, content.photoKey ? [content.photoKey] : [], writtenAt);
  });
}

export function filterUnreadByDriver(messages: Message[]): Message[] {
  return messages.filter(({ isFromDriver, readAt }) => !isFromDriver && readAt === null);
}

async function enqueueReceipt(
  transaction: Transaction,
  messages: Message[],
  state: MessageReceipt['state'],
  occurredAt: string,
): Promise<void> {
  const [lastMessage] = [...messages].sort((left, right) => right.seq - left.seq);
  if (!lastMessage) return;
  const { id, driverId, seq } = lastMessage;
  await enqueueRecord(transaction, {
    kind: 'messageReceipt',
    ownerId: driverId,
    recordId: id,
    occurredAt,
    payload: { driverId, lastSeq: seq, state },
  });
}

/** Stores a page of the driver's conversation, and confirms the delivery of the office's new messages. */
export async function savePulledMessages(
  transaction: Transaction,
  driverId: string,
  messages: Message[],
  pulledAt: string,
): Promise<void> {
  await savePulledRecords(transaction, 'message', driverId, messages);
  await enqueueReceipt(
    transaction,
    messages.filter(({ deliveredAt }) => deliveredAt === null),
    'delivered',
    pulledAt,
  );
}

export function markMessagesRead({ clock, database }: EnqueueDependencies, driverId: string): Promise<void> {
  const readAt = toTimestamp(clock.now());
  return database.runTransaction(async (transaction) => {
    const unreadMessages = filterUnreadByDriver(await listPulledRecords(transaction, 'message', driverId));
    await savePulledRecords(
      transaction,
      'message',
      driverId,
      unreadMessages.map((message) => ({ ...message, readAt })),
    );
    await enqueueReceipt(transaction, unreadMessages, 'read', readAt);
  });
}
