import { z } from 'zod';
import { ALL_ROLES } from './accounts';
import { emptyObjectSchema, idSchema } from './fields';
import { defineRoute } from './routeContract';

/** A notification as the server delivers it, in the recipient's language. It never contains a location. */
export const pushMessageSchema = z.object({
  id: idSchema,
  /** Notifications about the same fact share it, so that the phone shows one. */
  deduplicationKey: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app route that a tap opens. */
  path: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** What the app sends over the socket. */
export const socketCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('confirmReceipt'), id: idSchema }),
  pushTokenSchema.extend({ type: z.literal('addPushToken') }),
  pushTokenSchema.extend({ type: z.literal('removePushToken') }),
]);
export type SocketCommand = z.infer<typeof socketCommandSchema>;

export const notificationSocketRoute = defineRoute({
  method: 'GET',
  path: '/notifications/socket',
  summary: 'WebSocket of push messages. Offer the subprotocols "bearer" and the token.',
  access: ALL_ROLES,
  response: emptyObjectSchema,
});
