import {
  addDays,
  csvTextSchema,
  findSensorLimits,
  getDateRangeInterval,
  listAssets,
  renderDocument,
  sensorRoutes,
  toTimeRange,
  type DateRange,
  type SensorKind,
  type SensorRecord,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useEnglishContext } from '../../hooks/useInspection';
import { useToday } from '../../hooks/useLogDate';
import { useRequestSender, useServerQuery } from '../../hooks/useServerQuery';
import { listSensorValues, renderSensorRecord } from '../../lib/safety/sensorRecordHtml';
import { DateRangeFields, ExportButtons, ListCard, QueryView, SegmentedControl, ValueRow } from '../common';
import { SensorChart } from './SensorChart';

const readingsCsvRoute = { ...sensorRoutes.listReadings, response: csvTextSchema };
const PERIODS = ['day', 'week', 'month', 'dates'] as const;
type Period = (typeof PERIODS)[number];
/** The last 24 hours lie on two dates. */
const DAY_COUNT_BY_PERIOD = { day: 2, week: 7, month: 30 };

function getRecentRange(period: Exclude<Period, 'dates'>, today: string): DateRange {
  return { firstDate: addDays(today, 1 - DAY_COUNT_BY_PERIOD[period]), lastDate: today };
}

/** The chart, the findings and the exports of a period that the user chooses. */
export function SensorRecordView({ id, kind }: { id: string; kind: SensorKind }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fleet = useFleet();
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('day');
  const [chosenRange, setChosenRange] = useState(getRecentRange('day', today));
  const range = period === 'dates' ? chosenRange : getRecentRange(period, today);
  const times =
    period === 'day'
      ? {}
      : toTimeRange(getDateRangeInterval(range.firstDate, range.lastDate, formatter.getTimezone(range.lastDate)));
  const query = useServerQuery(sensorRoutes.listReadings, { params: { id, kind }, query: times });

  const changePeriod = (newPeriod: Period): void => {
    setChosenRange(range);
    setPeriod(newPeriod);
  };

  const renderRecord = (record: SensorRecord): ReactNode => {
    const { startAt, endAt, sensor } = record;
    const asset = listAssets(fleet).find((candidate) => candidate.id === sensor.vehicleId);
    return (
      <>
        <SensorChart record={record} kind={kind} thresholds={findSensorLimits(fleet, id, kind)} />
        <ListCard>
          {listSensorValues(record, kind, { t, formatter }).map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </ListCard>
        <ExportButtons
          fileName={`Sensor-${sensor.serial}-${formatter.getCalendarDate(startAt)}`}
          buildHtml={asset && (() => renderDocument(renderSensorRecord(record, kind, asset, context)))}
          downloadCsv={() =>
            sendRequest(readingsCsvRoute, { params: { id, kind }, query: { startAt, endAt, format: 'csv' } })
          }
        />
      </>
    );
  };

  return (
    <>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`sensors.periods.${value}`) }))}
        value={period}
        onChange={changePeriod}
      />
      {period === 'dates' && <DateRangeFields isUnlimited range={range} onChange={setChosenRange} />}
      {range.firstDate <= range.lastDate && <QueryView query={query}>{renderRecord}</QueryView>}
    </>
  );
}
