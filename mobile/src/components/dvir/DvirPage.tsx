import { dvirRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnRecords } from '../../hooks/useOwnRecords';
import { useServerQuery } from '../../hooks/useServerQuery';
import { QueryView, ScreenLayout } from '../common';
import { DvirDetails } from './DvirDetails';

export function DvirPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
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
