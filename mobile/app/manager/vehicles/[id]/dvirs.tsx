import { dvirRoutes } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRecordList, ScreenLayout, SplitView } from '../../../../src/components/common';
import { DvirRow } from '../../../../src/components/dvir/DvirRow';
import { useNames } from '../../../../src/hooks/useNames';
import { usePagedServerQuery } from '../../../../src/hooks/useServerQuery';

export default function VehicleDvirsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const query = usePagedServerQuery(dvirRoutes.list, (offset) => ({ query: { vehicleId, offset } }));
  return (
    <SplitView placeholder={{ icon: 'clipboard-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout scrolls={false} title={t('dvir.title')} subtitle={useNames().getAssetName(vehicleId)}>
        <PagedRecordList
          query={query}
          getKey={({ id }) => id}
          renderRow={(dvir) => <DvirRow dvir={dvir} />}
          emptyState={{ icon: 'clipboard-outline', title: t('dvir.empty'), text: t('dvir.emptyManagerText') }}
        />
      </ScreenLayout>
    </SplitView>
  );
}
