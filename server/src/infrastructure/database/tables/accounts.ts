import type { CycleRule, Invite, Invitee, Language, PreviousCycleRule, Role, Timezone } from '@dutyline/core';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

export interface CompanyTable {
  id: Generated<string>;
  name: string;
  dotNumber: string;
  timezone: Timezone;
  cycleRule: CycleRule;
  previousCycleRules: ColumnType<PreviousCycleRule[], never, string>;
  isTimezoneLocked: Generated<boolean>;
  allowsPersonalConveyance: Generated<boolean>;
  allowsYardMoves: Generated<boolean>;
  createdAt: string;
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
  firstName: string;
  lastName: string;
  eldUsername: string;
  supportUsername: string | null;
  licenseNumber: string | null;
  licenseState: string | null;
  language: Generated<Language>;
  exemptFlag: Generated<boolean>;
  exemptReason: string | null;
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
  importId: string | null;
  invitee: Invitee | null;
  emailState: NonNullable<Invite['emailState']> | null;
}

export interface RateLimitTable {
  key: string;
  attemptCount: number;
  expiresAt: string;
}
