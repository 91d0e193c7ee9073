import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/formatters';
import { PeriodNavigator } from '../common';

export function DayNavigator({
  date,
  drivenMiles,
  onChange,
}: {
  date: string;
  drivenMiles: number;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timezone } = useAccount().company;
  return (
    <PeriodNavigator
      range={{ firstDate: date, lastDate: date }}
      title={formatter.formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' })}
      subtitle={joinDetails(t(`timezones.${timezone}`), drivenMiles > 0 && formatter.formatMiles(drivenMiles))}
      labels={{ previous: t('logs.previousDay'), next: t('logs.nextDay'), choose: t('logs.chooseDate') }}
      onChange={onChange}
    />
  );
}
