import { createHash, randomBytes } from 'node:crypto';
import {
  getFullName,
  RefusalError,
  toTimestamp,
  type ApiKey,
  type apiKeyRoutes,
  type RouteBody,
  type User,
} from '@dutyline/core';
import type { Database } from '../../infrastructure/database/connection';
import { readPage, type Page } from '../../infrastructure/database/pagination';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ApiKeyTable } from '../../infrastructure/database/tables/accounts';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { countAttempt } from '../../infrastructure/rate-limits/rateLimit';

export const API_KEY_PREFIX = 'dutyline_';
const MAX_KEYS_PER_COMPANY = 100;

/** A token has 256 random bits, so it needs no slow hash. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function createApiKey(
  dependencies: ServerDependencies,
  author: User,
  { id, name, scope }: RouteBody<typeof apiKeyRoutes.create>,
): Promise<{ token: string }> {
  const { database, clock } = dependencies;
  const { companyId } = author;
  await countAttempt(dependencies, `api-key-company:${companyId}`, MAX_KEYS_PER_COMPANY);
  const token = API_KEY_PREFIX + randomBytes(32).toString('base64url');
  const fields = {
    name,
    scope,
    tokenHash: hashToken(token),
    authorId: author.id,
    authorName: getFullName(author),
    createdAt: toTimestamp(clock.now()),
  };
  const savedKey = await database
    .insertInto('apiKeys')
    .values({ ...fields, id, companyId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields).where('apiKeys.companyId', '=', companyId))
    .returning('id')
    .executeTakeFirst();
  if (!savedKey) throw new RefusalError('id_in_use', `id ${id} belongs to another company's key`);
  return { token };
}

export function findApiKey(database: Database, token: string): Promise<ApiKeyTable | undefined> {
  return database.selectFrom('apiKeys').selectAll().where('tokenHash', '=', hashToken(token)).executeTakeFirst();
}

export async function markApiKeyUsed(database: Database, id: string, lastUsedAt: string): Promise<void> {
  await database.updateTable('apiKeys').set({ lastUsedAt }).where('id', '=', id).execute();
}

export function listApiKeys(database: Database, companyId: string, offset: number): Promise<Page<ApiKey>> {
  return readPage(
    database
      .selectFrom('apiKeys')
      .selectAll()
      .where('companyId', '=', companyId)
      .orderBy('createdAt', 'desc')
      .orderBy('id'),
    offset,
  );
}

export async function revokeApiKey(database: Database, companyId: string, id: string): Promise<void> {
  requireRow(
    await database
      .deleteFrom('apiKeys')
      .where((where) => where.and({ id, companyId }))
      .returning('id')
      .executeTakeFirst(),
    `API key ${id}`,
  );
}
