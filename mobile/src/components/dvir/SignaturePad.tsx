import { MAX_SIGNATURE_LENGTH, SIGNATURE_SIZE } from '@dutyline/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { COLOR, CORNER } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayout';

const { width: PATH_WIDTH, height: PATH_HEIGHT } = SIGNATURE_SIZE;
/** Leaves room for the buttons on a phone in landscape. */
const MAX_HEIGHT_FRACTION = 0.35;

export function SignatureImage({ path }: { path: string }): ReactNode {
  return (
    <View style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PATH_WIDTH} ${PATH_HEIGHT}`}>
        <Line x1="6%" x2="94%" y1="78%" y2="78%" stroke={COLOR.border} strokeWidth={2} />
        <Path d={path} stroke={COLOR.text} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" fill="none" />
      </Svg>
    </View>
  );
}

export function SignaturePad({
  path,
  onChange,
}: {
  path: string;
  onChange: (updatePath: (path: string) => string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const { height: screenHeight } = useLayoutSize();
  // Android gives `locationX` relative to whichever view is under the finger, so only the first one of a stroke is used.
  const stroke = useRef({ originX: 0, originY: 0, isOnPad: false });

  const addPoint = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const x = Math.round((pageX - stroke.current.originX) * scale);
    const y = Math.round((pageY - stroke.current.originY) * scale);
    const command = stroke.current.isOnPad ? 'L' : 'M';
    stroke.current.isOnPad = x >= 0 && x <= PATH_WIDTH && y >= 0 && y <= PATH_HEIGHT;
    if (!stroke.current.isOnPad) return;

    const point = `${command}${x} ${y}`;
    onChange((previous) => (previous.length + point.length > MAX_SIGNATURE_LENGTH ? previous : previous + point));
  };
  const startStroke = (event: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    stroke.current = { originX: pageX - locationX, originY: pageY - locationY, isOnPad: false };
    addPoint(event);
  };

  return (
    <View
      accessible
      aria-label={t('dvir.signature')}
      onLayout={({ nativeEvent }) => setScale(PATH_WIDTH / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={addPoint}
      style={[styles.pad, { maxWidth: (screenHeight * MAX_HEIGHT_FRACTION * PATH_WIDTH) / PATH_HEIGHT }]}
    >
      <SignatureImage path={path} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', alignSelf: 'center' },
  image: {
    aspectRatio: PATH_WIDTH / PATH_HEIGHT,
    borderRadius: CORNER.control,
    backgroundColor: COLOR.raised,
    pointerEvents: 'none',
  },
});
