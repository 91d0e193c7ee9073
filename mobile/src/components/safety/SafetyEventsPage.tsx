import { getWeekRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { PeriodNavigator, ScreenLayout, SegmentedControl } from '../common';
import { SafetyEventList } from './SafetyEventList';
import { SafetyRateChart } from './SafetyRateChart';

export function SafetyEventsPage({ initialDate }: { initialDate: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [date, setDate] = useState(initialDate);
  const [section, setSection] = useState<'events' | 'rates'>('events');
  const range = getWeekRange(date);

  return (
    <ScreenLayout scrolls={false} title={t('safety.title')}>
      <PeriodNavigator
        range={range}
        title={[range.firstDate, range.lastDate]
          .map((day) => formatter.formatDate(day, { month: 'short', day: 'numeric' }))
          .join(' – ')}
        labels={{ previous: t('safety.previousWeek'), next: t('safety.nextWeek'), choose: t('logs.chooseDate') }}
        onChange={setDate}
      />
      <SegmentedControl
        options={[
          { value: 'events', label: t('safety.events') },
          { value: 'rates', label: t('safety.rates') },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'events' ? <SafetyEventList range={range} /> : <SafetyRateChart range={range} />}
    </ScreenLayout>
  );
}
