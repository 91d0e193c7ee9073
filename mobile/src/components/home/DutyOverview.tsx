import {
  getRulesAt,
  getStopActivity,
  listAllowedCycleRules,
  listClaimableExemptions,
  resolveEvents,
  type DutyStatus,
} from '@dutyline/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useLogEvaluation } from '../../hooks/useDriverLog';
import { useIsWide } from '../../hooks/useLayout';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import type { DriverLog } from '../../lib/duty-log/readDriverLog';
import { Button, Column, Notice, Row } from '../common';
import { UnsafeDefectNotice } from '../defects/UnsafeDefectNotice';
import { DocumentOffer } from '../documents/DocumentOffer';
import { AccessEndedNotice } from '../driving/AccessEndedNotice';
import { isFuelStop, ReceiptOffer } from '../fuel/ReceiptOffer';
import { ClockGrid } from '../hos/ClockGrid';
import { RestProgressCard } from '../hos/RestProgressCard';
import { RuleBadges } from '../hos/RuleBadges';
import { SplitGuidance } from '../hos/SplitGuidance';
import { InspectionButton } from '../inspection/InspectionButton';
import { RecordingWarning } from '../recording/RecordingWarning';
import { ShortHaulCard } from '../rules/ShortHaulCard';
import { StatusButtons } from '../status/StatusButtons';
import { StatusSheet } from '../status/StatusSheet';
import { SyncFailureNotice } from '../sync/SyncFailureNotice';
import { TeamCard } from '../team/TeamCard';
import { UnassignedDrivePrompt } from '../unassigned/UnassignedDrivePrompt';
import { CurrentStatusCard } from './CurrentStatusCard';
import { DropAndHookButton } from './DropAndHookButton';
import { EquipmentPrompt } from './EquipmentPrompt';
import { OpenViolationNotice, StoppedNearLimitNotice } from './LimitNotices';
import { MissingLocationPrompt } from './MissingLocationPrompt';
import { PermissionPrompt } from './PermissionPrompt';
import { PriorDutyPrompt } from './PriorDutyPrompt';
import { SettingChangeNotice } from './SettingChangeNotice';
import { TaskList } from './TaskList';

export function DutyOverview({ log }: { log: DriverLog }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const hos = useLogEvaluation(resolveEvents(log.events));
  const [requestedStatus, setRequestedStatus] = useState<DutyStatus | null>(null);
  const isWide = useIsWide();
  const settings = useLogSettings();
  const nowMs = useNow();
  const { cycleRule, ruleSet, exemptions } = hos.usage.rules;
  const hasRuleChoices =
    listAllowedCycleRules(getRulesAt(settings, nowMs)).length > 1 ||
    listClaimableExemptions(settings, ruleSet, nowMs).length > 0;
  const stopActivity = hos.currentEvent && getStopActivity(hos.currentEvent);
  const canUseShortHaul = ruleSet.exemptions.includes('SHORT_HAUL') && !exemptions.includes('WELL_SERVICE');

  const statusCard = log.hasHistory ? (
    <CurrentStatusCard hos={hos} />
  ) : (
    <Notice icon="cloud-download-outline" title={t('home.loadingHistory')} text={t('home.loadingHistoryText')} />
  );
  const clocks = (
    <>
      {log.hasHistory && <ClockGrid hos={hos} />}
      <RuleBadges
        cycleRule={cycleRule}
        exemptions={exemptions.filter((exemption) => exemption !== 'SHORT_HAUL')}
        exceptions={hos.usage.exceptions}
      />
    </>
  );

  // The second column stays mounted when the phone turns, so that an open sheet keeps its typed text.
  return (
    <Row gap="gutter" align="flex-start">
      {isWide && (
        <Column grows gap="md">
          {statusCard}
          {clocks}
          <InspectionButton />
        </Column>
      )}
      <Column grows gap="md">
        {user.exemptFlag && (
          <Notice title={t('exempt.title')} text={t('exempt.driverText', { reason: user.exemptReason })} />
        )}
        {!isWide && statusCard}
        <StatusButtons currentStatus={hos.currentEvent?.status} onSelect={setRequestedStatus} />
        {log.hasHistory && <StoppedNearLimitNotice hos={hos} />}
        <OpenViolationNotice />
        <AccessEndedNotice />
        <RecordingWarning />
        <EquipmentPrompt />
        <MissingLocationPrompt events={log.events} />
        <SyncFailureNotice />
        <SettingChangeNotice />
        {hos.currentEvent && isFuelStop(hos.currentEvent) && <ReceiptOffer startAt={hos.currentEvent.startAt} />}
        {stopActivity && <DocumentOffer activity={stopActivity} />}
        <TeamCard />
        <UnsafeDefectNotice />
        <UnassignedDrivePrompt events={log.events} />
        {log.hasHistory && user.shortHaul && canUseShortHaul && <ShortHaulCard shortHaul={user.shortHaul} />}
        {!isWide && clocks}
        {!isWide && <InspectionButton />}
        {log.hasHistory && <TaskList events={log.events} />}
        <DropAndHookButton />
        {hasRuleChoices && (
          <Button
            variant="secondary"
            icon="options-outline"
            label={t('rules.title')}
            onPress={() => router.push('/driver/rules')}
          />
        )}
        <SplitGuidance events={log.events} />
        {log.hasHistory && hos.currentEvent && <RestProgressCard hos={hos} status={hos.currentEvent.status} />}
        {log.hasHistory && <PriorDutyPrompt events={log.events} />}
        {hos.currentEvent && <PermissionPrompt />}
      </Column>
      {requestedStatus && <StatusSheet initialStatus={requestedStatus} onClose={() => setRequestedStatus(null)} />}
    </Row>
  );
}
