import { findLimitingClock, type DutyEvent, type LogEvaluation } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/formatters';
import { AppText, Card, Column, ProgressRing, Row } from '../common';
import { getClockColor } from '../hos/clockColor';
import { StatusBadge } from '../status/StatusBadge';

const RING_SIZE = 124;

export function CurrentStatusCard({ hos }: { hos: LogEvaluation<DutyEvent> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { currentEvent, remainingMs, limitMs } = hos;
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = remainingMs[limitingClock];

  return (
    <Card>
      <Row gap="gutter">
        <Column accessible aria-label={t('home.availableLabel', { duration: formatter.formatDuration(availableMs) })}>
          <ProgressRing
            size={RING_SIZE}
            fraction={availableMs / limitMs[limitingClock]}
            color={getClockColor(availableMs)}
          >
            <AppText variant="total" maxFontSizeMultiplier={1}>
              {formatClock(availableMs)}
            </AppText>
            <AppText variant="detail" maxFontSizeMultiplier={1} isCentered>
              {t('home.toDrive')}
            </AppText>
          </ProgressRing>
        </Column>
        <Column grows gap="xs" align="flex-start">
          {currentEvent ? (
            <>
              <StatusBadge status={currentEvent.status} />
              <AppText variant="emphasis">
                {t('home.statusDuration', {
                  duration: formatter.formatDuration(nowMs - Date.parse(currentEvent.startAt)),
                })}
              </AppText>
              <AppText variant="detail">{formatter.formatEventLocation(currentEvent)}</AppText>
            </>
          ) : (
            <AppText variant="emphasis">{t('logs.empty')}</AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
