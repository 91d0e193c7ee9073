import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '../../../src/components/app/Navigators';

export default function DriverTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator
      tabs={[
        { name: 'home', label: t('tabs.home'), icon: 'speedometer-outline', selectedIcon: 'speedometer' },
        { name: 'logs', label: t('tabs.logs'), icon: 'reader-outline', selectedIcon: 'reader' },
        { name: 'dvir', label: t('tabs.dvir'), icon: 'clipboard-outline', selectedIcon: 'clipboard' },
        { name: 'more', label: t('tabs.more'), icon: 'menu-outline', selectedIcon: 'menu' },
      ]}
    />
  );
}
