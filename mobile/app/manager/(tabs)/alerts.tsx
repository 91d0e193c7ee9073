import { PAGE_SIZE } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertCategories } from '../../../src/components/alerts/useAlertCategories';
import { Badge, DetailRow, ListCard, PermissionNotice, ScreenLayout, SplitView } from '../../../src/components/common';
import { StaleDataNotice } from '../../../src/components/sync/StaleDataNotice';
import { COLOR } from '../../../src/constants/theme';
import { useServices } from '../../../src/hooks/useServices';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <SplitView placeholder={{ icon: 'notifications-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout isTab title={t('tabs.alerts')} onRefresh={() => sync.pullNow()}>
        <StaleDataNotice />
        <ListCard>
          {useAlertCategories().map(({ title, count, latestText, ...category }) => (
            <DetailRow
              key={title}
              {...category}
              iconColor={count > 0 ? COLOR.warning : COLOR.secondaryText}
              title={title}
              detail={latestText ?? t('alerts.allClear')}
              trailing={
                count > 0 && (
                  <Badge label={count >= PAGE_SIZE ? `${PAGE_SIZE}+` : String(count)} color={COLOR.warning} />
                )
              }
            />
          ))}
        </ListCard>
        <PermissionNotice name="notifications" />
      </ScreenLayout>
    </SplitView>
  );
}
