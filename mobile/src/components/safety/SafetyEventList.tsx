import {
  SAFETY_EVENT_STATES,
  SAFETY_EVENT_TYPES,
  safetyRoutes,
  type DateRange,
  type SafetyFilter,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { useOpenDetail } from '../../hooks/useDetailPane';
import { useDriverOptions } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import type { Option } from '../../utils/Option';
import { BadgeButton, OptionSheet, PagedRecordList, Row } from '../common';
import { SafetyEventRow } from './SafetyEventRow';
import { SafetyReviewPage } from './SafetyReviewPage';

function FilterButton<Value>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <BadgeButton
        icon="funnel-outline"
        color={COLOR.accent}
        isFilled={value !== undefined}
        label={options.find((option) => option.value === value)?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[{ value: undefined, label: t('map.filters.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SafetyEventList({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const [filter, setFilter] = useState<SafetyFilter>({});
  const query = usePagedServerQuery(safetyRoutes.list, (offset) => ({ query: { ...range, ...filter, offset } }));

  return (
    <>
      <Row wraps style={styles.filters}>
        <FilterButton
          label={t('roles.driver')}
          options={useDriverOptions()}
          value={filter.driverId}
          onChange={(driverId) => setFilter({ ...filter, driverId })}
        />
        <FilterButton
          label={t('safety.type')}
          options={SAFETY_EVENT_TYPES.map((value) => ({ value, label: t(`safety.types.${value}`) }))}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
        <FilterButton
          label={t('safety.state')}
          options={SAFETY_EVENT_STATES.map((value) => ({ value, label: t(`safety.states.${value}`) }))}
          value={filter.state}
          onChange={(state) => setFilter({ ...filter, state })}
        />
      </Row>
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

const styles = StyleSheet.create({ filters: { rowGap: 0, marginVertical: -SPACING.sm } });
