import type { AppAdapters, LocalNotification } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { Session } from '../session/Session';

interface PresenterDependencies {
  adapters: Pick<AppAdapters, 'logger' | 'notifications'>;
  dutyTracker: DutyTracker;
  session: Session;
}

export type PresentNotification = (notification: LocalNotification) => void;

/**
 * Returns a function that shows a notification: silently in the sleeper berth, and after inspection mode has ended.
 * A message also waits until the drive is over.
 */
export function createPresenter({ adapters, session, dutyTracker }: PresenterDependencies): PresentNotification {
  const heldNotifications: LocalNotification[] = [];
  const presentNotification: PresentNotification = (notification) => {
    const { isMoving, operatorStatus } = dutyTracker.store.getState();
    const isMessage = notification.subject?.kind === 'ownMessage' || notification.subject?.kind === 'message';
    if (session.store.getState().isInspecting || (isMessage && (isMoving || operatorStatus === 'D'))) {
      heldNotifications.push(notification);
      return;
    }
    const isAnyoneInSleeper = dutyTracker.getState().profiles.some(({ status }) => status === 'SB');
    const isSilent = isMessage ? isAnyoneInSleeper : operatorStatus === 'SB';
    runInBackground(
      adapters.logger,
      'presenting a notification',
      adapters.notifications.present({ ...notification, isSilent }),
    );
  };
  const retryHeldNotifications = (): void => {
    for (const notification of heldNotifications.splice(0)) presentNotification(notification);
  };
  session.store.subscribe(retryHeldNotifications);
  dutyTracker.store.subscribe(retryHeldNotifications);
  return presentNotification;
}
