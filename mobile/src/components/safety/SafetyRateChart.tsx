import { joinDetails, safetyRoutes, type DateRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useServerQuery } from '../../hooks/useServerQuery';
import { AppText, ListRow, ProgressBar, QueryView, RecordList } from '../common';

export function SafetyRateChart({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const query = useServerQuery(safetyRoutes.listRates, { query: range });

  return (
    <QueryView query={query}>
      {({ rates }) => (
        <RecordList
          header={<AppText variant="detail">{t('safety.rateText')}</AppText>}
          items={rates}
          getKey={({ driverId }) => driverId}
          renderRow={({ driverId, eventCount, miles, eventsPerThousandMiles: rate }) => (
            <ListRow
              title={getDriverName(driverId)}
              detail={joinDetails(t('safety.eventCount', { count: eventCount }), formatter.formatMiles(miles))}
              trailing={
                <AppText variant="heading">{formatter.formatNumber(rate, { maximumFractionDigits: 1 })}</AppText>
              }
            >
              <ProgressBar fraction={rate / (rates[0]?.eventsPerThousandMiles || 1)} color={COLOR.warning} />
            </ListRow>
          )}
          emptyState={{ icon: 'bar-chart-outline', title: t('safety.noMiles') }}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
