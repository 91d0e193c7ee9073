import { getDayRule, joinDetails } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogToday } from '../../hooks/useLogDate';
import { useLogSettings } from '../../hooks/useLogSettings';
import { describeDayRule } from '../../lib/duty-log/ruleTexts';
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
  const dayRule = getDayRule(date, useLogSettings());
  return (
    <PeriodNavigator
      range={{ firstDate: date, lastDate: date }}
      title={formatter.formatDate(date, { weekday: 'long', month: 'short', day: 'numeric' })}
      subtitle={joinDetails(
        describeDayRule(t, formatter, dayRule),
        drivenMiles > 0 && formatter.formatMiles(drivenMiles),
      )}
      labels={{ previous: t('logs.previousDay'), next: t('logs.nextDay'), choose: t('logs.chooseDate') }}
      lastDate={useLogToday()}
      onChange={onChange}
    />
  );
}
