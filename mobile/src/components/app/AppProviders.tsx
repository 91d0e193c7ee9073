import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../hooks/useServices';
import type { AppServices } from '../../lib/appServices';
import { LayoutArea } from '../common';

export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <LayoutArea>{children}</LayoutArea>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
