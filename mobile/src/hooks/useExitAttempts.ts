import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useServices } from './useServices';

/** Calls `onAttempt` instead of leaving the screen, for Back, a deep link and a notification tap. */
export function useExitAttempts(onAttempt: () => void): void {
  const { notifications } = useServices().adapters;
  const handleAttempt = useEffectEvent(onAttempt);
  useAndroidBackButton(onAttempt);
  usePreventRemove(true, onAttempt);

  useEffect(() => notifications.subscribeToTaps(() => handleAttempt()), [notifications]);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => handleAttempt());
    return () => subscription.remove();
  }, []);
}
