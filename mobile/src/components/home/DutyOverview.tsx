import type { DutyStatus } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogEvaluation } from '../../hooks/useDriverLog';
import type { RecentLog } from '../../lib/duty-log/readDriverLog';
import { Notice } from '../common';
import { ClockGrid } from '../hos/ClockGrid';
import { RestProgressCard } from '../hos/RestProgressCard';
import { StatusButtons } from '../status/StatusButtons';
import { StatusSheet } from '../status/StatusSheet';
import { CurrentStatusCard } from './CurrentStatusCard';
import { PermissionPrompt } from './PermissionPrompt';

export function DutyOverview({ log }: { log: RecentLog }): ReactNode {
  const { t } = useTranslation();
  const hos = useLogEvaluation(log.events);
  const [requestedStatus, setRequestedStatus] = useState<DutyStatus | null>(null);
  return (
    <>
      {log.hasHistory ? (
        <CurrentStatusCard hos={hos} />
      ) : (
        <Notice icon="cloud-download-outline" title={t('home.loadingHistory')} text={t('home.loadingHistoryText')} />
      )}
      <StatusButtons currentStatus={hos.currentEvent?.status} onSelect={setRequestedStatus} />
      {log.hasHistory && <ClockGrid hos={hos} />}
      {log.hasHistory && hos.currentEvent && <RestProgressCard hos={hos} status={hos.currentEvent.status} />}
      <PermissionPrompt hasLog={hos.currentEvent !== undefined} />
      {requestedStatus && <StatusSheet initialStatus={requestedStatus} onClose={() => setRequestedStatus(null)} />}
    </>
  );
}
