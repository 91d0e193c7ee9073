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
const DAY_COUNT_BY_PERIOD = { week: 7, month: 30 };

/** The chart, the findings and the exports of a period that the user chooses. */
export function SensorRecordView({ id, kind }: { id: string; kind: SensorKind }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fleet = useFleet();
  const sendRequest = useRequestSender();
  const context = useEnglishContext();
  const today = useToday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('day');
  const [range, setRange] = useState<DateRange>({ firstDate: addDays(today, -1), lastDate: today });
  const times =
    period === 'day'
      ? {}
      : toTimeRange(getDateRangeInterval(range.firstDate, range.lastDate, formatter.getTimezone(range.lastDate)));
  const query = useServerQuery(sensorRoutes.listReadings, { params: { id, kind }, query: times });

  const changePeriod = (newPeriod: typeof period): void => {
    setPeriod(newPeriod);
    if (newPeriod === 'week' || newPeriod === 'month')
      setRange({ firstDate: addDays(today, 1 - DAY_COUNT_BY_PERIOD[newPeriod]), lastDate: today });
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
      {period === 'dates' && <DateRangeFields isUnlimited range={range} onChange={setRange} />}
      {range.firstDate <= range.lastDate && <QueryView query={query}>{renderRecord}</QueryView>}
    </>
  );
}
