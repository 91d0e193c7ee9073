import type {
  AccessLevel,
  AccountEvent,
  ApiKey,
  Company,
  CycleRule,
  Invite,
  Invitee,
  Language,
  PreviousCycleRule,
  Role,
  Terminal,
  TerminalFields,
  Timezone,
  User,
  UserSession,
} from '@dutyline/core';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

export interface CompanyTable {
  id: Generated<string>;
  name: string;
  dotNumber: string;
  timezone: Timezone;
  cycleRule: CycleRule;
  previousCycleRules: ColumnType<PreviousCycleRule[], never, string>;
  settingChanges: ColumnType<Company['settingChanges'], never, string>;
  isTimezoneLocked: Generated<boolean>;
  isSuspended: Generated<boolean>;
  requiredInspections: Generated<Company['requiredInspections']>;
  maxPersonalMiles: Generated<number>;
  allowsPersonalConveyance: Generated<boolean>;
  allowsYardMoves: Generated<boolean>;
  createdAt: string;
}

export interface TerminalTable extends TerminalFields {
  id: string;
  companyId: string;
  deleted: Generated<boolean>;
  settingChanges: ColumnType<Terminal['settingChanges'], never, string>;
}

export interface UserTable {
  id: Generated<string>;
  companyId: string;
  role: Role;
  email: string;
  passwordHash: string;
  resetCodeHash: string | null;
  resetCodeExpiresAt: string | null;
  inspectionPin: string | null;
  tokenVersion: Generated<number>;
  endedSessionIds: Generated<string[]>;
  accessLevel: Generated<AccessLevel>;
  /** The code with which the user joined. */
  inviteCode: string | null;
  firstName: string;
  lastName: string;
  eldUsername: string;
  supportUsername: string | null;
  licenseNumber: string | null;
  licenseState: string | null;
  language: Generated<Language>;
  phoneNumber: Generated<string>;
  licenseExpiresOn: string | null;
  medicalCardExpiresOn: string | null;
  receivesMorningSummary: Generated<boolean>;
  exemptFlag: Generated<boolean>;
  exemptReason: string | null;
  terminalId: string | null;
  cycleRule: CycleRule | null;
  otherCycleRules: Generated<CycleRule[]>;
  shortHaul: User['shortHaul'];
  allowedExemptions: Generated<User['allowedExemptions']>;
  emergency: User['emergency'];
  settingChanges: ColumnType<User['settingChanges'], never, string>;
  allowsPersonalConveyance: Generated<boolean>;
  allowsYardMoves: Generated<boolean>;
  deactivatedAt: string | null;
  isDeleted: Generated<boolean>;
  active: GeneratedAlways<boolean>;
  logRevision: Generated<number>;
  backOfficeSequenceId: Generated<number>;
  lastSyncedAt: string | null;
  hasPendingLogImport: Generated<boolean>;
  violationsEvaluatedAt: string | null;
}

/** A superset of `User`. Response schemas remove the other columns. */
export type UserRow = Selectable<UserTable>;

export interface InviteTable extends Omit<Invite, 'id' | 'invitee' | 'emailState'> {
  id: Generated<string>;
  companyId: string;
  authorId: string | null;
  importId: string | null;
  invitee: Invitee | null;
  emailState: NonNullable<Invite['emailState']> | null;
}

export interface RateLimitTable {
  key: string;
  attemptCount: number;
  expiresAt: string;
}

export interface SessionTable extends Omit<UserSession, 'isCurrent'> {
  userId: string;
  installationId: string | null;
}

export interface AccountEventTable extends Omit<AccountEvent, 'id'> {
  id: Generated<string>;
  userId: string;
}

export interface ApiKeyTable extends ApiKey {
  companyId: string;
  authorId: string;
  tokenHash: string;
}
