import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '../src/components/app/Navigators';
import { ToastHost } from '../src/components/common';
import { SheetHost } from '../src/components/common/SheetHost';
import { DrivingLock } from '../src/components/driving/DrivingLock';
import { DutyFrame } from '../src/components/driving/DutyFrame';
import { usePhotoRecovery } from '../src/components/media/usePhotoRecovery';
import { useAppArea } from '../src/hooks/useAppArea';
import { useNotificationTaps } from '../src/hooks/useNotificationTaps';

export { RecoveryScreen as ErrorBoundary } from '../src/components/app/RecoveryScreen';

export default function RootLayout(): ReactNode {
  const area = useAppArea();
  useNotificationTaps(area);
  usePhotoRecovery();
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <DrivingLock>
        <SheetHost>
          <DutyFrame>
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="index" />
              <Stack.Protected guard={area === 'auth'}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
              <Stack.Protected guard={area === 'driver'}>
                <Stack.Screen name="driver" />
              </Stack.Protected>
              <Stack.Protected guard={area === 'manager'}>
                <Stack.Screen name="manager" />
              </Stack.Protected>
              <Stack.Protected guard={area === 'inspection'}>
                <Stack.Screen name="inspection" options={{ gestureEnabled: false }} />
              </Stack.Protected>
              <Stack.Protected guard={area === 'locked'}>
                <Stack.Screen name="locked" />
              </Stack.Protected>
              <Stack.Protected guard={area !== 'inspection' && area !== 'locked'}>
                <Stack.Screen name="help" />
              </Stack.Protected>
              <Stack.Protected guard={area === 'driver' || area === 'manager'}>
                <Stack.Screen name="(shared)" />
              </Stack.Protected>
            </Stack>
          </DutyFrame>
        </SheetHost>
      </DrivingLock>
      <ToastHost />
    </ThemeProvider>
  );
}
