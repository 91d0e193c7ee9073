import { z } from 'zod';
import { SECOND_MS } from '../time';
import { ALL_ROLES } from './accounts';
import { dateSchema, emptyObjectSchema, idSchema } from './fields';
import { defineRoute } from './routeContract';

/** The kinds that start with `own`, and `editRequest` and `hours`, are a driver's. The others are a manager's. */
const SUBJECT_KINDS = [
  'hours',
  'ownLog',
  'ownViolation',
  'ownDefect',
  'ownSensor',
  'ownTransfer',
  'ownEquipment',
  'ownLogImport',
  'ownAccount',
  'ownMessage',
  'message',
  'shipment',
  'stop',
  'vehicle',
  'editRequest',
  'driverLog',
  'violation',
  'defect',
  'sensor',
  'safetyEvent',
  'malfunction',
  'transfer',
  'service',
  'logImport',
] as const;

/** What a notification is about. The id of `hours`, of a log and of a message is the driver's, and that of a shipment its number; a log also has its `date`. */
export const notificationSubjectSchema = z.object({
  kind: z.enum(SUBJECT_KINDS),
  id: z.string(),
  date: dateSchema.optional(),
});
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

/** A notification as the server delivers it, in the recipient's language. It never contains a location. */
export const pushMessageSchema = z.object({
  id: idSchema,
  /** Notifications about the same fact share it, so that the phone shows one. */
  deduplicationKey: z.string(),
  title: z.string(),
  body: z.string(),
  /** Absent when its kind is newer than this app. */
  subject: notificationSubjectSchema.optional().catch(undefined),
  /** The app route of `subject`. */
  path: z.string(),
  /** Set for the relay, on a message to a driver who is moving or in the sleeper berth. */
  isSilent: z.boolean().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** After `followChanges`, the server sends it whenever the feed has something new. */
export const changeSignalSchema = z.object({ type: z.literal('changed') });
export type ChangeSignal = z.infer<typeof changeSignalSchema>;

/** Under the 60 s after which proxies close an idle connection by default. */
export const HEARTBEAT_INTERVAL_MS = 55 * SECOND_MS;

/** After `requestHeartbeats`, the server sends it with each ping, because a JavaScript client cannot see pings. */
export const heartbeatSchema = z.object({ type: z.literal('heartbeat') });
export type Heartbeat = z.infer<typeof heartbeatSchema>;

/** What the app sends over the socket. */
export const socketCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('confirmReceipt'), id: idSchema }),
  z.object({ type: z.literal('requestHeartbeats') }),
  z.object({ type: z.literal('followChanges'), vehicleId: idSchema.nullable() }),
  pushTokenSchema.extend({ type: z.literal('addPushToken') }),
  pushTokenSchema.extend({ type: z.literal('removePushToken') }),
]);
export type SocketCommand = z.infer<typeof socketCommandSchema>;

export const notificationSocketRoute = defineRoute({
  method: 'GET',
  path: '/notifications/socket',
  summary: 'WebSocket of push messages. Offer the subprotocols "bearer" and the token.',
  access: ALL_ROLES,
  isPersonal: true,
  response: emptyObjectSchema,
});
