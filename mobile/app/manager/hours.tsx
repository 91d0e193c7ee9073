import { hoursReportRoute } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursList } from '../../src/components/reports/HoursList';
import { PeriodReport } from '../../src/components/reports/PeriodReport';

export default function HoursReportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodReport title={t('hoursReport.title')} fileName="Hours" route={hoursReportRoute} initialPeriod="lastWeek">
      {(range) => <HoursList range={range} />}
    </PeriodReport>
  );
}
