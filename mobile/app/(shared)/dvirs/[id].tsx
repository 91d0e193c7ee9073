import { dvirRoutes } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, ScreenLayout } from '../../../src/components/common';
import { DvirDetails } from '../../../src/components/dvir/DvirDetails';
import { useOwnDvirs } from '../../../src/hooks/useDvirs';
import { useServerQuery } from '../../../src/hooks/useServerQuery';

export default function DvirScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ownReport = useOwnDvirs().data?.find((dvir) => dvir.id === id);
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
