import { createI18n } from '@dutyline/core';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column, EmptyState, ScreenLayout } from '../common';

/** Shown when the services cannot start, usually because a full disk keeps the database from opening. */
export function StartupFailureScreen(): ReactNode {
  const [i18n] = useState(() => createI18n(getLocales().map(({ languageCode }) => languageCode)));

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <ScreenLayout>
          <Column grows justify="center">
            <EmptyState
              icon="warning-outline"
              title={i18n.t('recovery.startTitle')}
              text={i18n.t('recovery.startText')}
            />
          </Column>
        </ScreenLayout>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
