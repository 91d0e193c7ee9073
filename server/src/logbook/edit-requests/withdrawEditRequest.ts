import { RefusalError } from '@dutyline/core';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { changeDriverLog } from '../duty-log/changeDriverLog';
import { cancelEditRequest } from './editRequests';
import { findEditRequest, findVisibleRequest } from './queries';

/** A manager can withdraw any request of the company, and a driver one that they made. A repeat changes nothing. */
export async function withdrawEditRequest(
  dependencies: ServerDependencies,
  caller: UserCaller,
  id: string,
): Promise<void> {
  const { driverId } = requireRow(await findVisibleRequest(dependencies.database, caller, id), `edit request ${id}`);
  await changeDriverLog(dependencies, driverId, async (log) => {
    const request = requireRow(await findEditRequest(log.transaction, driverId, id), `edit request ${id}`);
    if (request.state === 'withdrawn') return;
    if (request.state !== 'pending') throw new RefusalError('edit_outdated', `edit request ${id} is ${request.state}`);
    await cancelEditRequest(log, request, 'withdrawn');
  });
}
