import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitView } from '../../../src/components/common';
import { SafetyEventsPage } from '../../../src/components/safety/SafetyEventsPage';
import { useLogDate } from '../../../src/hooks/useLogDate';

export default function SafetyEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const [date] = useLogDate();
  return (
    <SplitView placeholder={{ icon: 'videocam-outline', title: t('common.chooseFromList') }}>
      <SafetyEventsPage key={date} initialDate={date} />
    </SplitView>
  );
}
