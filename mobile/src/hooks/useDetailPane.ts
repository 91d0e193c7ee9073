import { router, type Href } from 'expo-router';
import { createContext, useContext, type ReactElement } from 'react';

export interface Detail {
  /** The route that shows it as a screen of its own. */
  href: Href & string;
  element: ReactElement;
}

interface ListPane {
  selectedHref: string | undefined;
  showDetail(detail: Detail): void;
}

/** Set for the list of a SplitView that has room for its second pane. */
export const ListPaneContext = createContext<ListPane | null>(null);

/** Inside a second pane, the function that closes it. */
export const ClosePaneContext = createContext<(() => void) | null>(null);

/** Leaves the screen, also when a deep link opened it with nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns a function that opens a detail beside its list or, without room for that, as a screen. */
export function useOpenDetail(): (detail: Detail) => void {
  return useContext(ListPaneContext)?.showDetail ?? (({ href }) => router.push(href));
}

/** Returns a function that closes the enclosing pane or screen. */
export function useClosePage(): () => void {
  return useContext(ClosePaneContext) ?? navigateBack;
}
