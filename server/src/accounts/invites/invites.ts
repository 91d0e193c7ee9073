import {
  DAY_MS,
  getFullName,
  toTimestamp,
  type authRoutes,
  type Invite,
  type Invitee,
  type RouteBody,
  type RouteResponse,
  type User,
} from '@dutyline/core';
import type { Insertable } from 'kysely';
import type { InviteTable } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { enqueueJob } from '../../infrastructure/jobs/jobQueue';
import { countAttempt, limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { getCompany } from '../companies/queries';
import { generateCode } from '../credentials/generateCode';
import { startSession } from '../sessions/sessions';
import { signInUser } from '../sign-in/signIn';
import { createUser } from '../users/createUser';
import { findUserByEmail } from '../users/queries';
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
  author: User,
  fields: Omit<Insertable<InviteTable>, 'companyId' | 'code' | 'expiresAt'>,
): Promise<Invite> {
  const expiresAt = toTimestamp(clock.now() + INVITE_LIFETIME_MS);
  return insertInvite(database, {
    ...fields,
    accessLevel: fields.role === 'manager' ? fields.accessLevel : 'full',
    companyId: author.companyId,
    authorId: author.id,
    authorName: getFullName(author),
    code: generateCode(),
    expiresAt,
  });
}

export async function inviteImportedDriver(
  dependencies: ServerDependencies,
  { companyId, user }: UserCaller,
  invitee: Invitee,
  importId: string,
): Promise<void> {
  const isEmailed = Boolean(invitee.email && dependencies.mailer);
  const invite = await createInvite(dependencies, user, {
    role: 'driver',
    accessLevel: 'full',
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

/** A repeat, as after a lost response, signs in the user whom the first request created. */
export function acceptInvite(
  dependencies: ServerDependencies,
  body: RouteBody<typeof authRoutes.acceptInvite>,
  ip: string,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  return limitCodeAttempts(dependencies, ip, async () => {
    const existingUser = await findUserByEmail(database, body.email);
    if (existingUser?.inviteCode === body.code) return signInUser(dependencies, body, ip);

    return database.transaction().execute(async (transaction) => {
      const invite = await getPendingInvite(transaction, body.code, toTimestamp(clock.now()));
      await deleteInvite(transaction, invite.companyId, invite.id);
      const user = await createUser(transaction, invite.companyId, invite.role, body, invite);
      return startSession({ ...dependencies, database: transaction }, user, body.phone);
    });
  });
}
