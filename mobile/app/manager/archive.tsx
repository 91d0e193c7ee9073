import { listAssets } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetPage } from '../../src/components/assets/AssetPage';
import { DetailRow, RecordList, ScreenLayout, SplitView } from '../../src/components/common';
import { useFleet } from '../../src/hooks/useCompanyState';
import { useNames } from '../../src/hooks/useNames';

export default function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { getAssetName } = useNames();
  return (
    <SplitView placeholder={{ icon: 'archive-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout scrolls={false} title={t('vehicles.archive')}>
        <RecordList
          items={listAssets(useFleet()).filter(({ deleted }) => deleted)}
          getKey={({ id }) => id}
          renderRow={({ id, vin }) => (
            <DetailRow
              title={getAssetName(id)}
              detail={vin}
              href={`/manager/vehicles/${id}`}
              element={<AssetPage id={id} />}
            />
          )}
          emptyState={{ icon: 'archive-outline', title: t('vehicles.emptyArchive') }}
        />
      </ScreenLayout>
    </SplitView>
  );
}
