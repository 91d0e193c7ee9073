import { findLimitingClock, RULE_BY_CLOCK, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLogEvaluation, useRecentLog } from '../../hooks/useDriverLog';
import { formatClock } from '../../utils/formatters';
import { AppText, Column, Row } from '../common';
import { getClockColor } from '../hos/clockColor';

function OperatorCountdown({ events }: { events: DutyEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { remainingMs } = useLogEvaluation(events);
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = remainingMs[limitingClock];
  return (
    <Row accessible gap="md" style={styles.banner}>
      <AppText variant="total" color={getClockColor(availableMs)}>
        {formatClock(availableMs)}
      </AppText>
      <Column grows>
        <AppText variant="emphasis">{t('team.isDriving', { name: user.firstName })}</AppText>
        <AppText variant="detail">
          {availableMs > 0
            ? t(`driving.until.${limitingClock}`)
            : t(`violations.rules.${RULE_BY_CLOCK[limitingClock]}`)}
        </AppText>
      </Column>
    </Row>
  );
}

/** The countdown of the driver at the wheel, above their co-driver's records. */
export function OperatorBanner(): ReactNode {
  const { user } = useAccount();
  const log = useRecentLog().data;
  return log?.hasHistory && !user.exemptFlag ? <OperatorCountdown events={log.events} /> : null;
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm } });
