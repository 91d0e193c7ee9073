import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRecordList, ScreenLayout } from '../../../src/components/common';
import { SafetyEventRow } from '../../../src/components/safety/SafetyEventRow';
import { useOwnRecords } from '../../../src/hooks/useOwnRecords';

export default function DriverSafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnRecords('safetyEvent');
  return (
    <ScreenLayout scrolls={false} title={t('safety.title')}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(event) => (
          <SafetyEventRow event={event} onPress={() => router.push(`/driver/safety/${event.id}`)} />
        )}
        emptyState={{ icon: 'shield-checkmark-outline', title: t('safety.emptyWeek'), text: t('safety.emptyText') }}
      />
    </ScreenLayout>
  );
}
