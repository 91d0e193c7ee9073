import { findLimitingClock, findOpenShortHaulShift, getAvailableMs, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useLogEvaluation, useRecentLog } from '../../hooks/useDriverLog';
import { useDutyView } from '../../hooks/useDutyView';
import { useDeadlineFormatter } from '../../hooks/useFormatter';
import { useIsWide } from '../../hooks/useLayout';
import { useLogSettings } from '../../hooks/useLogSettings';
import { useNow } from '../../hooks/useNow';
import { AppText, Badge, Column, Row } from '../common';
import { UnsafeDefectNotice } from '../defects/UnsafeDefectNotice';
import { useEldBadges, useMalfunctionBadge } from '../eld/EldIndicators';
import { AvailableTimeRing } from '../hos/AvailableTimeRing';
import { ClockStrip } from '../hos/ClockStrip';
import { StatusBadge } from '../status/StatusBadge';
import { useSyncBadge } from '../sync/SyncBadge';
import { AccessEndedNotice } from './AccessEndedNotice';

const RING_SIZE = 288;

function TimeRing({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <AvailableTimeRing
        hos={useLogEvaluation(events)}
        size={RING_SIZE}
        variant="hero"
        getCaption={(clock) => t(`driving.until.${clock}`)}
      />
    </Column>
  );
}

function Deadlines({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDeadlineFormatter();
  const nowMs = useNow();
  const { remainingMs, currentEvent, usage } = useLogEvaluation(events);
  const shortHaulShift = findOpenShortHaulShift(events, useLogSettings(), nowMs);
  if (usage.rules.areLimitsWaived) return null;
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = getAvailableMs(remainingMs);

  return (
    <>
      {currentEvent?.status === 'D' && (
        <AppText variant="title" isCentered>
          {availableMs > 0
            ? t('driving.parkBy', { time: formatter.formatTime(nowMs + availableMs) })
            : t('driving.parkNow')}
        </AppText>
      )}
      <ClockStrip isLarge remainingMs={remainingMs} omittedClock={limitingClock} />
      {shortHaulShift && (
        <AppText variant="emphasis" isCentered>
          {shortHaulShift.fullLogReason
            ? t(`shortHaul.reasons.${shortHaulShift.fullLogReason}`)
            : t('shortHaul.returnBy', { time: formatter.formatTime(shortHaulShift.returnByMs) })}
        </AppText>
      )}
    </>
  );
}

/** What a driver needs at a glance. It has no controls. */
export function DrivingCountdown(): ReactNode {
  const { operatorStatus } = useDutyView();
  const { user } = useAccount();
  const isWide = useIsWide();
  const log = useRecentLog().data;
  const events = log?.hasHistory && !user.exemptFlag ? log.events : undefined;
  const badges = [useMalfunctionBadge(), ...useEldBadges(), useSyncBadge()].filter((badge) => badge !== null);

  const statusBadge = <Column align="center">{operatorStatus && <StatusBadge status={operatorStatus} />}</Column>;
  const ring = events && <TimeRing events={events} />;
  const details = (
    <>
      {events && <Deadlines events={events} />}
      <UnsafeDefectNotice />
      <AccessEndedNotice />
      <Row justify="center" wraps>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </>
  );

  if (!isWide)
    return (
      <Column gap="lg">
        {statusBadge}
        {ring}
        {details}
      </Column>
    );
  return (
    <Row gap="xl" justify="space-evenly">
      {ring}
      <Column gap="gutter" style={styles.details}>
        {statusBadge}
        {details}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ details: { flexBasis: 400, flexShrink: 1 } });
