import { router } from 'expo-router';

/** Returns to the driver's tabs and shows the log of `date`. */
export function openOwnLog(date: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/driver/logs', params: { date } });
}
