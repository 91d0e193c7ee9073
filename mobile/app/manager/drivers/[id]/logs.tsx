import { driverRoutes, dutyLogRoutes, getFullName } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../../src/components/common';
import { DailyLogView } from '../../../../src/components/logs/DailyLogView';
import { useLogDate } from '../../../../src/hooks/useLogDate';
import { useServerQuery } from '../../../../src/hooks/useServerQuery';

export default function ManagerLogsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [date, setDate] = useLogDate();
  const driver = useServerQuery(driverRoutes.get, { params: { id } }).data?.driver;
  const query = useServerQuery(dutyLogRoutes.listEvents, {
    params: { id },
    query: { firstDate: date, lastDate: date },
  });
  return (
    <ScreenLayout isFullWidth scrolls={false} title={driver ? getFullName(driver) : t('tabs.logs')}>
      <DailyLogView
        date={date}
        query={query}
        emptyState={{ icon: 'reader-outline', title: t('logs.emptyDay'), text: t('logs.emptyDayManagerText') }}
        onChangeDate={setDate}
        onEdit={(target) => router.push({ pathname: '/manager/drivers/[id]/propose', params: { id, ...target, date } })}
        onRefresh={query.refetch}
      />
    </ScreenLayout>
  );
}
