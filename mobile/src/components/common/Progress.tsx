import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLOR, CORNER } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function ProgressBar({ fraction, color }: ProgressProps): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

export function ProgressRing({
  fraction,
  color,
  size,
  children,
}: ProgressProps & { size: number; children: ReactNode }): ReactNode {
  const strokeWidth = size / 15;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={COLOR.raised} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.ringContent, { padding: strokeWidth * 1.5 }]}>{children}</View>
    </View>
  );
}

export function ProgressText({ text }: { text: string }): ReactNode {
  return (
    <Row justify="center">
      <ActivityIndicator color={COLOR.accent} />
      <AppText variant="detail">{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: CORNER.pill, backgroundColor: COLOR.raised },
  bar: { height: '100%', borderRadius: CORNER.pill },
  ringContent: { alignItems: 'center', justifyContent: 'center' },
});
