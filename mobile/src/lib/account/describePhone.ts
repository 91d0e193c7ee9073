import type { SessionPhone } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';

const MAX_NAME_LENGTH = 40;

/** Names this phone in a request that starts a session. */
export async function describePhone({
  adapters,
  database,
}: {
  adapters: Pick<AppAdapters, 'system'>;
  database: LocalDatabase;
}): Promise<SessionPhone> {
  const { installationId } = await readEventCounters(database);
  const characters = [...adapters.system.getPhoneName()];
  return { id: installationId, name: characters.slice(0, MAX_NAME_LENGTH).join('') };
}
