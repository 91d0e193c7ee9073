import { DAY_MS, MINUTE_MS, type SensorReading, type SensorState } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLOR, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { getGridX } from '../../lib/duty-log/gridGeometry';
import { AppText, Card, Column, Notice, Row } from '../common';
import { STALE_READING_MS } from './SensorRow';

const CHART_HEIGHT = 150;

/** The last 24 hours, with the thresholds dashed. The line breaks where readings are missing. */
export function SensorChart({
  state,
  readings,
}: {
  state: SensorState;
  readings: Pick<SensorReading, 'at' | 'value'>[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const [width, setWidth] = useState(0);
  if (readings.length === 0) return <Notice text={t('sensors.noRecentReadings')} />;

  const isDoor = state.kind === 'door';
  const limits = isDoor ? [] : [state.minimum, state.maximum].filter((limit) => limit !== null);
  const values = isDoor ? [0, 1] : [...readings.map(({ value }) => value), ...limits];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const getY = (value: number): number =>
    SPACING.sm + (CHART_HEIGHT - 2 * SPACING.sm) * (high === low ? 0.5 : (high - value) / (high - low));
  const path = readings.map(({ at, value }, index) => {
    const x = getGridX({ startMs: nowMs - DAY_MS, endMs: nowMs }, width, Date.parse(at));
    const previous = readings[index - 1];
    if (!previous || Date.parse(at) - Date.parse(previous.at) > STALE_READING_MS) return `M${x} ${getY(value)}h0`;
    return isDoor ? `H${x}V${getY(value)}` : `L${x} ${getY(value)}`;
  });
  const [lowText, highText] = [low, high].map((value) => formatter.formatSensorValue(state.kind, value));

  return (
    <Card accessible role="img" aria-label={`${t('sensors.lastDay')}: ${lowText} – ${highText}`}>
      <AppText variant="overline">{t('sensors.lastDay')}</AppText>
      <Row align="flex-start">
        <Column justify="space-between" align="flex-end" style={styles.axis}>
          <AppText variant="axis">{highText}</AppText>
          <AppText variant="axis">{lowText}</AppText>
        </Column>
        <Column grows onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={CHART_HEIGHT}>
            <Path
              d={limits.map((limit) => `M0 ${getY(limit)}H${width}`).join('')}
              stroke={COLOR.warning}
              strokeDasharray="4 4"
            />
            <Path
              d={path.join('')}
              stroke={COLOR.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </Svg>
          <Row justify="space-between">
            {[DAY_MS, DAY_MS / 2, 0].map((ageMs) => (
              <AppText key={ageMs} variant="axis">
                {formatter.formatTime(nowMs - ageMs)}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { height: CHART_HEIGHT } });
