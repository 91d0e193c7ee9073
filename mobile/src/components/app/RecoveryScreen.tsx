import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, ScreenLayout, useFailureToast } from '../common';

/** Shown after a render error. Duty tracking runs outside React, so it continues. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const restartScreens = async (): Promise<void> => {
    await retry();
    router.replace('/');
  };
  return (
    <ScreenLayout>
      <Column grows justify="center">
        <EmptyState
          icon="refresh-outline"
          title={t('recovery.title')}
          text={t('recovery.text')}
          action={{ label: t('common.retry'), onPress: () => reportFailure(restartScreens()) }}
        />
      </Column>
    </ScreenLayout>
  );
}
