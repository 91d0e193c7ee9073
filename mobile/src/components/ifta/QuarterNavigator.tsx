import { getQuarter, getQuarterRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { PeriodNavigator } from '../common';

export function QuarterNavigator({
  quarter,
  onChange,
}: {
  quarter: string;
  onChange: (quarter: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodNavigator
      range={getQuarterRange(quarter)}
      title={useFormatter().formatQuarter(quarter)}
      labels={{ previous: t('ifta.previousQuarter'), next: t('ifta.nextQuarter'), choose: t('logs.chooseDate') }}
      onChange={(date) => onChange(getQuarter(date))}
    />
  );
}
