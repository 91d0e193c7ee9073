import { z } from 'zod';
import { JURISDICTION_NAMES } from '../geo/jurisdictionNames';
import { annotationSchema } from './dutyEvents';
import { buildTextSchema, idSchema, timestampSchema } from './fields';

export const ALL_ROLES = ['driver', 'owner', 'manager'] as const;
export const DRIVING_ROLES = ['driver', 'owner'] as const;
export const MANAGING_ROLES = ['owner', 'manager'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const LANGUAGES = ['en', 'es', 'fr', 'pa', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CYCLE_RULES = ['US70_8', 'US60_7'] as const;
export type CycleRule = (typeof CYCLE_RULES)[number];

/** Home terminal time zones. 49 CFR 395 Appendix A 7.41 allows offsets of 4 to 11 hours behind UTC. */
export const TIMEZONES = [
  'America/Puerto_Rico',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
] as const;
export type Timezone = (typeof TIMEZONES)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');
export const newPasswordSchema = z.string().min(8, 'password_length').max(128, 'password_length');
const personNameSchema = buildTextSchema(2, 30, 'name_length');
export const jurisdictionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => code in JURISDICTION_NAMES, 'required');

/** Appendix A 7.11: only the letters and digits of a licence number count. */
export const licenseNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s.*-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{1,20}$/, 'invalid_license_number');

export const ONE_TIME_CODE_LENGTH = 8;
const oneTimeCodeSchema = z.string().overwrite((text) => text.replace(/[^a-z0-9]/gi, '').toUpperCase());
export const inviteCodeSchema = oneTimeCodeSchema.length(ONE_TIME_CODE_LENGTH, 'invalid_invite');
export const resetCodeSchema = oneTimeCodeSchema.length(ONE_TIME_CODE_LENGTH, 'invalid_reset_code');

export const companyProfileSchema = z.object({
  name: buildTextSchema(4, 120, 'company_name_length'),
  dotNumber: z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, 'invalid_dot_number'),
  timezone: z.enum(TIMEZONES),
  cycleRule: z.enum(CYCLE_RULES),
});

const specialStatusSettingsSchema = z.object({ allowsPersonalConveyance: z.boolean(), allowsYardMoves: z.boolean() });
export type SpecialStatusSettings = z.infer<typeof specialStatusSettingsSchema>;

export const companySettingsSchema = companyProfileSchema.extend(specialStatusSettingsSchema.shape);

const previousCycleRuleSchema = z.object({ cycleRule: z.enum(CYCLE_RULES), endedAt: timestampSchema });
export type PreviousCycleRule = z.infer<typeof previousCycleRuleSchema>;

export const companySchema = companySettingsSchema.extend({
  id: idSchema,
  /** Oldest first. Past time is judged by the rule that applied then. */
  previousCycleRules: z.array(previousCycleRuleSchema),
  isTimezoneLocked: z.boolean(),
  createdAt: timestampSchema,
});
export type Company = z.infer<typeof companySchema>;

/** The fields of a user that a manager sets. */
export const userSettingsSchema = specialStatusSettingsSchema.extend({
  active: z.boolean(),
  exemptFlag: z.boolean(),
  /** Required while `exemptFlag` is set. */
  exemptReason: annotationSchema.nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: idSchema,
  companyId: idSchema,
  role: z.enum(ALL_ROLES),
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  eldUsername: z.string(),
  /** The username under which this user manages. For an owner it differs from `eldUsername`; a driver has none. */
  supportUsername: z.string().nullable(),
  licenseNumber: z.string().nullable(),
  licenseState: z.string().nullable(),
  language: z.enum(LANGUAGES),
  /** A deleted user is not active, and has an empty `email`. */
  isDeleted: z.boolean().optional(),
  /** True while a manager's import of logs waits for this driver's answer. */
  hasPendingLogImport: z.boolean().optional(),
});
export type User = z.infer<typeof userSchema>;

/** The app hashes the PIN, because it checks it offline: `<iteration count>:<salt>:<PBKDF2-SHA256 digest>`. */
const pinHashSchema = z.string().regex(/^[1-9]\d{3,4}:[\w-]{8,64}:[0-9a-f]{64}$/);

export const newUserSchema = z.object({
  firstName: personNameSchema,
  lastName: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  licenseNumber: licenseNumberSchema.optional(),
  licenseState: jurisdictionSchema.optional(),
  language: z.enum(LANGUAGES).optional(),
  inspectionPin: pinHashSchema.optional(),
});
export type NewUser = z.infer<typeof newUserSchema>;

/** The fields that users change themselves. */
export const profileSchema = newUserSchema.omit({ email: true, password: true }).partial();
export type Profile = z.infer<typeof profileSchema>;

export const newDriverSchema = newUserSchema.required({ licenseNumber: true, licenseState: true });

/** What a manager's file says about a driver. It fills in the form with which the driver joins. */
export const inviteeSchema = newUserSchema.omit({ password: true, inspectionPin: true }).partial({ email: true });
export type Invitee = z.infer<typeof inviteeSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  role: z.enum(['driver', 'manager']),
  /** Tells pending invites apart in the manager's list. */
  inviteeName: buildTextSchema(0, 60),
  expiresAt: timestampSchema,
  invitee: inviteeSchema.nullish(),
  /** Null when no e-mail is sent. */
  emailState: z.enum(['queued', 'sent', 'failed']).nullish(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const userClaimsSchema = z.object({ sub: idSchema, companyId: idSchema, role: z.enum(ALL_ROLES) });
