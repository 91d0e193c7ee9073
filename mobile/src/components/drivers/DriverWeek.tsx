import {
  addDays,
  buildDailyLog,
  dutyLogRoutes,
  getDayLoad,
  joinDetails,
  listDates,
  listDescribingEvents,
  listDistinctTexts,
  MINUTE_MS,
  type DailyLog,
  type DutyEvent,
  type User,
} from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogToday } from '../../hooks/useLogDate';
import { useLogSettings, ViewedDriverContext } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { LinkRow, ListCard, QueryView } from '../common';
import { DutyGrid } from '../grid/DutyGrid';

const WEEK_DAY_COUNT = 7;

function WeekGrids({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useLogSettings();
  const nowMs = useNow(MINUTE_MS);
  const lastDate = useLogToday();
  const firstDate = addDays(lastDate, 1 - WEEK_DAY_COUNT);
  const query = useServerQuery(dutyLogRoutes.listEvents, { params: { id: driver.id }, query: { firstDate, lastDate } });

  const renderDay = (day: DailyLog): ReactNode => {
    const { trailerNumbers, shippingDocuments } = getDayLoad(day);
    const unitNumbers = listDistinctTexts(listDescribingEvents(day).map(({ unitNumber }) => unitNumber));
    return (
      <LinkRow
        key={day.date}
        title={joinDetails(formatter.formatDate(day.date), formatter.formatMiles(day.drivenMiles))}
        detail={joinDetails(
          ...unitNumbers.map((unitNumber) => t('vehicles.truck', { unitNumber })),
          ...trailerNumbers.map((numbers) => t('equipment.trailer', { trailerNumbers: numbers })),
          ...shippingDocuments,
        )}
        href={`/manager/drivers/${driver.id}/logs?date=${day.date}`}
      >
        <DutyGrid day={day} entries={day.entries} />
      </LinkRow>
    );
  };
  const renderWeek = ({ events }: { events: DutyEvent[] }): ReactNode => {
    const days = listDates(firstDate, lastDate)
      .reverse()
      .map((date) => buildDailyLog(events, date, settings, nowMs))
      .filter(({ entries }) => entries.length > 0);
    return days.length > 0 && <ListCard title={t('drivers.week')}>{days.map(renderDay)}</ListCard>;
  };
  return <QueryView query={query}>{renderWeek}</QueryView>;
}

/** The driver's last seven log days, in the days of their terminal. */
export function DriverWeek({ driver }: { driver: User }): ReactNode {
  return (
    <ViewedDriverContext value={driver}>
      <WeekGrids driver={driver} />
    </ViewedDriverContext>
  );
}
