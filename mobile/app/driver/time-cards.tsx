import { getTimeCardInterval, listTimeCards, MINUTE_MS, timeCardsRoute, type DateRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, RecordList } from '../../src/components/common';
import { PeriodReport } from '../../src/components/reports/PeriodReport';
import { TimeCardRow } from '../../src/components/rules/TimeCardRow';
import { useDriverLog } from '../../src/hooks/useDriverLog';
import { useLogSettings } from '../../src/hooks/useLogSettings';
import { useNow } from '../../src/hooks/useNow';

function OwnTimeCards({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const settings = useLogSettings();
  const nowMs = useNow(MINUTE_MS);
  return (
    <QueryView query={useDriverLog(getTimeCardInterval(range, settings))}>
      {({ events }) => (
        <RecordList
          items={listTimeCards(events, settings, range, nowMs).reverse()}
          getKey={({ reportedAt }) => reportedAt}
          renderRow={(card) => <TimeCardRow card={card} />}
          emptyState={{ icon: 'time-outline', title: t('shortHaul.noTimeCards') }}
        />
      )}
    </QueryView>
  );
}

export default function OwnTimeCardsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodReport
      title={t('shortHaul.timeCards')}
      fileName="Time-cards"
      route={timeCardsRoute}
      initialPeriod="thisWeek"
    >
      {(range) => <OwnTimeCards range={range} />}
    </PeriodReport>
  );
}
