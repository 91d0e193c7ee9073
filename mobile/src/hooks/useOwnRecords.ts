import { PAGE_SIZE, type SyncState } from '@dutyline/core';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { SqlReader } from '../lib/database/LocalDatabase';
import { listPulledRecords, savePulledPage } from '../lib/records/pulledRecords';
import { getKindTopic, listUnsyncedRows } from '../lib/records/queueRows';
import { getPull, type PayloadByKind } from '../lib/records/recordKinds';
import type { PagedQueryState } from './types';
import { useAccount } from './useAccount';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useLocalQueryOptions } from './useLocalQuery';
import { useRequestSender } from './useServerQuery';
import { useServices } from './useServices';

/** A kind of record that the user creates on the phone and that the server then lists. */
export type OwnRecordKind = 'document' | 'dvir' | 'fuelReceipt' | 'message' | 'safetyEvent' | 'transfer';
export type OwnRecord<Kind extends OwnRecordKind> = PayloadByKind[Kind] & { syncState: SyncState };

interface OwnRecordOptions {
  /** Lists only this record. */
  id?: string;
  /** Without it, the stored copies are refreshed only when the screen opens. */
  refetchIntervalMs?: number;
}

/** Lists the unsent records first. */
async function readOwnRecords<Kind extends OwnRecordKind>(
  reader: SqlReader,
  kind: Kind,
  ownerId: string,
  filter: { id?: string; limit: number },
): Promise<OwnRecord<Kind>[]> {
  const recordById = new Map<string, OwnRecord<Kind>>();
  for (const { recordId, payload, state } of (await listUnsyncedRows(reader, ownerId, kind)).reverse()) {
    const isListed = filter.id === undefined || filter.id === recordId;
    if (isListed && !recordById.has(recordId)) recordById.set(recordId, { ...payload, syncState: state });
  }
  for (const record of await listPulledRecords(reader, kind, ownerId, filter)) {
    if (!recordById.has(record.id)) recordById.set(record.id, { ...record, syncState: 'synced' });
  }
  return [...recordById.values()];
}

/** Lists the user's records from the local database, so the list works offline. Each page also refreshes its copies. */
export function useOwnRecords<Kind extends OwnRecordKind>(
  kind: Kind,
  { id, refetchIntervalMs }: OwnRecordOptions = {},
): PagedQueryState<OwnRecord<Kind>> {
  const { database } = useServices();
  const ownerId = useAccount().user.id;
  const sendRequest = useRequestSender();
  const [limit, setLimit] = useState(PAGE_SIZE);

  const serverPages = useInfiniteQuery({
    queryKey: ['ownRecords', ownerId, kind],
    subscribed: useIsScreenVisible(),
    refetchInterval: refetchIntervalMs,
    gcTime: 0,
    initialPageParam: 0,
    async queryFn({ pageParam: offset }) {
      const page = await getPull(kind).fetchPage?.(sendRequest, ownerId, offset);
      if (page)
        await database.runTransaction((transaction) => savePulledPage(transaction, kind, ownerId, offset, page.items));
      return { nextOffset: page?.nextOffset };
    },
    getNextPageParam: ({ nextOffset }) => nextOffset,
  });
  const { data, error, dataUpdatedAt } = useQuery({
    ...useLocalQueryOptions([kind, ownerId, id, limit], [kind, getKindTopic(kind)], (reader) =>
      readOwnRecords(reader, kind, ownerId, { id, limit }),
    ),
    placeholderData: keepPreviousData,
  });

  const fetchNextPage = async (): Promise<void> => {
    setLimit(limit + PAGE_SIZE);
    if (serverPages.hasNextPage) await serverPages.fetchNextPage();
  };
  const hasMoreStored = data !== undefined && data.length >= limit;
  return {
    data,
    error,
    dataUpdatedAt,
    refetch: serverPages.refetch,
    hasNextPage: serverPages.hasNextPage || hasMoreStored,
    isFetching: serverPages.isFetchingNextPage,
    fetchNextPage,
  };
}
