import { z } from 'zod';
import { JURISDICTION_NAMES } from '../geo/jurisdictionNames';
import { annotationSchema } from './dutyEvents';
import { buildTextSchema, dateSchema, idSchema, namedLocationSchema, timestampSchema } from './fields';
import { ALLOWABLE_EXEMPTIONS, CYCLE_RULES } from './hosRules';
import { buildSettingChangesSchema } from './settingChanges';
import { terminalSchema, TIMEZONES } from './terminals';

export const ALL_ROLES = ['driver', 'owner', 'manager'] as const;
export const DRIVING_ROLES = ['driver', 'owner'] as const;
export const MANAGING_ROLES = ['owner', 'manager'] as const;
export type Role = (typeof ALL_ROLES)[number];

/** What a manager may do. `maintenance` covers vehicles, trailers, defects and service. */
export const ACCESS_LEVELS = ['full', 'readOnly', 'maintenance'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];
export const MAINTENANCE_LEVELS: AccessLevel[] = ['full', 'maintenance'];

export const LANGUAGES = ['en', 'es', 'fr', 'pa', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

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

export const INSPECTION_REQUIREMENTS = ['none', 'pre', 'post', 'both'] as const;

export const companySettingsSchema = companyProfileSchema.extend({
  ...specialStatusSettingsSchema.shape,
  requiredInspections: z.enum(INSPECTION_REQUIREMENTS),
  /** More personal conveyance in one log day is a finding. */
  maxPersonalMiles: z.int().min(1).max(1000),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

const previousCycleRuleSchema = z.object({
  cycleRule: z.enum(CYCLE_RULES),
  endedAt: timestampSchema,
  authorName: z.string().optional(),
});
export type PreviousCycleRule = z.infer<typeof previousCycleRuleSchema>;

export const companySchema = companySettingsSchema.extend({
  requiredInspections: companySettingsSchema.shape.requiredInspections.default('none'),
  maxPersonalMiles: companySettingsSchema.shape.maxPersonalMiles.default(50),
  id: idSchema,
  /** Oldest first. Past time is judged by the rule that applied then. */
  previousCycleRules: z.array(previousCycleRuleSchema),
  /** The changes of every other setting. */
  settingChanges: buildSettingChangesSchema<CompanySettings>(companySettingsSchema.partial()),
  /** Includes deleted ones, which past days still follow. The main terminal is absent until it is edited. */
  terminals: z.array(terminalSchema).default([]),
  isTimezoneLocked: z.boolean(),
  createdAt: timestampSchema,
});
export type Company = z.infer<typeof companySchema>;

/** 49 CFR 395.1(e)(1) and (k) measure it in nautical miles. */
export const MAX_RADIUS_AIR_MILES = 150;

export const shortHaulSchema = z.object({
  /** Where the driver reports for work. */
  location: namedLocationSchema,
  radiusAirMiles: z.int().min(1).max(MAX_RADIUS_AIR_MILES),
});

/** A declaration under 49 CFR 390.23. */
export const emergencySchema = z.object({ reference: annotationSchema, endAt: timestampSchema });

/** The settings that a manager makes for one driver. Each change is dated. */
const driverSettingsSchema = specialStatusSettingsSchema.extend({
  exemptFlag: z.boolean(),
  /** Required while `exemptFlag` is set. */
  exemptReason: annotationSchema.nullable(),
  /** Null is the main terminal. */
  terminalId: idSchema.nullable(),
  /** Null is the company's rule set. */
  cycleRule: z.enum(CYCLE_RULES).nullable(),
  /** The rule sets to which the driver may switch. */
  otherCycleRules: z.array(z.enum(CYCLE_RULES)).max(CYCLE_RULES.length),
  shortHaul: shortHaulSchema.nullable(),
  allowedExemptions: z.array(z.enum(ALLOWABLE_EXEMPTIONS)).max(ALLOWABLE_EXEMPTIONS.length),
  emergency: emergencySchema.nullable(),
});
export type DriverSettings = z.infer<typeof driverSettingsSchema>;

export const userSettingsSchema = driverSettingsSchema.extend({
  active: z.boolean(),
  accessLevel: z.enum(ACCESS_LEVELS),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

const personalDetailsSchema = z.object({
  phoneNumber: z
    .string()
    .trim()
    .regex(/^(\+?[ (]*(\d[ ().-]*){7,15})?$/, 'invalid_phone_number')
    .max(30, 'invalid_phone_number')
    .optional(),
  licenseExpiresOn: dateSchema.nullish(),
  medicalCardExpiresOn: dateSchema.nullish(),
});

export const userSchema = userSettingsSchema.extend({
  ...personalDetailsSchema.shape,
  receivesMorningSummary: z.boolean().optional(),
  // The phone stores users, so a field that a released version lacks needs a default.
  terminalId: driverSettingsSchema.shape.terminalId.default(null),
  cycleRule: driverSettingsSchema.shape.cycleRule.default(null),
  otherCycleRules: driverSettingsSchema.shape.otherCycleRules.default([]),
  shortHaul: driverSettingsSchema.shape.shortHaul.default(null),
  allowedExemptions: driverSettingsSchema.shape.allowedExemptions.default([]),
  emergency: driverSettingsSchema.shape.emergency.default(null),
  settingChanges: buildSettingChangesSchema<UserSettings>(userSettingsSchema.partial()),

  id: idSchema,
  companyId: idSchema,
  role: z.enum(ALL_ROLES),
  accessLevel: z.enum(ACCESS_LEVELS).default('full'),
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

export const identitySchema = newUserSchema
  .pick({
    firstName: true,
    lastName: true,
    licenseNumber: true,
    licenseState: true,
  })
  .extend(personalDetailsSchema.shape);

/** The fields that users change themselves. */
export const profileSchema = newUserSchema
  .omit({ email: true, password: true })
  .extend({ ...personalDetailsSchema.shape, receivesMorningSummary: z.boolean() })
  .partial();
export type Profile = z.infer<typeof profileSchema>;

export const newDriverSchema = newUserSchema.required({ licenseNumber: true, licenseState: true });

/** What a manager's file says about a driver. It fills in the form with which the driver joins. */
export const inviteeSchema = newUserSchema.omit({ password: true, inspectionPin: true }).partial({ email: true });
export type Invitee = z.infer<typeof inviteeSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  role: z.enum(['driver', 'manager']),
  accessLevel: userSchema.shape.accessLevel,
  /** Null for an invite that version 1.0 made. */
  authorName: z.string().nullish(),
  /** Tells pending invites apart in the manager's list. */
  inviteeName: buildTextSchema(0, 60),
  expiresAt: timestampSchema,
  invitee: inviteeSchema.nullish(),
  /** Null when no e-mail is sent. */
  emailState: z.enum(['queued', 'sent', 'failed']).nullish(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const userClaimsSchema = z.object({ sub: idSchema, companyId: idSchema, role: z.enum(ALL_ROLES) });
