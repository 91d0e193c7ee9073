import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreLayout } from '../../../src/components/account/MoreLayout';
import { ListCard, ListRow } from '../../../src/components/common';

export default function DriverMoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MoreLayout>
      <ListCard>
        <ListRow
          icon="warning-outline"
          title={t('violations.title')}
          onPress={() => router.push('/driver/violations')}
        />
        <ListRow icon="sync-outline" title={t('sync.title')} onPress={() => router.push('/sync')} />
      </ListCard>
    </MoreLayout>
  );
}
