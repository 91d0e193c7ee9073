import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_WIDTH } from '../constants/theme';

export interface LayoutSize {
  width: number;
  height: number;
}

export const LayoutContext = createContext<LayoutSize | null>(null);

/** Returns the size of the enclosing LayoutArea: the app's window, or one pane of it. */
export function useLayoutSize(): LayoutSize {
  const windowSize = useWindowDimensions();
  return useContext(LayoutContext) ?? windowSize;
}

export function useIsWide(): boolean {
  return useLayoutSize().width >= WIDE_LAYOUT_WIDTH;
}
