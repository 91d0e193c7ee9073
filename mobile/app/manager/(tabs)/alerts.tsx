import { PAGE_SIZE } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertCategories } from '../../../src/components/alerts/useAlertCategories';
import { Badge, ListCard, ListRow, PermissionNotice, ScreenLayout } from '../../../src/components/common';
import { StaleDataNotice } from '../../../src/components/sync/StaleDataNotice';
import { COLOR } from '../../../src/constants/theme';
import { useServices } from '../../../src/hooks/useServices';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <ScreenLayout isTab title={t('tabs.alerts')} onRefresh={() => sync.pullNow()}>
      <StaleDataNotice />
      <ListCard>
        {useAlertCategories().map(({ path, icon, title, count, latestText }) => (
          <ListRow
            key={title}
            icon={icon}
            iconColor={count > 0 ? COLOR.warning : COLOR.secondaryText}
            title={title}
            detail={latestText ?? t('alerts.allClear')}
            trailing={
              count > 0 && <Badge label={count >= PAGE_SIZE ? `${PAGE_SIZE}+` : String(count)} color={COLOR.warning} />
            }
            onPress={() => router.push(path)}
          />
        ))}
      </ListCard>
      <PermissionNotice name="notifications" />
    </ScreenLayout>
  );
}
