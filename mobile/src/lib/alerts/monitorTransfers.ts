import {
  DIAGNOSTIC,
  MALFUNCTION,
  MINUTE_MS,
  recordFailedTransferTest,
  recordPassedTransferTest,
  TRANSFER_MALFUNCTION_FAILURE_COUNT,
  type TransferTest,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { RetryingTask } from '../../utils/RetryingTask';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { SyncEngine } from '../sync/SyncEngine';
import type { AppClock } from '../time/AppClock';

interface MonitorDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'logger'>;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  session: Session;
  sync: SyncEngine;
}

const storedPhoneTest = new StoredValue<TransferTest>('transferTest');

/** The phone's part of the self-test is that it can reach the server, which makes the transfer. */
async function countPhoneFailures({ clock, database, sync }: MonitorDependencies): Promise<number> {
  const { isOnline, failure, lastPulledAtMs } = sync.store.getState();
  const storedTest = await storedPhoneTest.read(database);
  let test = storedTest ?? recordPassedTransferTest(clock.now());

  const isFailing = !isOnline || failure !== null;
  if (!isFailing && lastPulledAtMs !== null) test = recordPassedTransferTest(lastPulledAtMs);
  else if (isFailing && clock.now() >= Date.parse(test.dueAt)) test = recordFailedTransferTest(test, clock.now());

  if (test.dueAt !== storedTest?.dueAt)
    await database.runTransaction((transaction) => storedPhoneTest.write(transaction, test));
  return test.failureCount;
}

async function updateTransferFaults(dependencies: MonitorDependencies): Promise<void> {
  const { companyCache, dutyTracker, session } = dependencies;
  if (listDriverAccounts(session.store.getState()).length === 0) return;
  const phoneFailureCount = await countPhoneFailures(dependencies);
  const failureCount = Math.max(phoneFailureCount, companyCache.store.getState().serverInfo.transferFailureCount);
  await dutyTracker.observeInput({ type: 'faultChanged', code: DIAGNOSTIC.transfer, isActive: failureCount > 0 });
  await dutyTracker.observeInput({
    type: 'faultChanged',
    code: MALFUNCTION.transfer,
    isActive: failureCount >= TRANSFER_MALFUNCTION_FAILURE_COUNT,
  });
}

/** Sets the transfer diagnostic and malfunction from the phone's and the server's self-tests. */
export function monitorTransfers(dependencies: MonitorDependencies): void {
  const { adapters, companyCache, session, sync } = dependencies;
  const task = new RetryingTask(adapters, {
    description: 'checking the transfer self-tests',
    operation: () => updateTransferFaults(dependencies),
    intervalMs: 10 * MINUTE_MS,
  });
  adapters.clock.subscribeToTicks(() => task.runIfDue());
  for (const { store } of [companyCache, session, sync]) store.subscribe(() => void task.requestRun());
}
