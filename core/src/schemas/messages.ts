import { z } from 'zod';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import {
  buildTextSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGE_BATCH_SIZE = 100;

const newMessageSchema = z.object({
  id: idSchema,
  /** Names the conversation, which is between this driver and all managers. */
  driverId: idSchema,
  kind: z.enum(['text', 'load', 'acceptance', 'refusal', 'reminder', 'malfunctionNotice']).default('text'),
  text: buildTextSchema(0, MAX_MESSAGE_LENGTH),
  photoKey: idSchema.nullable().default(null),
  /** The `load` message that an acceptance or a refusal answers. */
  answeredId: idSchema.nullable().default(null),
  writtenAt: timestampSchema,
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = newMessageSchema.extend({
  /** The order in which the server received the messages. */
  seq: z.int(),
  senderName: z.string(),
  isFromDriver: z.boolean(),
  deliveredAt: timestampSchema.nullable(),
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** It covers the other side's messages of one conversation, up to and including `lastSeq`. */
export const messageReceiptSchema = z.object({
  driverId: idSchema,
  lastSeq: z.int().min(0),
  state: z.enum(['delivered', 'read']),
});
export type MessageReceipt = z.infer<typeof messageReceiptSchema>;

const conversationSchema = z.object({ lastMessage: messageSchema, unreadCount: z.int() });
export type Conversation = z.infer<typeof conversationSchema>;

export const messageRoutes = {
  send: defineRoute({
    method: 'POST',
    path: '/messages',
    summary: 'Send up to 100 messages in order, stopping at a refused one; idempotent by id',
    access: ALL_ROLES,
    allowsDeactivatedUser: true,
    body: z.object({
      messages: z
        .array(
          newMessageSchema.refine(
            ({ text, photoKey }) => text !== '' || photoKey !== null,
            'text or photoKey must be set',
          ),
        )
        .max(MAX_MESSAGE_BATCH_SIZE),
    }),
    response: z.object({ messages: z.array(messageSchema) }),
  }),
  confirm: defineRoute({
    method: 'POST',
    path: '/message-receipts',
    summary: "Mark the other side's messages as delivered or read",
    access: ALL_ROLES,
    body: messageReceiptSchema,
    response: emptyObjectSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/drivers/:id/messages',
    summary: "List 50 messages of a driver's conversation, newest first",
    access: ALL_ROLES,
    params: idParamsSchema,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(messageSchema), nextOffset: nextOffsetSchema }),
  }),
  listConversations: defineRoute({
    method: 'GET',
    path: '/conversations',
    summary: 'List 50 conversations, the latest first',
    access: MANAGING_ROLES,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(conversationSchema), nextOffset: nextOffsetSchema }),
  }),
};
