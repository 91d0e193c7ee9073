import {
  buildGridGeometry,
  formatClock,
  getDurationMs,
  getGridRow,
  getGridTimeMs,
  getGridX,
  GRID_ROWS,
  HOUR_MS,
  PAPER_COLOR,
  roundGridTotals,
  sumByGridRow,
  type GridGeometry,
  type Interval,
  type StatusInterval,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { COLOR, getTintStyle, SPACING, STATUS_COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, Row } from '../common';

const GRID_HEIGHT = 120;
const AXIS_HEIGHT = 18;
const LABEL_WIDTH = 24;
const HOURS_PER_LABEL = 3;
const HIGHLIGHT_ANIMATION = { duration: 100 };

export interface DutyGridProps {
  day: Interval;
  entries: StatusInterval[];
  highlight?: Interval;
  /** Draws black on white. */
  isPaper?: boolean;
  onSelectTime?: (atMs: number) => void;
  /** Draws controls over the plot, which is `width` points wide. */
  renderOverlay?: (width: number) => ReactNode;
}

function Highlight({ left, right }: { left: number; right: number }): ReactNode {
  const position = useAnimatedStyle(() => ({
    left: withTiming(left, HIGHLIGHT_ANIMATION),
    width: withTiming(right - left, HIGHLIGHT_ANIMATION),
  }));
  return <Animated.View style={[styles.highlight, position]} />;
}

function Plot({ geometry, width, isPaper }: { geometry: GridGeometry; width: number; isPaper: boolean }): ReactNode {
  const palette = isPaper ? PAPER_COLOR : COLOR;
  return (
    <Svg width={width} height={GRID_HEIGHT}>
      {geometry.hourLines.map(({ x, hour }, index) => (
        <Line
          key={index}
          x1={x}
          x2={x}
          y1={0}
          y2={GRID_HEIGHT}
          stroke={palette.border}
          strokeOpacity={hour % 6 === 0 ? 1 : 0.5}
        />
      ))}
      {isPaper && <Path d={geometry.ticksPath} stroke={palette.border} strokeWidth={0.5} />}
      <Path d={geometry.rowLinesPath} stroke={palette.border} />
      <Path d={geometry.dutyLinePath} stroke={isPaper ? PAPER_COLOR.text : COLOR.stale} fill="none" />
      {geometry.segments.map(({ status, x1, x2, y }, index) => (
        <Line
          key={index}
          x1={x1}
          x2={Math.max(x2, x1 + 1)}
          y1={y}
          y2={y}
          stroke={isPaper ? PAPER_COLOR.text : STATUS_COLOR[status]}
          strokeWidth={4}
          strokeDasharray={status === getGridRow(status) ? undefined : '2 2'}
        />
      ))}
    </Svg>
  );
}

/** The 24-hour grid of 49 CFR 395.8(g), with totals. PC and YM are dashed and labelled. */
export function DutyGrid({
  day,
  entries,
  highlight,
  isPaper = false,
  onSelectTime,
  renderOverlay,
}: DutyGridProps): ReactNode {
  const { t } = useTranslation();

  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const geometry = buildGridGeometry(day, entries, formatter.getTimezone(day.startMs), width, GRID_HEIGHT);
  const axisText = {
    variant: 'axis',
    color: (isPaper ? PAPER_COLOR : COLOR).secondaryText,
    maxFontSizeMultiplier: 1.2,
  } as const;

  const totalsMs = roundGridTotals(sumByGridRow(entries));
  const formatHour = (hour: number): string => {
    if (!formatter.hasTwelveHourClock()) return String(hour);
    if (hour % 12 !== 0) return String(hour % 12);
    return t(hour === 0 ? 'logs.midnightLabel' : 'logs.noonLabel');
  };
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(onSelectTime !== undefined)
    .onEnd(({ x }) => onSelectTime?.(getGridTimeMs(day, width, x)));
  const summary = t('logs.gridLabel', {
    hourCount: getDurationMs(day) / HOUR_MS,
    totals: GRID_ROWS.map((row) => `${t(`status.names.${row}`)} ${formatClock(totalsMs[row])}`).join(', '),
  });

  return (
    <Row align="flex-end">
      <Column aria-hidden justify="space-around" style={styles.rowLabels}>
        {GRID_ROWS.map((row) => (
          <AppText key={row} {...axisText}>
            {row}
          </AppText>
        ))}
      </Column>
      <View style={styles.plotArea} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <GestureDetector gesture={tapGesture}>
          <View accessible role="img" aria-label={summary} collapsable={false} style={styles.plot}>
            {geometry.hourLines.map(
              ({ x, hour }, index) =>
                hour % HOURS_PER_LABEL === 0 && (
                  <AppText key={index} {...axisText} style={[styles.floatingLabel, { left: x, top: 0 }]}>
                    {formatHour(hour)}
                  </AppText>
                ),
            )}
            {width > 0 && highlight && (
              <Highlight left={getGridX(day, width, highlight.startMs)} right={getGridX(day, width, highlight.endMs)} />
            )}
            <Plot geometry={geometry} width={width} isPaper={isPaper} />
            {geometry.segments.map(
              ({ status, x1, x2, y }, index) =>
                status !== getGridRow(status) && (
                  <AppText
                    key={index}
                    {...axisText}
                    style={[
                      styles.floatingLabel,
                      { left: (x1 + x2) / 2, top: AXIS_HEIGHT + (status === 'PC' ? 0 : y + 1) },
                    ]}
                  >
                    {status}
                  </AppText>
                ),
            )}
          </View>
        </GestureDetector>
        {renderOverlay?.(width)}
      </View>
      <Column aria-hidden justify="space-around" align="flex-end" style={styles.rowLabels}>
        {GRID_ROWS.map((row) => (
          <AppText key={row} {...axisText}>
            {formatClock(totalsMs[row])}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rowLabels: { height: GRID_HEIGHT, minWidth: SPACING.lg },
  plotArea: { flex: 1 },
  plot: { paddingTop: AXIS_HEIGHT },
  floatingLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  highlight: {
    position: 'absolute',
    top: AXIS_HEIGHT,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    ...getTintStyle(COLOR.accent),
  },
});
