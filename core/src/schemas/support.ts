import { z } from 'zod';
import { emailSchema, LANGUAGES } from './accounts';
import { buildTextSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

export const supportChannelsSchema = z.object({
  phoneNumbers: z.partialRecord(z.enum(LANGUAGES), z.string()),
  isChatAvailable: z.boolean(),
});
export type SupportChannels = z.infer<typeof supportChannelsSchema>;

export const supportMessageSchema = z.object({
  replyAddress: emailSchema,
  message: buildTextSchema(1, 2000, 'message_length'),
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

const newSupportRequestSchema = supportMessageSchema.extend({
  id: idSchema,
  language: z.enum(LANGUAGES),
  /** The name, role and company that the app states. The server does not verify them. */
  sender: buildTextSchema(0, 250),
  requestedAt: timestampSchema,
});

/** `received` is stored on the server, and `forwarded` is e-mailed to the operator's support address. */
const supportStateSchema = z.object({ id: idSchema, state: z.enum(['received', 'forwarded']) });
export const supportRequestSchema = newSupportRequestSchema.extend(supportStateSchema.shape);
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportRoutes = {
  getChannels: defineRoute({
    method: 'GET',
    path: '/support',
    summary: "Read the operator's support channels",
    access: 'public',
    response: supportChannelsSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/support-requests',
    summary: 'Request a chat with support; idempotent by id',
    access: 'public',
    body: newSupportRequestSchema,
    response: supportStateSchema,
  }),
  getState: defineRoute({
    method: 'GET',
    path: '/support-requests/:id',
    summary: 'Read the state of a chat request',
    access: 'public',
    params: idParamsSchema,
    response: supportStateSchema,
  }),
};
