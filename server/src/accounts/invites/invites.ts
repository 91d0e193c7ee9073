import {
  DAY_MS,
  toTimestamp,
  type authRoutes,
  type Invite,
  type inviteRoutes,
  type RouteBody,
  type RouteResponse,
} from '@dutyline/core';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { limitFailures } from '../../infrastructure/rate-limits/rateLimit';
import { getCompany } from '../companies/queries';
import { generateCode } from '../credentials/generateCode';
import { signUserToken } from '../credentials/tokens';
import { createUser } from '../users/createUser';
import { deleteInvite, getPendingInvite, insertInvite } from './queries';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

const MAX_FAILURES_PER_ADDRESS = 20;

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
  body: RouteBody<typeof inviteRoutes.create>,
): Promise<Invite> {
  const expiresAt = toTimestamp(clock.now() + INVITE_LIFETIME_MS);
  return insertInvite(database, { ...body, companyId, code: generateCode(), expiresAt });
}

export function previewInvite(
  dependencies: ServerDependencies,
  code: string,
  ip: string,
): Promise<RouteResponse<typeof authRoutes.previewInvite>> {
  const { database, clock } = dependencies;
  return limitCodeAttempts(dependencies, ip, async () => {
    const { companyId, role } = await getPendingInvite(database, code, toTimestamp(clock.now()));
    const company = await getCompany(database, companyId);
    return { companyName: company.name, role };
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
