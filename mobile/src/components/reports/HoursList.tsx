import { groupBy, hoursReportRoute, joinDetails, sumBy, type DateRange, type DayHours } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { AppText, ListCard, ListRow, ModalSheet, PagedRecordList } from '../common';

function sumHours(days: DayHours[]): Omit<DayHours, 'date'> {
  return {
    drivingMinutes: sumBy(days, ({ drivingMinutes }) => drivingMinutes),
    onDutyMinutes: sumBy(days, ({ onDutyMinutes }) => onDutyMinutes),
    miles: sumBy(days, ({ miles }) => miles),
  };
}

/** Each driver's totals for `range`. A row opens that driver's days. */
export function HoursList({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const [openDriverId, setOpenDriverId] = useState<string | null>(null);
  const query = usePagedServerQuery(hoursReportRoute, (offset) => ({ query: { ...range, offset } }));
  const daysByDriverId = groupBy(query.data ?? [], ({ driverId }) => driverId);

  return (
    <>
      <PagedRecordList
        query={{ ...query, data: query.data && [...daysByDriverId] }}
        getKey={([driverId]) => driverId}
        renderRow={([driverId, days]) => (
          <ListRow
            title={getDriverName(driverId)}
            detail={formatter.formatDayHours(sumHours(days))}
            onPress={() => setOpenDriverId(driverId)}
          />
        )}
        footer={daysByDriverId.size > 0 && <AppText variant="detail">{t('hoursReport.text')}</AppText>}
        emptyState={{ icon: 'time-outline', title: t('hoursReport.empty') }}
      />
      {openDriverId && (
        <ModalSheet title={getDriverName(openDriverId)} onClose={() => setOpenDriverId(null)}>
          <ListCard>
            {daysByDriverId.get(openDriverId)?.map((day) => (
              <ListRow
                key={day.date}
                title={formatter.formatDate(day.date)}
                detail={joinDetails(formatter.formatDayHours(day), day.isImported && t('logImports.states.accepted'))}
              />
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
