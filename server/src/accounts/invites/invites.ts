import {
  DAY_MS,
  getFullName,
  toTimestamp,
  type authRoutes,
  type Invite,
  type Invitee,
  type RouteBody,
  type RouteResponse,
} from '@dutyline/core';
import type { Insertable } from 'kysely';
import type { InviteTable } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { enqueueJob } from '../../infrastructure/jobs/jobQueue';
import { countAttempt, limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { getCompany } from '../companies/queries';
import { generateCode } from '../credentials/generateCode';
import { signUserToken } from '../credentials/tokens';
import { createUser } from '../users/createUser';
import { deleteInvite, getPendingInvite, insertInvite } from './queries';
import { sendInviteJob } from './sendInviteJob';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

const MAX_FAILURES_PER_ADDRESS = 20;
/** In 15 minutes. */
const MAX_EMAILS_PER_COMPANY = 1000;

function limitCodeAttempts<Result>(
  dependencies: ServerDependencies,
  ip: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(dependencies, { [`invite-address:${ip}`]: MAX_FAILURES_PER_ADDRESS }, attempt);
}

export function createInvite(
  { database, clock }: ServerDependencies,
  companyId: string,
  fields: Omit<Insertable<InviteTable>, 'companyId' | 'code' | 'expiresAt'>,
): Promise<Invite> {
  const expiresAt = toTimestamp(clock.now() + INVITE_LIFETIME_MS);
  return insertInvite(database, { ...fields, companyId, code: generateCode(), expiresAt });
}

export async function inviteImportedDriver(
  dependencies: ServerDependencies,
  { companyId, user }: UserCaller,
  invitee: Invitee,
  importId: string,
): Promise<void> {
  const isEmailed = Boolean(invitee.email && dependencies.mailer);
  const invite = await createInvite(dependencies, companyId, {
    role: 'driver',
    inviteeName: getFullName(invitee),
    invitee,
    importId,
    emailState: isEmailed ? 'queued' : null,
  });
  if (!isEmailed) return;
  await countAttempt(dependencies, `invite-email-company:${companyId}`, MAX_EMAILS_PER_COMPANY);
  await enqueueJob(dependencies.database, sendInviteJob, {
    inviteId: invite.id,
    language: invitee.language ?? user.language,
  });
}

export function previewInvite(
  dependencies: ServerDependencies,
  code: string,
  ip: string,
): Promise<RouteResponse<typeof authRoutes.previewInvite>> {
  const { database, clock } = dependencies;
  return limitCodeAttempts(dependencies, ip, async () => {
    const { companyId, role, invitee } = await getPendingInvite(database, code, toTimestamp(clock.now()));
    const company = await getCompany(database, companyId);
    return { companyName: company.name, role, invitee };
  });
}

export function acceptInvite(
  dependencies: ServerDependencies,
  body: RouteBody<typeof authRoutes.acceptInvite>,
  ip: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  return limitCodeAttempts(dependencies, ip, () =>
    database.transaction().execute(async (transaction) => {
      const { id, companyId, role } = await getPendingInvite(transaction, body.code, toTimestamp(clock.now()));
      await deleteInvite(transaction, companyId, id);
      return { token: signUserToken(dependencies, await createUser(transaction, companyId, role, body)) };
    }),
  );
}
