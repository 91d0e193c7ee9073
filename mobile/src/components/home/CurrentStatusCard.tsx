import { findLimitingClock, getAvailableMs, type DutyEvent, type LogEvaluation } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Card, Column, Row } from '../common';
import { AvailableTimeRing } from '../hos/AvailableTimeRing';
import { StatusBadge } from '../status/StatusBadge';

const RING_SIZE = 124;

export function CurrentStatusCard({ hos }: { hos: LogEvaluation<DutyEvent> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { currentEvent, remainingMs } = hos;
  const { areLimitsWaived } = hos.usage.rules;
  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = getAvailableMs(remainingMs);

  return (
    <Card>
      <Row gap="gutter">
        <Column
          accessible
          aria-label={
            areLimitsWaived
              ? t('rules.limitsWaived')
              : t('home.availableLabel', { duration: formatter.formatDuration(availableMs) })
          }
        >
          <AvailableTimeRing
            hos={hos}
            size={RING_SIZE}
            variant="total"
            getCaption={() => t(availableMs > 0 ? 'home.toDrive' : 'home.stop')}
          />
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
          {!areLimitsWaived && (
            <AppText variant="detail">{t('home.limitedBy', { clock: t(`hos.clocks.${limitingClock}`) })}</AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
