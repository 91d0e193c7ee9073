import { timeCardsRoute, type DateRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRecordList } from '../../src/components/common';
import { PeriodReport } from '../../src/components/reports/PeriodReport';
import { TimeCardRow } from '../../src/components/rules/TimeCardRow';
import { ViewedDriverContext } from '../../src/hooks/useLogSettings';
import { useNames } from '../../src/hooks/useNames';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';

function FleetTimeCards({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { findDriver, getDriverName } = useNames();
  return (
    <PagedRecordList
      query={usePagedServerQuery(timeCardsRoute, (offset) => ({ query: { ...range, offset } }))}
      getKey={({ driverId, reportedAt }) => `${driverId} ${reportedAt}`}
      renderRow={(card) => (
        <ViewedDriverContext value={findDriver(card.driverId)}>
          <TimeCardRow card={card} driverName={getDriverName(card.driverId)} />
        </ViewedDriverContext>
      )}
      emptyState={{ icon: 'time-outline', title: t('shortHaul.noTimeCards') }}
    />
  );
}

export default function FleetTimeCardsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodReport
      title={t('shortHaul.timeCards')}
      fileName="Time-cards"
      route={timeCardsRoute}
      initialPeriod="thisWeek"
    >
      {(range) => <FleetTimeCards range={range} />}
    </PeriodReport>
  );
}
