import { formatTown, joinDetails, stopRoutes, type Site } from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PagedRecordList, ScreenLayout } from '../../src/components/common';
import { SiteSheet } from '../../src/components/stops/SiteSheet';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';
import { formatMinutes } from '../../src/lib/shipments/stopTexts';

export default function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedServerQuery(stopRoutes.listSites, (offset) => ({ query: { offset } }));
  const [editedSite, setEditedSite] = useState<Site | null>(null);
  return (
    <ScreenLayout scrolls={false} title={t('sites.title')}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(site) => (
          <ListRow
            icon="business-outline"
            title={site.name}
            detail={joinDetails(formatTown(site), `${t('stops.freeTime')} ${formatMinutes(site.freeMinutes)}`)}
            onPress={() => setEditedSite(site)}
          />
        )}
        emptyState={{
          icon: 'business-outline',
          title: t('sites.empty'),
          text: t('sites.emptyText'),
          action: { label: t('shipments.title'), onPress: () => router.push('/manager/shipments') },
        }}
      />
      {editedSite && <SiteSheet site={editedSite} onClose={() => setEditedSite(null)} />}
    </ScreenLayout>
  );
}
