import { createI18n } from '@dutyline/core';
import Sqlite from 'better-sqlite3';
import { vi } from 'vitest';
import { createInProcessHttpClient } from '../../dev/api/inProcessHttpClient';
import { FakeClock } from '../../mobile/src/adapters/testing/FakeClock';
import { LocalDatabase } from '../../mobile/src/lib/database/LocalDatabase';
import { verifyInstallation } from '../../mobile/src/lib/installation/verifyInstallation';
import { CompanyCache } from '../../mobile/src/lib/session/CompanyCache';
import { TokenStore } from '../../mobile/src/lib/session/TokenStore';
import { AppClock } from '../../mobile/src/lib/time/AppClock';
import { connectSqlite, createMemoryStorage } from './phoneStorage';

export const TEST_VEHICLE = { id: '00000000-0000-4000-8000-000000000204', unitNumber: '204', vin: '1XXEXAMP0LE000204' };

export function buildResponse(body, status = 200) {
  return { status, body: JSON.stringify(body) };
}

export function buildErrorResponse(status, code) {
  return buildResponse({ error: { code, message: code } }, status);
}

/** Creates what every phone service depends on, with an empty database. `handleRequest` stands in for the server. */
export async function createBaseDependencies() {
  const handleRequest = vi.fn();
  const adapters = {
    clock: new FakeClock(),
    createUuid: () => crypto.randomUUID(),
    httpClient: createInProcessHttpClient(handleRequest),
    logger: { logError: vi.fn() },
    secureStorage: createMemoryStorage(),
    settings: createMemoryStorage(),
    lifecycle: { subscribeToActivations: vi.fn(), setWakeUpsEnabled: vi.fn() },
  };
  const sqlite = new Sqlite(':memory:');
  const database = new LocalDatabase(connectSqlite(sqlite), adapters.logger);
  await database.migrateSchema();
  const tokens = new TokenStore(adapters);
  await verifyInstallation({ adapters, database, tokens });
  return {
    adapters,
    clock: new AppClock(adapters, database),
    companyCache: new CompanyCache(database),
    database,
    handleRequest,
    i18n: createI18n(['en']),
    sqlite,
    tokens,
  };
}
