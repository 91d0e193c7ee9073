import { formatClock, listClocks, type ClockName, type HosResult } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { AppText, CARD_SURFACE, ProgressBar, Row, Touchable } from '../common';
import { getClockColor } from './clockColor';
import { ClockExplanationSheet } from './ClockExplanationSheet';

/** The countdowns that apply. Tapping one explains it. */
export function ClockGrid({ hos }: { hos: HosResult }): ReactNode {
  const { t } = useTranslation();
  const [explainedClock, setExplainedClock] = useState<ClockName | null>(null);
  return (
    <Row gap="md" align="stretch" wraps>
      {listClocks(hos.limitMs).map(({ clock, durationMs: limitMs }) => {
        const remainingMs = hos.remainingMs[clock] ?? 0;
        const texts = {
          name: t(`hos.clocks.${clock}`),
          remaining: formatClock(remainingMs),
          limit: formatClock(limitMs),
        };
        return (
          <Touchable
            key={clock}
            aria-label={t('hos.clockLabel', texts)}
            onPress={() => setExplainedClock(clock)}
            style={[CARD_SURFACE, styles.clock]}
          >
            <AppText variant="overline">{texts.name}</AppText>
            <Row gap="xs" align="baseline" wraps style={styles.values}>
              <AppText variant="title" color={getClockColor(remainingMs, COLOR.text)}>
                {texts.remaining}
              </AppText>
              <AppText variant="detail">{t('hos.ofLimit', { limit: texts.limit })}</AppText>
            </Row>
            <ProgressBar fraction={remainingMs / limitMs} color={getClockColor(remainingMs)} />
          </Touchable>
        );
      })}
      {explainedClock && explainedClock in hos.limitMs && (
        <ClockExplanationSheet clock={explainedClock} hos={hos} onClose={() => setExplainedClock(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { flexBasis: '45%', flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md },
  values: { rowGap: 0 },
});
