import { findLimitingClock, formatClock, getAvailableMs, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLogEvaluation, useRecentLog } from '../../hooks/useDriverLog';
import { AppText, Column, Row } from '../common';
import { getClockColor } from '../hos/clockColor';

function OperatorCountdown({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { remainingMs, usage } = useLogEvaluation(events);
  if (usage.rules.isSuspended) return null;
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = getAvailableMs(remainingMs);
  return (
    <Row accessible gap="md" style={styles.banner}>
      <AppText variant="total" color={getClockColor(availableMs)}>
        {formatClock(availableMs)}
      </AppText>
      <Column grows>
        <AppText variant="emphasis">{t('team.isDriving', { name: user.firstName })}</AppText>
        <AppText variant="detail">
          {availableMs > 0 ? t(`driving.until.${limitingClock}`) : t(`violations.rules.${limitingClock}`)}
        </AppText>
      </Column>
    </Row>
  );
}

/** The countdown of the operator, above their co-driver's records. */
export function OperatorBanner(): ReactNode {
  const log = useRecentLog().data;
  return log?.hasHistory ? <OperatorCountdown events={log.events} /> : null;
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm } });
