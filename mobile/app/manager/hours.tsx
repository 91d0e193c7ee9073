import { csvTextSchema, dateRangeSchema, hoursReportRoute, type DateRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, DateRangeFields, ExportButtons, ScreenLayout } from '../../src/components/common';
import { HoursList } from '../../src/components/reports/HoursList';
import { getPayPeriodRange, PAY_PERIODS, type PayPeriod } from '../../src/components/reports/payPeriods';
import { useToday } from '../../src/hooks/useLogDate';
import { useRequestSender } from '../../src/hooks/useServerQuery';

const hoursCsvRoute = { ...hoursReportRoute, response: csvTextSchema };

export default function HoursReportScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const sendRequest = useRequestSender();
  const [period, setPeriod] = useState<PayPeriod | DateRange>('lastWeek');
  const range = typeof period === 'string' ? getPayPeriodRange(period, today) : period;
  const isValid = dateRangeSchema.safeParse(range).success;

  const footer = isValid && (
    <ExportButtons
      fileName={`Hours-${range.firstDate}-${range.lastDate}`}
      downloadCsv={() => sendRequest(hoursCsvRoute, { query: { ...range, format: 'csv' } })}
    />
  );
  return (
    <ScreenLayout scrolls={false} title={t('hoursReport.title')} footer={footer}>
      <ChipRow<PayPeriod | DateRange>
        options={PAY_PERIODS.map((value) => ({ value, label: t(`hoursReport.periods.${value}`) }))}
        value={period}
        onSelect={setPeriod}
      />
      <DateRangeFields range={range} onChange={setPeriod} />
      {isValid && <HoursList range={range} />}
    </ScreenLayout>
  );
}
