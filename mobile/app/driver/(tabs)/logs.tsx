import { getDayInterval } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout, type EmptyStateProps } from '../../../src/components/common';
import { OwnDayDocuments } from '../../../src/components/documents/DayDocuments';
import { CertifySheet } from '../../../src/components/log-edits/CertifySheet';
import { DailyLogView } from '../../../src/components/logs/DailyLogView';
import { useDriverLog } from '../../../src/hooks/useDriverLog';
import { useLogDate, useLogToday } from '../../../src/hooks/useLogDate';
import { useLogSettings } from '../../../src/hooks/useLogSettings';
import { useServices } from '../../../src/hooks/useServices';

function useEmptyState(date: string): EmptyStateProps {
  const { t } = useTranslation();
  const today = useLogToday();
  if (date !== today) return { icon: 'reader-outline', title: t('logs.emptyDay') };
  return {
    icon: 'reader-outline',
    title: t('logs.empty'),
    action: { label: t('logs.chooseStatus'), onPress: () => router.navigate('/driver/home') },
  };
}

export default function DriverLogsScreen(): ReactNode {
  const { sync } = useServices();
  const [date, setDate] = useLogDate();
  const [isCertifying, setIsCertifying] = useState(false);
  const query = useDriverLog(getDayInterval(date, useLogSettings()));
  return (
    <ScreenLayout isTab isFullWidth scrolls={false}>
      <DailyLogView
        date={date}
        query={query}
        documents={<OwnDayDocuments date={date} />}
        emptyState={useEmptyState(date)}
        onChangeDate={setDate}
        onEdit={(target) => router.push({ pathname: '/driver/edit-log', params: { ...target, date } })}
        onCertify={() => setIsCertifying(true)}
        onRefresh={() => sync.syncNow()}
      />
      {isCertifying && <CertifySheet dates={[date]} onClose={() => setIsCertifying(false)} />}
    </ScreenLayout>
  );
}
