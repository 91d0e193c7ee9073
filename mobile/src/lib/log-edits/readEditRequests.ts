import { isChangeOutdated, parseTimeRange, type EditRequest } from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { DRIVER_LOG_TOPICS, readDriverLog } from '../duty-log/readDriverLog';
import { listPulledRecords } from '../records/pulledRecords';

export const EDIT_REQUEST_TOPICS = ['editRequest', ...DRIVER_LOG_TOPICS];

/** Reads the driver's requests, newest first, in the states that this phone's unsent answers and edits give them. */
export async function readEditRequests(reader: SqlReader, driverId: string): Promise<EditRequest[]> {
  const getState = async ({ id, state, proposed }: EditRequest): Promise<EditRequest['state']> => {
    if (state !== 'pending') return state;

    const { events } = await readDriverLog(reader, driverId, parseTimeRange(proposed));
    const recordState = events.find(({ edit }) => edit?.id === id)?.recordState ?? 'pending_edit';
    if (recordState !== 'pending_edit') return recordState === 'rejected' ? 'rejected' : 'accepted';
    return isChangeOutdated(events, proposed) ? 'outdated' : 'pending';
  };

  const requests = await listPulledRecords(reader, 'editRequest', driverId);
  return Promise.all(requests.map(async (request) => ({ ...request, state: await getState(request) })));
}
