import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { PermissionNotice } from '../common';

/** Asks for one missing permission at a time, once the driver has started the work that needs it. */
export function PermissionPrompt({ hasLog }: { hasLog: boolean }): ReactNode {
  const isPaired = useStore(useServices().engineLink.store, ({ unit }) => unit !== undefined);
  const bluetooth = usePermission('bluetooth');
  const notifications = usePermission('notifications');
  const backgroundLocation = usePermission('backgroundLocation');
  if (isPaired && bluetooth.status === 'denied') return <PermissionNotice name="bluetooth" />;
  if (isPaired && backgroundLocation.status === 'undetermined') return <PermissionNotice name="backgroundLocation" />;
  return hasLog && notifications.status !== 'granted' && <PermissionNotice name="notifications" />;
}
