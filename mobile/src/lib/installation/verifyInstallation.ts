import { createEventCounters } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { LocalDatabase, Transaction } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { readEventCounters, storedEventCounters } from '../duty-log/eventCounters';
import { resetTrackerState } from '../duty-tracking/storedDutyState';
import { deleteFeedCursors } from '../session/feedCursor';
import { storedSession } from '../session/Session';
import { INITIAL_SESSION } from '../session/sessionState';
import type { TokenStore } from '../session/TokenStore';
import { storedCheckpoint } from '../sync/checkpoints';
import { resetSentRequestCounts } from '../sync/sentRecords';
import { storedClockAnchor } from '../time/storedClockAnchor';

/** In the keychain, which a backup does not carry to another phone. */
const INSTALLATION_KEY = 'installationId';

const storedHasKeychainId = new StoredValue<boolean>('hasKeychainId');

interface InstallationDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'logger' | 'secureStorage'>;
  database: LocalDatabase;
  tokens: TokenStore;
}

/** Returns true if the database was written on another phone, so that its keychain entries are missing here. */
async function isCopiedDatabase(
  { adapters, database, tokens }: InstallationDependencies,
  installationId: string,
): Promise<boolean> {
  const keychainId = await adapters.secureStorage.getItem(INSTALLATION_KEY);
  if (keychainId !== null) return keychainId !== installationId;
  if (await storedHasKeychainId.read(database)) return true;
  // The id has not been written yet, so the signed-in user's token decides.
  const account = (await storedSession.read(database))?.account;
  return account ? (await tokens.readToken(account.user.id)) === null : false;
}

/** Keeps the records and the queues. Drops what described the other phone: its session, clock and engine state. */
async function startNewInstallation(transaction: Transaction, createUuid: () => string): Promise<void> {
  await storedEventCounters.write(transaction, createEventCounters(createUuid()));
  await storedCheckpoint.write(transaction, null);
  await storedHasKeychainId.write(transaction, false);
  await resetSentRequestCounts(transaction);
  await deleteFeedCursors(transaction);
  await storedClockAnchor.write(transaction, null);
  await resetTrackerState(transaction);
  const wasSignedIn = Boolean((await storedSession.read(transaction))?.account);
  await storedSession.write(transaction, { ...INITIAL_SESSION, isExpired: wasSignedIn });
}

async function bindToKeychain(dependencies: InstallationDependencies): Promise<void> {
  const { adapters, database } = dependencies;
  if (await isCopiedDatabase(dependencies, (await readEventCounters(database)).installationId))
    await database.runTransaction((transaction) => startNewInstallation(transaction, adapters.createUuid));
  if (await storedHasKeychainId.read(database)) return;
  await adapters.secureStorage.setItem(INSTALLATION_KEY, (await readEventCounters(database)).installationId);
  await database.runTransaction((transaction) => storedHasKeychainId.write(transaction, true));
}

/** Gives a new or copied database an installation id and a checkpoint of its own. */
export async function verifyInstallation(dependencies: InstallationDependencies): Promise<void> {
  const { adapters, database } = dependencies;
  if (!(await storedEventCounters.read(database)))
    await database.runTransaction((transaction) => startNewInstallation(transaction, adapters.createUuid));

  // The keychain cannot be read before the phone's first unlock. Recording must start all the same.
  await bindToKeychain(dependencies).catch((error: unknown) =>
    adapters.logger.logError('comparing the installation id with the keychain failed', error),
  );

  if (await storedCheckpoint.read(database)) return;
  await database.runTransaction((transaction) =>
    storedCheckpoint.write(transaction, { id: adapters.createUuid(), requestCount: 0 }),
  );
}
