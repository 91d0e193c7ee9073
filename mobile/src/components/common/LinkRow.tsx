import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

/** A ListRow that opens another screen. */
export function LinkRow({ href, ...row }: Omit<ListRowProps, 'onPress'> & { href: Href }): ReactNode {
  return <ListRow {...row} onPress={() => router.push(href)} />;
}
