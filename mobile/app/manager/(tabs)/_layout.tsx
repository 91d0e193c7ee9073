import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '../../../src/components/app/Navigators';

export default function ManagerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator
      tabs={[
        { name: 'fleet', label: t('tabs.fleet'), icon: 'people-outline', selectedIcon: 'people' },
        { name: 'more', label: t('tabs.more'), icon: 'menu-outline', selectedIcon: 'menu' },
      ]}
    />
  );
}
