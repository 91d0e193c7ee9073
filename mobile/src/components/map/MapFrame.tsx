import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapProps } from '../../adapters/types';
import { COLOR } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../common';

/** The platform's map or, in a build without one, an explanation. */
export function MapFrame({ style, ...map }: MapProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { Map: PlatformMap } = useServices().adapters;
  return (
    <View style={[styles.frame, style]}>
      {PlatformMap ? (
        <PlatformMap {...map} />
      ) : (
        <EmptyState icon="map-outline" title={t('map.unavailable')} text={t('map.unavailableText')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', justifyContent: 'center', backgroundColor: COLOR.card },
});
