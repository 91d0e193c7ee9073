import { driverRoutes, getFullName, joinLines, type DriverSummary } from '@dutyline/core';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { DetailRow, PagedRecordList, SearchField, type EmptyStateProps } from '../common';
import { ClockStrip } from '../hos/ClockStrip';
import { RuleBadges } from '../hos/RuleBadges';
import { DriverPage } from './DriverPage';
import { DriverStatusBadge, useLastSyncText } from './DriverStatus';

const MAX_DRIVERS_WITHOUT_SEARCH = 8;

function DriverRow({ summary }: { summary: DriverSummary }): ReactNode {
  const { t } = useTranslation();
  const { driver, remainingMs, uncertifiedDates } = summary;
  return (
    <DetailRow
      title={getFullName(driver)}
      detail={joinLines(
        useLastSyncText(summary),
        uncertifiedDates.length > 0 && t('certification.uncertifiedCount', { count: uncertifiedDates.length }),
      )}
      trailing={<DriverStatusBadge summary={summary} />}
      href={`/manager/drivers/${driver.id}`}
      element={<DriverPage id={driver.id} />}
    >
      {driver.active && <ClockStrip remainingMs={remainingMs} />}
      <RuleBadges {...summary} />
    </DetailRow>
  );
}

export function DriverList({ onInvite }: { onInvite: () => void }): ReactNode {
  const { t } = useTranslation();
  const { drivers } = useFleet();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);
  const query = usePagedServerQuery(driverRoutes.list, (offset) => ({ query: { offset, search } }));
  const emptyState: EmptyStateProps = search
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
      <PagedRecordList
        query={query}
        getKey={({ driver }) => driver.id}
        renderRow={(summary) => <DriverRow summary={summary} />}
        emptyState={emptyState}
      />
    </>
  );
}
