import { getNotificationPath, type NotificationPath } from '@dutyline/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { AppArea } from '../lib/navigation/appArea';
import { runInBackground } from '../utils/logging';
import { useServices } from './useServices';

/** Opens the screen of a tapped notification. For an owner, it first switches to the side that has that screen. */
export function useNotificationTaps(area: AppArea): void {
  const { adapters, session } = useServices();
  const [pendingPath, setPendingPath] = useState<NotificationPath | null>(null);

  useEffect(() => {
    const openPath = async (path: NotificationPath): Promise<void> => {
      await session.setPreferences({ ownerMode: path.startsWith('/manager/') ? 'manage' : 'drive' });
      setPendingPath(path);
    };
    return adapters.notifications.subscribeToTaps((subject) => {
      if (!subject || session.store.getState().isInspecting) return;
      runInBackground(adapters.logger, 'opening a notification', openPath(getNotificationPath(subject)));
    });
  }, [adapters, session]);

  useEffect(() => {
    if (pendingPath?.startsWith(`/${area}/`)) router.navigate(pendingPath, { withAnchor: true });
    setPendingPath(null);
  }, [area, pendingPath]);
}
