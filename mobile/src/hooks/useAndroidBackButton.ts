import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the back button's action while the component is mounted. The component mounted last receives the press. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent((): boolean => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
