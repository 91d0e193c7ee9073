import { findLimitingClock, formatClock, getAvailableMs, type ClockName, type HosState } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { AppText, Icon, ProgressRing } from '../common';
import { getClockColor } from './clockColor';

interface AvailableTimeRingProps {
  hos: HosState;
  size: number;
  variant: 'hero' | 'total';
  /** Names the limiting clock. */
  getCaption: (clock: ClockName) => string;
}

/** The time until the first limit. At 0:00 the ring is closed and shows a hand, so it reads as a stop without words. */
export function AvailableTimeRing({
  hos: { remainingMs, limitMs, usage },
  size,
  variant,
  getCaption,
}: AvailableTimeRingProps): ReactNode {
  const { t } = useTranslation();
  if (usage.rules.areLimitsWaived)
    return (
      <ProgressRing size={size} fraction={1} color={COLOR.secondaryText}>
        <Icon name="pause" size="large" />
        <AppText variant={variant === 'hero' ? 'heading' : 'detail'} maxFontSizeMultiplier={1} isCentered>
          {t('rules.limitsWaived')}
        </AppText>
      </ProgressRing>
    );

  const limitingClock = findLimitingClock(remainingMs);
  const availableMs = getAvailableMs(remainingMs);
  const color = getClockColor(availableMs);
  const mustStop = availableMs === 0;
  const isLarge = variant === 'hero';
  return (
    <ProgressRing
      size={size}
      fraction={mustStop ? 1 : availableMs / (limitMs[limitingClock] ?? availableMs)}
      color={color}
    >
      {mustStop && <Icon name="hand-left" size={isLarge ? 'large' : 'small'} color={color} />}
      <AppText variant={variant} color={mustStop || isLarge ? color : undefined} maxFontSizeMultiplier={1}>
        {formatClock(availableMs)}
      </AppText>
      <AppText variant={isLarge ? 'body' : 'detail'} maxFontSizeMultiplier={isLarge ? 1.2 : 1} isCentered>
        {getCaption(limitingClock)}
      </AppText>
    </ProgressRing>
  );
}
