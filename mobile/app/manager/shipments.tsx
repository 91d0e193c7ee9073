import { joinDetails, shipmentRoutes } from '@dutyline/core';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, PagedRecordList, ScreenLayout, SearchField, SplitView } from '../../src/components/common';
import { ShipmentPage } from '../../src/components/shipments/ShipmentPage';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useNames } from '../../src/hooks/useNames';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';

export default function ShipmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);
  const query = usePagedServerQuery(shipmentRoutes.list, (offset) => ({ query: { search, offset } }));
  return (
    <SplitView placeholder={{ icon: 'cube-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout scrolls={false} title={t('shipments.title')}>
        <SearchField label={t('equipment.shippingDocument')} value={searchText} onChange={setSearchText} />
        <PagedRecordList
          query={query}
          getKey={({ number }) => number}
          renderRow={({ number, startAt, driverIds }) => (
            <DetailRow
              icon="cube-outline"
              title={number}
              detail={joinDetails(formatter.formatDateTime(startAt), ...driverIds.map(getDriverName))}
              href={`/manager/shipment?number=${encodeURIComponent(number)}`}
              element={<ShipmentPage number={number} />}
            />
          )}
          emptyState={
            search
              ? { icon: 'search', title: t('common.noMatches') }
              : { icon: 'cube-outline', title: t('shipments.empty'), text: t('shipments.emptyText') }
          }
        />
      </ScreenLayout>
    </SplitView>
  );
}
