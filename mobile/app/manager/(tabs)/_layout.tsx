import { iftaRoutes, positionRoutes, sumBy } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertCategories } from '../../../src/components/alerts/useAlertCategories';
import { TabNavigator } from '../../../src/components/app/Navigators';
import { useCanCall } from '../../../src/hooks/useAccess';

export default function ManagerTabs(): ReactNode {
  const { t } = useTranslation();
  const canCall = useCanCall();
  const badgeCount = sumBy(useAlertCategories(), ({ count, isInWorklist }) => (isInWorklist ? 0 : count));
  return (
    <TabNavigator
      tabs={[
        {
          name: 'map',
          label: t('tabs.map'),
          icon: 'map-outline',
          selectedIcon: 'map',
          isHidden: !canCall(positionRoutes.listLatest),
        },
        {
          name: 'alerts',
          label: t('tabs.alerts'),
          icon: 'notifications-outline',
          selectedIcon: 'notifications',
          badgeCount,
        },
        { name: 'fleet', label: t('tabs.fleet'), icon: 'people-outline', selectedIcon: 'people' },
        {
          name: 'ifta',
          label: t('tabs.ifta'),
          icon: 'receipt-outline',
          selectedIcon: 'receipt',
          isHidden: !canCall(iftaRoutes.getReport),
        },
        { name: 'more', label: t('tabs.more'), icon: 'menu-outline', selectedIcon: 'menu' },
      ]}
    />
  );
}
