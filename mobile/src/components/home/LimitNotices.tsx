import { CLOCK_BY_RULE, getAvailableMs, joinDetails, type HosResult } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useDutyView } from '../../hooks/useDutyView';
import { useFormatter } from '../../hooks/useFormatter';
import { useViolations } from '../../hooks/useViolations';
import { NEAR_LIMIT_MS } from '../../lib/alerts/hosWarnings';
import { Button, Notice } from '../common';

export function OpenViolationNotice(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const violation = useViolations().data?.find(({ state }) => state === 'open');
  if (!violation) return null;
  const { rule, startedAt, startedWhileStopped } = violation;
  const text = joinDetails(
    formatter.formatDateTime(startedAt),
    startedWhileStopped ? t('violations.whileStopped') : '',
  );
  return (
    <Notice tone="error" title={t(`violations.rules.${CLOCK_BY_RULE[rule]}`)} text={text}>
      <Button variant="secondary" label={t('violations.view')} onPress={() => router.push('/driver/violations')} />
    </Notice>
  );
}

export function StoppedNearLimitNotice({ hos: { remainingMs, usage } }: { hos: HosResult }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { operatorId, isStoppedInDriving } = useDutyView();
  const isNearLimit = getAvailableMs(remainingMs) <= NEAR_LIMIT_MS;
  if (!isStoppedInDriving || operatorId !== user.id || !isNearLimit || usage.rules.isSuspended) return null;
  return (
    <Notice
      tone="warning"
      title={t('warnings.stoppedTitle')}
      text={t('warnings.stoppedBody', { name: user.firstName })}
    />
  );
}
