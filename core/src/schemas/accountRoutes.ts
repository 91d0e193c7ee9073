import { z } from 'zod';
import {
  ALL_ROLES,
  companyProfileSchema,
  companySchema,
  companySettingsSchema,
  emailSchema,
  identitySchema,
  inviteCodeSchema,
  inviteSchema,
  MANAGING_ROLES,
  newDriverSchema,
  newPasswordSchema,
  newUserSchema,
  profileSchema,
  resetCodeSchema,
  userSchema,
  userSettingsSchema,
} from './accounts';
import {
  buildOriginalSchema,
  buildTextSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';
import { terminalFieldsSchema, terminalSchema } from './terminals';

export const tokenResponseSchema = z.object({ token: z.string() });

/** Names the new session. It replaces the user's earlier one with this installation id. */
const phoneSchema = z.object({ id: idSchema, name: buildTextSchema(0, 80) }).optional();
export type SessionPhone = z.infer<typeof phoneSchema>;

const currentPasswordSchema = z.string().min(1, 'required').max(128, 'password_length');

export const authRoutes = {
  register: defineRoute({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create a company and its first user',
    access: 'public',
    body: z.object({
      phone: phoneSchema,
      company: companyProfileSchema,
      user: z.discriminatedUnion('role', [
        newUserSchema.extend({ role: z.literal('manager') }),
        newDriverSchema.extend({ role: z.literal('owner') }),
      ]),
    }),
    response: tokenResponseSchema,
  }),
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: emailSchema, password: currentPasswordSchema, phone: phoneSchema }),
    response: tokenResponseSchema,
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'E-mail a single-use code. The response is the same for an unknown address.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptyObjectSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with the e-mailed code, and revoke earlier tokens',
    access: 'public',
    body: z.object({ email: emailSchema, code: resetCodeSchema, newPassword: newPasswordSchema, phone: phoneSchema }),
    response: tokenResponseSchema,
  }),
  previewInvite: defineRoute({
    method: 'POST',
    path: '/auth/invite/preview',
    summary: 'Look up the company and role of an invite code',
    access: 'public',
    body: z.object({ code: inviteCodeSchema }),
    response: inviteSchema.pick({ role: true, invitee: true }).extend({ companyName: z.string() }),
  }),
  acceptInvite: defineRoute({
    method: 'POST',
    path: '/auth/invite/accept',
    summary: 'Create a user with an invite code; a driver must send the licence fields. A repeat signs that user in.',
    access: 'public',
    body: newUserSchema.extend({ code: inviteCodeSchema, phone: phoneSchema }),
    response: tokenResponseSchema,
  }),
};

export const profileRoutes = {
  delete: defineRoute({
    method: 'POST',
    path: '/profile/deletion',
    summary: "Delete the caller's account. The records that the carrier must keep stay, with the caller's name.",
    access: ALL_ROLES,
    isPersonal: true,
    body: z.object({ password: currentPasswordSchema }),
    response: emptyObjectSchema,
  }),
  changeEmail: defineRoute({
    method: 'PUT',
    path: '/profile/email',
    summary: "Change the caller's e-mail address",
    access: ALL_ROLES,
    isPersonal: true,
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: userSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/profile/password',
    summary: "Change the caller's password, and revoke earlier tokens",
    access: ALL_ROLES,
    isPersonal: true,
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema, phone: phoneSchema }),
    response: tokenResponseSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/profile',
    summary: "Change the caller's name, licence, language or PIN",
    access: ALL_ROLES,
    isPersonal: true,
    body: profileSchema.extend({ original: buildOriginalSchema(profileSchema) }),
    response: userSchema,
  }),
};

export const inviteRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/invites',
    summary: 'Create a single-use invite code',
    access: MANAGING_ROLES,
    body: z.object({
      role: inviteSchema.shape.role,
      accessLevel: inviteSchema.shape.accessLevel,
      inviteeName: inviteSchema.shape.inviteeName.default(''),
    }),
    response: inviteSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/invites',
    summary: 'List the 500 newest pending invites',
    access: MANAGING_ROLES,
    accessLevels: ['full'],
    response: z.object({ invites: z.array(inviteSchema) }),
  }),
  revoke: defineRoute({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};

export const companyRoutes = {
  update: defineRoute({
    method: 'PATCH',
    path: '/company',
    summary: 'Change company settings',
    access: MANAGING_ROLES,
    body: companySettingsSchema.partial().extend({ original: buildOriginalSchema(companySettingsSchema) }),
    response: companySchema,
  }),
  listManagers: defineRoute({
    method: 'GET',
    path: '/managers',
    summary: 'List the managers and the owner',
    access: MANAGING_ROLES,
    response: z.object({ managers: z.array(userSchema) }),
  }),
  correctIdentity: defineRoute({
    method: 'PATCH',
    path: '/drivers/:id/identity',
    summary: "Correct a driver's name or licence",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: identitySchema.partial().extend({ original: buildOriginalSchema(identitySchema.partial()) }),
    response: userSchema,
  }),
  issueResetCode: defineRoute({
    method: 'POST',
    path: '/drivers/:id/reset-code',
    summary: "Issue a one-time code with which a driver sets a new password. The driver's history shows it.",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: emptyObjectSchema,
    response: z.object({ code: z.string(), expiresAt: timestampSchema }),
  }),
  updateUser: defineRoute({
    method: 'PATCH',
    path: '/users/:id',
    summary:
      'Deactivate or reactivate a user, or change their access level, terminal, rules and exemptions from now on',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: userSettingsSchema.partial(),
    response: userSchema,
  }),
};

export const terminalRoutes = {
  save: defineRoute({
    method: 'POST',
    path: '/terminals',
    summary:
      "Add a terminal, or edit the one with this id. The main terminal has the company's id. Log days change from the next one.",
    access: MANAGING_ROLES,
    body: terminalFieldsSchema.extend({ id: idSchema, original: buildOriginalSchema(terminalFieldsSchema) }),
    response: terminalSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/terminals/:id',
    summary: 'Remove a terminal that no active driver has. Past days still follow it.',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
