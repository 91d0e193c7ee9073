import { getWeekRange } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodNavigator, ScreenLayout, SegmentedControl } from '../../../src/components/common';
import { SafetyEventList } from '../../../src/components/safety/SafetyEventList';
import { SafetyRateChart } from '../../../src/components/safety/SafetyRateChart';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useLogDate } from '../../../src/hooks/useLogDate';

export default function SafetyEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [date, setDate] = useLogDate();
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
