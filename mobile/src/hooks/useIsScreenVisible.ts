import { useIsFocused } from 'expo-router';
import { useDutyView } from './useDutyView';
import { useSessionState } from './useSessionState';

/** Returns true while the driving screen covers the app. A co-driver who opened their own records can keep working. */
export function useIsDrivingLocked(): boolean {
  const { isMoving, operatorId } = useDutyView();
  const { coDriverAccount } = useSessionState();
  return isMoving && coDriverAccount?.user.id !== operatorId;
}

/** A screen that is not visible makes no requests, so that driving costs the same data whichever screen was open. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsDrivingLocked();
  return isFocused && !isLocked;
}
