import {
  compareText,
  convertReceiptToDocument,
  mergeById,
  type SupportingDocument,
  type SyncState,
} from '@dutyline/core';
import type { PagedQueryState } from './types';
import { useAccount } from './useAccount';
import { useOwnRecords } from './useOwnRecords';

export type ListedDocument = SupportingDocument & { syncState?: SyncState };

/** Merges two lists, of which `ownDocuments` has the later state, and sorts them newest first. */
export function mergeDocuments(documents: ListedDocument[], ownDocuments: ListedDocument[]): ListedDocument[] {
  return mergeById(documents, ownDocuments)
    .filter(({ isWithdrawn }) => !isWithdrawn)
    .sort((left, right) => compareText(right.date, left.date) || compareText(right.at ?? '', left.at ?? ''));
}

/** The signed-in driver's documents and fuel receipts. It works offline. */
export function useOwnDocuments(): PagedQueryState<ListedDocument> {
  const { user } = useAccount();
  const query = useOwnRecords('document');
  const receipts = (useOwnRecords('fuelReceipt').data ?? []).map((receipt) => ({
    ...convertReceiptToDocument(receipt, user.id),
    syncState: receipt.syncState,
  }));
  return {
    ...query,
    data:
      query.data &&
      mergeDocuments(
        query.data.filter(({ driverId }) => driverId === user.id),
        receipts,
      ),
  };
}
