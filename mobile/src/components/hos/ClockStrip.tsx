import { formatClock, listClocks, type ClockName, type ClockValues } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { AppText, Column, Row } from '../common';
import { getClockColor } from './clockColor';

/** Keeps four clocks on one line of a 360-point screen in every language. */
const MAX_FONT_SCALE = 1.15;

interface ClockStripProps {
  remainingMs: ClockValues;
  omittedClock?: ClockName;
  isLarge?: boolean;
}

/** Remaining hours on one line. */
export function ClockStrip({ remainingMs, omittedClock, isLarge }: ClockStripProps): ReactNode {
  const { t } = useTranslation();
  const clocks = listClocks(remainingMs).filter(({ clock }) => clock !== omittedClock);
  return (
    <Row justify={isLarge ? 'space-evenly' : 'space-between'} wraps>
      {clocks.map(({ clock, durationMs }) => (
        <Column key={clock} accessible align={isLarge ? 'center' : 'flex-start'}>
          <AppText variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`hos.clocks.${clock}`)}
          </AppText>
          <AppText
            variant={isLarge ? 'title' : 'heading'}
            color={getClockColor(durationMs, COLOR.text)}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatClock(durationMs)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
