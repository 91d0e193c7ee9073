import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPin } from '../../adapters/types';
import { TOUCH_TARGET } from '../../constants/theme';
import { Badge } from '../common';

export function PinLabel({ pin }: { pin: MapPin }): ReactNode {
  return (
    <View style={styles.target}>
      <Badge isFilled label={pin.label} color={pin.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
