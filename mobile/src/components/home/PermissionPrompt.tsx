import type { ReactNode } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { PermissionNotice } from '../common';

/** Asks for one missing permission of the hours warnings at a time. */
export function PermissionPrompt(): ReactNode {
  const hasNotifications = usePermission('notifications').status === 'granted';
  return <PermissionNotice name={hasNotifications ? 'exactAlarms' : 'notifications'} />;
}
