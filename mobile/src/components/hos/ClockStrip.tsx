import { CLOCK_NAMES, type ClockName, type ClockValues } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { formatClock } from '../../utils/formatters';
import { AppText, Column, Row } from '../common';
import { getClockColor } from './clockColor';

interface ClockStripProps {
  remainingMs: ClockValues;
  clocks?: readonly ClockName[];
  isLarge?: boolean;
}

/** Remaining hours on one line. */
export function ClockStrip({ remainingMs, clocks = CLOCK_NAMES, isLarge }: ClockStripProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify={isLarge ? 'space-evenly' : 'space-between'} wraps>
      {clocks.map((clock) => (
        <Column key={clock} accessible align={isLarge ? 'center' : 'flex-start'}>
          <AppText variant="overline">{t(`hos.clocks.${clock}`)}</AppText>
          <AppText variant={isLarge ? 'title' : 'heading'} color={getClockColor(remainingMs[clock], COLOR.text)}>
            {formatClock(remainingMs[clock])}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
