import { companyRoutes, getFullName } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, RequireAccess, ScreenLayout } from '../../../../src/components/common';
import { DriverPermissions } from '../../../../src/components/drivers/DriverPermissions';
import { ExemptionSettings } from '../../../../src/components/drivers/ExemptionSettings';
import { ExemptSetting } from '../../../../src/components/drivers/ExemptSetting';
import { RuleSetSettings } from '../../../../src/components/drivers/RuleSetSettings';
import { ViewedDriver } from '../../../../src/components/drivers/ViewedDriver';
import { SettingHistory } from '../../../../src/components/rules/SettingHistory';

export default function DriverRulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ViewedDriver>
      {(driver) => (
        <ScreenLayout title={t('rules.title')} subtitle={getFullName(driver)}>
          <RequireAccess route={companyRoutes.updateUser}>
            <AppText variant="detail">{t('rules.managerText')}</AppText>
            <RuleSetSettings driver={driver} />
            <DriverPermissions driver={driver} />
            <ExemptionSettings driver={driver} />
            <ExemptSetting driver={driver} />
          </RequireAccess>
          <SettingHistory />
        </ScreenLayout>
      )}
    </ViewedDriver>
  );
}
