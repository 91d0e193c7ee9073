import { DAY_MS } from '@dutyline/core';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { LocalDatabase } from './database/LocalDatabase';
import { getQueueTopic } from './sync/queueRows';

declare module '@tanstack/react-query' {
  interface Register {
    /** The database topics whose changes make the query stale. */
    queryMeta: { topics: string[] };
  }
}

export function createQueryClient(database: LocalDatabase): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: DAY_MS } },
  });

  database.subscribeToChanges(async (changedTopics) => {
    const predicate = (query: Query): boolean => query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false;
    // Invalidation alone does not restart a first read that is still in progress.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  });
  // An uploaded receipt changes the server's lists and the IFTA report.
  database.subscribeToTopics([getQueueTopic('documents')], () =>
    queryClient.invalidateQueries({ queryKey: ['server'] }),
  );
  return queryClient;
}
