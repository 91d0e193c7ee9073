import { getGridTimeMs, getGridX, type Interval } from '@dutyline/core';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLOR, CORNER, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { Icon } from '../common';

const KNOB_SIZE = 22;

interface GridHandleProps {
  day: Interval;
  width: number;
  atMs: number;
  /** The two handles sit at opposite edges, so that both can be grabbed when the period is short. */
  edge: 'top' | 'bottom';
  onDrag: (atMs: number) => void;
}

/** A draggable time on the grid. The time fields are its accessible equivalent. */
export function GridHandle({ day, width, atMs, edge, onDrag }: GridHandleProps): ReactNode {
  const x = getGridX(day, width, atMs);
  const dragOffsetX = useRef(0);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(({ absoluteX }) => {
      dragOffsetX.current = x - absoluteX;
    })
    .onUpdate(({ absoluteX }) => onDrag(getGridTimeMs(day, width, absoluteX + dragOffsetX.current)));

  if (atMs < day.startMs || atMs > day.endMs) return null;
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        collapsable={false}
        testID={`${edge}-handle`}
        style={[styles.target, styles[edge], { left: x }]}
      >
        <View style={styles.knob}>
          <Icon name="code" size="small" color={COLOR.inverseText} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  top: { top: 0 },
  bottom: { bottom: -TOUCH_TARGET / 2 + SPACING.xs },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: COLOR.accent,
  },
});
