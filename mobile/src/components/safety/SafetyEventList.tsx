import {
  SAFETY_EVENT_STATES,
  SAFETY_EVENT_TYPES,
  safetyRoutes,
  type DateRange,
  type SafetyFilter,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDetail } from '../../hooks/useDetailPane';
import { useDriverOptions } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { BadgeButtonRow, FilterButton, PagedRecordList } from '../common';
import { SafetyEventRow } from './SafetyEventRow';
import { SafetyReviewPage } from './SafetyReviewPage';

export function SafetyEventList({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const [filter, setFilter] = useState<SafetyFilter>({});
  const driverOptions = useDriverOptions();
  const allOption = { value: undefined, label: t('map.filters.all') };
  const query = usePagedServerQuery(safetyRoutes.list, (offset) => ({ query: { ...range, ...filter, offset } }));

  return (
    <>
      <BadgeButtonRow>
        <FilterButton
          label={t('roles.driver')}
          options={[allOption, ...driverOptions]}
          value={filter.driverId}
          onChange={(driverId) => setFilter({ ...filter, driverId })}
        />
        <FilterButton
          label={t('safety.type')}
          options={[allOption, ...SAFETY_EVENT_TYPES.map((value) => ({ value, label: t(`safety.types.${value}`) }))]}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
        <FilterButton
          label={t('safety.state')}
          options={[allOption, ...SAFETY_EVENT_STATES.map((value) => ({ value, label: t(`safety.states.${value}`) }))]}
          value={filter.state}
          onChange={(state) => setFilter({ ...filter, state })}
        />
      </BadgeButtonRow>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(event) => (
          <SafetyEventRow
            event={event}
            onPress={() =>
              openDetail({ href: `/manager/safety/${event.id}`, element: <SafetyReviewPage id={event.id} /> })
            }
          />
        )}
        emptyState={{ icon: 'shield-checkmark-outline', title: t('safety.emptyWeek'), text: t('safety.emptyText') }}
      />
    </>
  );
}
