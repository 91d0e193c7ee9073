import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, RecordList, ScreenLayout } from '../../../src/components/common';
import { SafetyEventRow } from '../../../src/components/safety/SafetyEventRow';
import { useOwnSafetyEvents } from '../../../src/hooks/useOwnSafetyEvents';

export default function DriverSafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnSafetyEvents();
  return (
    <ScreenLayout scrolls={false} title={t('safety.title')}>
      <QueryView query={query}>
        {(events) => (
          <RecordList
            items={events}
            getKey={({ id }) => id}
            renderRow={(event) => <SafetyEventRow event={event} href={`/driver/safety/${event.id}`} />}
            emptyState={{ icon: 'shield-checkmark-outline', title: t('safety.emptyWeek'), text: t('safety.emptyText') }}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
