import { useStore } from 'zustand';
import type { Failure } from '../api/errors';
import { countQueueRows, getQueueTopic, type QueueCounts } from '../lib/records/queueRows';
import type { QueueName } from '../lib/records/types';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

/** The queues of records that a user creates knowingly. */
const USER_RECORD_QUEUES: QueueName[] = ['dutyLog', 'documents', 'media'];

export function useIsServerReachable(): boolean {
  return useStore(useServices().sync.store, (status) => status.isOnline);
}

export function useQueueCounts(queues: QueueName[] = USER_RECORD_QUEUES): QueueCounts {
  const { user } = useAccount();
  const { data } = useLocalQuery(['queueCounts', user.id, queues], queues.map(getQueueTopic), (reader) =>
    countQueueRows(reader, user.id, queues),
  );
  return data ?? { localCount: 0, failedCount: 0 };
}

/** Returns why sending or pulling fails although the server can be reached, or null. */
export function useSyncFailure(): Failure | null {
  return useStore(useServices().sync.store, ({ isOnline, failure }) => (isOnline ? failure : null));
}
