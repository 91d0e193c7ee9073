import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreLayout } from '../../../src/components/account/MoreLayout';
import { ListCard, ListRow } from '../../../src/components/common';

export default function ManagerMoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MoreLayout>
      <ListCard>
        <ListRow
          icon="business-outline"
          title={t('company.settings')}
          onPress={() => router.push('/manager/company')}
        />
        <ListRow
          icon="id-card-outline"
          title={t('company.managers')}
          onPress={() => router.push('/manager/managers')}
        />
        <ListRow icon="ticket-outline" title={t('invites.title')} onPress={() => router.push('/manager/invites')} />
        <ListRow icon="sync-outline" title={t('sync.title')} onPress={() => router.push('/sync')} />
      </ListCard>
    </MoreLayout>
  );
}
