import { MAX_SIGNATURE_LENGTH, SIGNATURE_SIZE } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { COLOR, CORNER } from '../../constants/theme';

const { width: PATH_WIDTH, height: PATH_HEIGHT } = SIGNATURE_SIZE;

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
  const addPoint = (command: 'M' | 'L', { nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    const point = `${command}${Math.max(0, Math.round(locationX * scale))} ${Math.max(0, Math.round(locationY * scale))}`;
    onChange((previous) => (previous.length + point.length > MAX_SIGNATURE_LENGTH ? previous : previous + point));
  };

  return (
    <View
      accessible
      aria-label={t('dvir.signature')}
      onLayout={({ nativeEvent }) => setScale(PATH_WIDTH / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => addPoint('M', event)}
      onResponderMove={(event) => addPoint('L', event)}
    >
      <SignatureImage path={path} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    aspectRatio: PATH_WIDTH / PATH_HEIGHT,
    borderRadius: CORNER.control,
    backgroundColor: COLOR.raised,
    pointerEvents: 'none',
  },
});
