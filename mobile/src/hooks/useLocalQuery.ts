import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { SqlReader } from '../lib/database/LocalDatabase';
import { useServices } from './useServices';

export function useLocalQueryOptions<Data>(
  key: unknown[],
  topics: string[],
  read: (reader: SqlReader) => Promise<Data>,
): UseQueryOptions<Data> {
  const { database } = useServices();
  return { queryKey: ['local', ...key], queryFn: () => database.runTransaction(read), meta: { topics }, gcTime: 0 };
}

/** Reads the local database, and again after each change to one of `topics`. `key` must name every input of `read`. */
export function useLocalQuery<Data>(
  key: unknown[],
  topics: string[],
  read: (reader: SqlReader) => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery(useLocalQueryOptions(key, topics, read));
}
