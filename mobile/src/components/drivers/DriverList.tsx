import {
  DRIVER_GROUPS,
  DRIVER_ORDERS,
  driverRoutes,
  getFullName,
  joinLines,
  type DriverFilter,
  type DriverSummary,
} from '@dutyline/core';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFleet } from '../../hooks/useCompanyState';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import {
  Badge,
  BadgeButtonRow,
  DetailRow,
  FilterButton,
  PagedRecordList,
  Row,
  SearchField,
  type EmptyStateProps,
} from '../common';
import { ClockStrip } from '../hos/ClockStrip';
import { RuleBadges } from '../hos/RuleBadges';
import { DriverPage } from './DriverPage';
import { DriverStatusBadge, useLastSyncText, useLocationText } from './DriverStatus';

const MAX_DRIVERS_WITHOUT_SEARCH = 8;

function DriverRow({ summary, listedIds }: { summary: DriverSummary; listedIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { driver, remainingMs, uncertifiedDates, findingCount } = summary;
  return (
    <DetailRow
      title={getFullName(driver)}
      detail={joinLines(
        useLocationText(summary),
        useLastSyncText(summary),
        uncertifiedDates.length > 0 && t('certification.uncertifiedCount', { count: uncertifiedDates.length }),
      )}
      trailing={<DriverStatusBadge summary={summary} />}
      href={`/manager/drivers/${driver.id}?listedIds=${listedIds.join(',')}`}
      element={<DriverPage initialId={driver.id} listedIds={listedIds} />}
    >
      {driver.active && <ClockStrip remainingMs={remainingMs} />}
      <RuleBadges {...summary} />
      {findingCount > 0 && (
        <Row>
          <Badge color={COLOR.warning} label={t('findings.count', { findingCount })} />
        </Row>
      )}
    </DetailRow>
  );
}

export function DriverList({ onInvite }: { onInvite: () => void }): ReactNode {
  const { t } = useTranslation();
  const { drivers } = useFleet();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);
  const [order, setOrder] = useState<DriverFilter['order']>('name');
  const [group, setGroup] = useState<DriverFilter['group']>('all');
  const query = usePagedServerQuery(driverRoutes.list, (offset) => ({ query: { offset, search, order, group } }));
  const listedIds = query.data?.map(({ driver }) => driver.id) ?? [];
  const emptyState: EmptyStateProps =
    search || group !== 'all'
      ? { icon: 'search', title: t('common.noMatches') }
      : {
          icon: 'people-outline',
          title: t('drivers.empty'),
          text: t('drivers.emptyText'),
          action: { label: t('drivers.invite'), onPress: onInvite },
        };
  return (
    <>
      {drivers.length > MAX_DRIVERS_WITHOUT_SEARCH && (
        <SearchField label={t('drivers.search')} value={searchText} onChange={setSearchText} />
      )}
      {drivers.length > 1 && (
        <BadgeButtonRow>
          <FilterButton
            label={t('drivers.all')}
            options={DRIVER_GROUPS.map((value) => ({
              value,
              label: t(
                value === 'lowHours' || value === 'withFindings' ? `drivers.groups.${value}` : `map.filters.${value}`,
              ),
            }))}
            value={group}
            onChange={setGroup}
          />
          <FilterButton
            label={t('drivers.sort')}
            options={DRIVER_ORDERS.map((value) => ({ value, label: t(`drivers.orders.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
        </BadgeButtonRow>
      )}
      <PagedRecordList
        query={query}
        getKey={({ driver }) => driver.id}
        renderRow={(summary) => <DriverRow summary={summary} listedIds={listedIds} />}
        emptyState={emptyState}
      />
    </>
  );
}
