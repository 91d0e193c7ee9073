import type { SessionPhone } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';

/** Names this phone in a request that starts a session. */
export async function describePhone({
  adapters,
  database,
}: {
  adapters: Pick<AppAdapters, 'system'>;
  database: LocalDatabase;
}): Promise<SessionPhone> {
  const { installationId } = await readEventCounters(database);
  return { id: installationId, name: [...adapters.system.getPhoneName()].slice(0, 40).join('') };
}
