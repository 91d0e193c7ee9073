import { documentRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { mergeDocuments, useOwnDocuments } from '../../hooks/useDocuments';
import { useServerQuery } from '../../hooks/useServerQuery';
import { DocumentCard } from './DocumentCard';

export function DriverDayDocuments({ driverId, date }: { driverId: string; date: string }): ReactNode {
  const { data } = useServerQuery(documentRoutes.list, { query: { driverId, date } });
  return <DocumentCard documents={data?.items ?? []} />;
}

/** The phone keeps the newest documents. Those of an earlier day come from the server. */
export function OwnDayDocuments({ date }: { date: string }): ReactNode {
  const driverId = useAccount().user.id;
  const { data: ownDocuments = [], hasNextPage } = useOwnDocuments();
  const { data } = useServerQuery(documentRoutes.list, { query: { driverId, date } }, { isEnabled: hasNextPage });
  return (
    <DocumentCard
      documents={mergeDocuments(
        data?.items ?? [],
        ownDocuments.filter((document) => document.date === date),
      )}
    />
  );
}
