import { CLOCK_NAMES, findLimitingClock, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useLogEvaluation, useRecentLog } from '../../hooks/useDriverLog';
import { useDutyView } from '../../hooks/useDutyView';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/formatters';
import { AppText, Badge, Column, ProgressRing, Row } from '../common';
import { UnsafeDefectNotice } from '../dvir/UnsafeDefectNotice';
import { useEldBadges } from '../eld/EldIndicators';
import { getClockColor } from '../hos/clockColor';
import { ClockStrip } from '../hos/ClockStrip';
import { StatusBadge } from '../status/StatusBadge';
import { useSyncBadge } from '../sync/SyncBadge';

const RING_SIZE = 288;

function RemainingTime({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { remainingMs, limitMs, currentEvent } = useLogEvaluation(events);
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = remainingMs[limitingClock];
  const color = getClockColor(availableMs);
  return (
    <>
      <Column align="center">
        <ProgressRing size={RING_SIZE} fraction={availableMs / limitMs[limitingClock]} color={color}>
          <AppText variant="hero" color={color} maxFontSizeMultiplier={1}>
            {formatClock(availableMs)}
          </AppText>
          <AppText isCentered maxFontSizeMultiplier={1.2}>
            {t(`driving.until.${limitingClock}`)}
          </AppText>
        </ProgressRing>
      </Column>
      {currentEvent?.status === 'D' && (
        <AppText variant="title" isCentered>
          {availableMs > 0
            ? t('driving.parkBy', { time: formatter.formatTime(nowMs + availableMs) })
            : t('driving.parkNow')}
        </AppText>
      )}
      <ClockStrip isLarge remainingMs={remainingMs} clocks={CLOCK_NAMES.filter((clock) => clock !== limitingClock)} />
    </>
  );
}

/** What a driver needs at a glance. It has no controls. */
export function DrivingCountdown(): ReactNode {
  const { operatorStatus } = useDutyView();
  const { user } = useAccount();
  const log = useRecentLog().data;
  const badges = [...useEldBadges(), useSyncBadge()].filter((badge) => badge !== null);
  return (
    <>
      <Column align="center">{operatorStatus && <StatusBadge status={operatorStatus} />}</Column>
      {log?.hasHistory && !user.exemptFlag && <RemainingTime events={log.events} />}
      <UnsafeDefectNotice />
      <Row justify="center" wraps>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </>
  );
}
