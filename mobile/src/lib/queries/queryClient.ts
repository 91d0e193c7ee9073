import { DAY_MS } from '@dutyline/core';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { Logger } from '../../utils/logging';
import type { LocalDatabase } from '../database/LocalDatabase';
import { getQueueTopic } from '../records/queueRows';

declare module '@tanstack/react-query' {
  interface Register {
    /** The database topics whose changes make the query stale. */
    queryMeta: { topics: string[] };
  }
}

export function createQueryClient(database: LocalDatabase, logger: Logger): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError("a screen's query failed", error) }),
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: DAY_MS } },
  });

  const reloadLocalQueries = async (changedTopics: ReadonlySet<string>): Promise<void> => {
    const predicate = (query: Query): boolean => query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false;
    // Invalidation alone does not restart a first read that is still in progress.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  };
  database.subscribeToChanges((changedTopics) => void reloadLocalQueries(changedTopics));
  // An uploaded receipt changes the server's lists and the IFTA report.
  database.subscribeToTopics(
    [getQueueTopic('documents')],
    () => void queryClient.invalidateQueries({ queryKey: ['server'] }),
  );
  return queryClient;
}
