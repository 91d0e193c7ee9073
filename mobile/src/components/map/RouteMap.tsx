import { positionRoutes, type Coordinates, type TimeRange } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, CORNER } from '../../constants/theme';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Notice, QueryView } from '../common';
import { MapFrame } from './MapFrame';
import { getRegionAround } from './mapRegions';

interface RouteMapProps {
  vehicleId: string;
  range: TimeRange;
  /** Drawn when the truck sent no positions. */
  loggedPoints?: Coordinates[];
}

export function RouteMap({ vehicleId, range, loggedPoints = [] }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(positionRoutes.getRoute, {
    params: { id: vehicleId },
    query: { startAt: range.startAt, endAt: range.endAt },
  });

  const renderRoute = (route: { lines: Coordinates[][] }): ReactNode => {
    const lines = route.lines.length > 0 ? route.lines : [loggedPoints];
    const points = lines.flat();
    const start = points[0];
    const end = points.at(-1);
    if (!start || !end) return <Notice text={t('map.noRoute')} />;
    const pins = [
      { ...start, id: 'start', label: t('edits.start'), description: t('edits.start'), color: COLOR.text },
      { ...end, id: 'end', label: t('edits.end'), description: t('edits.end'), color: COLOR.accent },
    ];
    return <MapFrame focusRegion={getRegionAround(points)} pins={pins} lines={lines} style={styles.map} />;
  };
  return <QueryView query={query}>{renderRoute}</QueryView>;
}

const styles = StyleSheet.create({
  map: { height: 320, borderRadius: CORNER.card, backgroundColor: COLOR.background },
});
