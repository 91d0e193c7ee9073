import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { AppArea } from '../lib/navigation/appArea';
import { useServices } from './useServices';

/** Opens the screen of a tapped notification. For an owner, it first switches to the side that has that screen. */
export function useNotificationTaps(area: AppArea): void {
  const { adapters, session } = useServices();
  const [pendingPath, setPendingPath] = useState<string | null>(null);

  useEffect(
    () =>
      adapters.notifications.subscribeToTaps(async (path) => {
        if (session.store.getState().isInspecting) return;
        await session.setPreferences({ ownerMode: path.startsWith('/manager/') ? 'manage' : 'drive' });
        setPendingPath(path);
      }),
    [adapters, session],
  );

  useEffect(() => {
    if (pendingPath?.startsWith(`/${area}/`)) router.navigate(pendingPath, { withAnchor: true });
    setPendingPath(null);
  }, [area, pendingPath]);
}
