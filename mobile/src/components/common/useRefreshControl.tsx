import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { COLOR } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const refresh = useAsyncAction(async () => onRefresh?.());
  return (
    onRefresh && <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} tintColor={COLOR.accent} />
  );
}
