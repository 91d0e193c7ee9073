import { positionRoutes } from '@dutyline/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButton, QueryView, ScreenLayout } from '../../../src/components/common';
import { SetupChecklist, useSetupSteps } from '../../../src/components/company/SetupChecklist';
import { FleetMap } from '../../../src/components/map/FleetMap';
import { OfficeMessagesButton } from '../../../src/components/messages/MessagesButton';
import { COLOR } from '../../../src/constants/theme';
import { useCanCall } from '../../../src/hooks/useAccess';
import { useIsOwnerOperator } from '../../../src/hooks/useCompanyState';
import { useServerQuery } from '../../../src/hooks/useServerQuery';

function FleetMapPage(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(positionRoutes.listLatest, {});
  const setupSteps = useSetupSteps();
  const isSettingUp =
    setupSteps.some(({ isDone }) => !isDone) && query.data?.vehicles.every(({ position }) => !position);

  const officeActions = !useIsOwnerOperator() && (
    <>
      {!isSettingUp && (
        <BadgeButton
          icon="search"
          color={COLOR.accent}
          label={t('dispatch.title')}
          onPress={() => router.push('/manager/find-driver')}
        />
      )}
      <OfficeMessagesButton />
    </>
  );
  return (
    <ScreenLayout
      isTab
      isFullWidth={!isSettingUp}
      scrolls={isSettingUp === true}
      title={t('tabs.map')}
      headerAction={officeActions}
    >
      {isSettingUp ? (
        <SetupChecklist steps={setupSteps} />
      ) : (
        <QueryView query={query}>{({ vehicles }) => <FleetMap locations={vehicles} />}</QueryView>
      )}
    </ScreenLayout>
  );
}

export default function FleetMapScreen(): ReactNode {
  const canCall = useCanCall();
  return canCall(positionRoutes.listLatest) ? <FleetMapPage /> : <Redirect href="/manager/alerts" />;
}
