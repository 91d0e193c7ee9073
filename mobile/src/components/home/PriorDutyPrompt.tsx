import type { DutyEvent } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useLogToday } from '../../hooks/useLogDate';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useStoredValue } from '../../hooks/useStoredValue';
import { StoredValue } from '../../lib/database/storedValues';
import { listPriorDates } from '../../lib/duty-log/priorDates';
import { Button, Notice, Row, useFailureToast } from '../common';

export function PriorDutyPrompt({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { user } = useAccount();
  const [isDismissed, saveIsDismissed] = useStoredValue(new StoredValue<boolean>(`isPriorDutyDismissed.${user.id}`));
  const hasPriorDates = listPriorDates(events, useLogToday(), useLogSettings()).length > 0;
  if (isDismissed !== null || !hasPriorDates || events.some(({ priorDuty }) => priorDuty)) return null;

  return (
    <Notice icon="calendar-outline" title={t('priorDuty.question')} text={t('priorDuty.reason')}>
      <Row>
        <Button
          grows
          variant="secondary"
          label={t('common.dismiss')}
          onPress={() => reportFailure(saveIsDismissed(true))}
        />
        <Button
          grows
          variant="secondary"
          label={t('priorDuty.enter')}
          onPress={() => router.push('/driver/prior-duty')}
        />
      </Row>
    </Notice>
  );
}
