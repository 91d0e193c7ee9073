import { DAY_MS, parseTimeRange, type SensorKind, type SensorRecord, type Thresholds } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { buildSensorChart } from '../../lib/safety/sensorChart';
import { AppText, Card, Column, Notice, Row } from '../common';

const CHART_HEIGHT = 150;

interface SensorChartProps {
  record: SensorRecord;
  kind: SensorKind;
  thresholds: Thresholds;
}

export function SensorChart({ record, kind, thresholds: { minimum, maximum } }: SensorChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  if (record.readingCount === 0) return <Notice text={t('sensors.noReadings')} />;

  const limits = [minimum, maximum].filter((limit) => limit !== null);
  const { linePath, limitsPath, lowValue, highValue } = buildSensorChart(record, kind, limits, width, CHART_HEIGHT);
  const lowText = formatter.formatSensorValue(kind, lowValue);
  const highText = formatter.formatSensorValue(kind, highValue);
  const { startMs, endMs } = parseTimeRange(record);
  const formatTick = (atMs: number): string =>
    endMs - startMs > 2 * DAY_MS
      ? formatter.formatDate(formatter.getCalendarDate(atMs), { month: 'short', day: 'numeric' })
      : formatter.formatTime(atMs);

  return (
    <Card accessible role="img" aria-label={`${t(`sensors.kinds.${kind}`)}: ${lowText} – ${highText}`}>
      <Row align="flex-start">
        <Column justify="space-between" align="flex-end" style={styles.axis}>
          <AppText variant="axis">{highText}</AppText>
          <AppText variant="axis">{lowText}</AppText>
        </Column>
        <Column grows onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={limitsPath} stroke={COLOR.warning} strokeDasharray="4 4" />
            <Path
              d={linePath}
              stroke={COLOR.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </Svg>
          <Row justify="space-between">
            {[startMs, (startMs + endMs) / 2, endMs].map((atMs) => (
              <AppText key={atMs} variant="axis">
                {formatTick(atMs)}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { height: CHART_HEIGHT } });
