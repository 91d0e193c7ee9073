import {
  csvTextSchema,
  dateRangeSchema,
  type DateRange,
  type hoursReportRoute,
  type timeCardsRoute,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useLogDate';
import { useRequestSender } from '../../hooks/useServerQuery';
import { ChipRow, DateRangeFields, ExportButtons, ScreenLayout } from '../common';
import { getPayPeriodRange, PAY_PERIODS, type PayPeriod } from './payPeriods';

interface PeriodReportProps {
  title: string;
  /** The start of the CSV file's name. */
  fileName: string;
  route: typeof hoursReportRoute | typeof timeCardsRoute;
  initialPeriod: PayPeriod;
  children: (range: DateRange) => ReactNode;
}

/** A screen with a list for a pay period, and its CSV file. */
export function PeriodReport({ title, fileName, route, initialPeriod, children }: PeriodReportProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const sendRequest = useRequestSender();
  const [period, setPeriod] = useState<PayPeriod | DateRange>(initialPeriod);
  const range = typeof period === 'string' ? getPayPeriodRange(period, today) : period;
  const isValid = dateRangeSchema.safeParse(range).success;
  const footer = isValid && (
    <ExportButtons
      fileName={`${fileName}-${range.firstDate}-${range.lastDate}`}
      downloadCsv={() => sendRequest({ ...route, response: csvTextSchema }, { query: { ...range, format: 'csv' } })}
    />
  );
  return (
    <ScreenLayout scrolls={false} title={title} footer={footer}>
      <ChipRow<PayPeriod | DateRange>
        options={PAY_PERIODS.map((value) => ({ value, label: t(`hoursReport.periods.${value}`) }))}
        value={period}
        onSelect={setPeriod}
      />
      <DateRangeFields range={range} onChange={setPeriod} />
      {isValid && children(range)}
    </ScreenLayout>
  );
}
