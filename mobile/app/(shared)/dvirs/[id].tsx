import { dvirRoutes } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, ScreenLayout } from '../../../src/components/common';
import { DvirDetails } from '../../../src/components/dvir/DvirDetails';
import { useOwnRecords } from '../../../src/hooks/useOwnRecords';
import { useServerQuery } from '../../../src/hooks/useServerQuery';

export default function DvirScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ownReport = useOwnRecords('dvir', { id }).data?.[0];
  const query = useServerQuery(dvirRoutes.get, { params: { id } });
  return (
    <ScreenLayout title={t('dvir.formTitle')}>
      {ownReport ? (
        <DvirDetails dvir={ownReport} />
      ) : (
        <QueryView query={query}>{(dvir) => <DvirDetails dvir={dvir} />}</QueryView>
      )}
    </ScreenLayout>
  );
}
