import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/types';
import { QueryView } from './QueryView';
import { ScreenLayout } from './ScreenLayout';

/** For a screen whose content renders its own layout: shows the loading and error states under `title` until then. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? (
    <ScreenLayout title={title}>
      <QueryView query={query}>{children}</QueryView>
    </ScreenLayout>
  ) : (
    children(query.data)
  );
}
