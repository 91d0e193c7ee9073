import { isMovingStatus, type DutyStatus } from '../schemas';

/** Returns why a message must not sound for a driver in `status`, or null if it may. */
export function getSilenceReason(status: DutyStatus | null | undefined): 'moving' | 'sleeper' | null {
  if (isMovingStatus(status)) return 'moving';
  return status === 'SB' ? 'sleeper' : null;
}
