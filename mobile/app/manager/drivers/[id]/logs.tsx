import { dutyLogRoutes, getFullName, type User } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../../src/components/common';
import { DriverDayDocuments } from '../../../../src/components/documents/DayDocuments';
import { ViewedDriver } from '../../../../src/components/drivers/ViewedDriver';
import { DailyLogView } from '../../../../src/components/logs/DailyLogView';
import { useLogDate } from '../../../../src/hooks/useLogDate';
import { useServerQuery } from '../../../../src/hooks/useServerQuery';

function DriverLogs({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const { id } = driver;
  const [date, setDate] = useLogDate();

  const query = useServerQuery(dutyLogRoutes.listEvents, {
    params: { id },
    query: { firstDate: date, lastDate: date },
  });
  return (
    <ScreenLayout isFullWidth scrolls={false} title={getFullName(driver)}>
      <DailyLogView
        date={date}
        query={query}
        documents={<DriverDayDocuments driverId={id} date={date} />}
        emptyState={{ icon: 'reader-outline', title: t('logs.emptyDay'), text: t('logs.emptyDayManagerText') }}
        onChangeDate={setDate}
        onEdit={(target) => router.push({ pathname: '/manager/drivers/[id]/propose', params: { id, ...target, date } })}
        onRefresh={query.refetch}
      />
    </ScreenLayout>
  );
}

export default function ManagerLogsScreen(): ReactNode {
  return <ViewedDriver>{(driver) => <DriverLogs driver={driver} />}</ViewedDriver>;
}
