import { mergeById, type SyncState } from '@dutyline/core';
import { useQuery } from '@tanstack/react-query';
import type { RequestSender } from '../api/sendRequest';
import type { QueryState } from '../components/common';
import {
  listPulledRecords,
  savePulledRecords,
  type PulledKind,
  type PulledRecordByKind,
} from '../lib/database/pulledRecords';
import { QUEUE_BY_KIND, type RecordKind } from '../lib/sync/queuedRecords';
import { getQueueTopic, listUnsyncedRows } from '../lib/sync/queueRows';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useRequestSender, useServerQueryOptions } from './useServerQuery';
import { useServices } from './useServices';

/** A kind of record that the user creates on the phone and that the server then returns. */
export type OwnRecordKind = PulledKind & RecordKind;
export type OwnRecord<Kind extends OwnRecordKind> = PulledRecordByKind[Kind] & { syncState: SyncState };

/**
 * Lists the user's records from the local database, unsent ones first, so the list works offline.
 * While its screen is visible, `fetchPage` refreshes the stored copies.
 */
export function useOwnRecords<Kind extends OwnRecordKind>(
  kind: Kind,
  fetchPage: (sendRequest: RequestSender) => Promise<{ items: PulledRecordByKind[Kind][] }>,
): QueryState<OwnRecord<Kind>[]> {
  const { database } = useServices();
  const ownerId = useAccount().user.id;
  const sendRequest = useRequestSender();

  const { refetch } = useQuery({
    ...useServerQueryOptions(kind, {}),
    async queryFn() {
      const { items } = await fetchPage(sendRequest);
      await database.runTransaction((transaction) => savePulledRecords(transaction, kind, ownerId, items));
      return items.length;
    },
  });

  const { data, error, dataUpdatedAt } = useLocalQuery(
    [kind, ownerId],
    [kind, getQueueTopic(QUEUE_BY_KIND[kind])],
    async (reader) => {
      const unsyncedRows = await listUnsyncedRows(reader, ownerId, kind);
      const unsynced = mergeById<{ id: string }>(
        [],
        unsyncedRows.map(({ payload, state }) => ({ ...payload, syncState: state })),
      ).reverse() as OwnRecord<Kind>[];
      const synced = (await listPulledRecords(reader, kind, ownerId)).filter(
        (record) => !unsynced.some(({ id }) => id === record.id),
      );
      return [...unsynced, ...synced.map((record): OwnRecord<Kind> => ({ ...record, syncState: 'synced' }))];
    },
  );
  return { data, error, dataUpdatedAt, refetch };
}
