import { hasUsedShortHaul } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreLayout } from '../../../src/components/account/MoreLayout';
import { LinkRow, ListCard } from '../../../src/components/common';
import { useRecentLog } from '../../../src/hooks/useDriverLog';
import { useLogToday } from '../../../src/hooks/useLogDate';
import { useLogSettings } from '../../../src/hooks/useLogSettings';
import { useSessionState } from '../../../src/hooks/useSessionState';
import { listPriorDates } from '../../../src/lib/duty-log/priorDates';

export default function DriverMoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { coDriverAccount } = useSessionState();
  const events = useRecentLog().data?.events;
  const settings = useLogSettings();
  const priorDates = listPriorDates(events ?? [], useLogToday(), settings);

  return (
    <MoreLayout>
      <ListCard title={t('more.hours')}>
        <LinkRow icon="map-outline" title={t('planner.title')} href="/driver/planner" />
        <LinkRow icon="rainy-outline" title={t('exceptions.title')} href="/driver/exceptions" />
        <LinkRow icon="options-outline" title={t('rules.title')} href="/driver/rules" />
        <LinkRow icon="warning-outline" title={t('violations.title')} href="/driver/violations" />
        <LinkRow icon="swap-horizontal-outline" title={t('editRequests.title')} href="/driver/edit-requests" />
        {!coDriverAccount && <LinkRow icon="people-outline" title={t('team.add')} href="/driver/co-driver" />}
        {events && priorDates.length > 0 && (
          <LinkRow icon="calendar-outline" title={t('priorDuty.title')} href="/driver/prior-duty" />
        )}
      </ListCard>
      <ListCard title={t('more.records')}>
        <LinkRow icon="shield-checkmark-outline" title={t('inspection.readiness')} href="/driver/readiness" />
        <LinkRow icon="share-outline" title={t('exports.driverTitle')} href="/driver/export" />
        {hasUsedShortHaul(settings) && (
          <LinkRow icon="locate-outline" title={t('shortHaul.timeCards')} href="/driver/time-cards" />
        )}
        <LinkRow icon="download-outline" title={t('logImports.title')} href="/driver/log-imports" />
        <LinkRow icon="document-text-outline" title={t('documents.title')} href="/driver/documents" />
        <LinkRow icon="receipt-outline" title={t('fuel.title')} href="/driver/fuel-receipts" />
        <LinkRow icon="videocam-outline" title={t('safety.title')} href="/driver/safety" />
        <LinkRow icon="thermometer-outline" title={t('sensors.title')} href="/driver/sensors" />
      </ListCard>
    </MoreLayout>
  );
}
