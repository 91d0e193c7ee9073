import { joinDetails, type VehicleLocation } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MapPin } from '../../adapters/types';
import { COLOR, CORNER, SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { clusterPins } from './clusterPins';
import { MapFrame } from './MapFrame';
import { getRegionAround, MIN_SPAN_DEGREES } from './mapRegions';
import { useMapRegion } from './useMapRegion';
import { getPinColor, matchesFilter, type MapFilter } from './vehicleState';

/** A group is zoomed into only if that magnifies the map at least this much. */
const MIN_ZOOM_FACTOR = 4;

interface PinMapProps {
  locations: VehicleLocation[];
  filter: MapFilter;
  selectedId: string | undefined;
  onSelect: (vehicleId: string) => void;
  /** Receives the trucks of a group that zooming cannot separate, as in one yard. */
  onOpenGroup: (vehicleIds: string[]) => void;
}

export function PinMap({ locations, filter, selectedId, onSelect, onOpenGroup }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isWide = useIsWide();
  const { getTruckName, getUnitNumber } = useNames();
  const { focusRegion, visibleRegion, showRegion, onRegionChange } = useMapRegion(locations, selectedId);

  const vehiclePins = locations.flatMap((location): MapPin[] => {
    const { vehicleId: id, position, status } = location;
    if (!position || (id !== selectedId && !matchesFilter(location, filter))) return [];
    return [
      {
        ...position,
        id,
        label: joinDetails(getUnitNumber(id), status),
        description: getTruckName(id),
        color: getPinColor(location, nowMs),
        onPress: () => onSelect(id),
      },
    ];
  });

  const buildGroupPin = (group: MapPin[]): MapPin => {
    const region = getRegionAround(group);
    const selectedPin = group.find(({ id }) => id === selectedId);
    const canZoom =
      region.longitudeDelta > MIN_SPAN_DEGREES &&
      region.longitudeDelta * MIN_ZOOM_FACTOR < visibleRegion.longitudeDelta;
    return {
      id: `group ${group[0]?.id}`,
      lat: region.latitude,
      lon: region.longitude,
      label: selectedPin ? `${selectedPin.label} +${group.length - 1}` : `×${group.length}`,
      description: t('map.truckCount', { count: group.length }),
      color: COLOR.accent,
      onPress: () => (canZoom ? showRegion(region) : onOpenGroup(group.map(({ id }) => id))),
    };
  };

  const pins = clusterPins(vehiclePins, visibleRegion).flatMap((group) =>
    group.length > 1 ? buildGroupPin(group) : group,
  );
  return (
    <MapFrame
      focusRegion={focusRegion}
      pins={pins}
      onRegionChange={onRegionChange}
      style={isWide ? styles.pane : styles.fullWidth}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { flex: 1, marginHorizontal: -SPACING.gutter },
  pane: { flex: 1, borderRadius: CORNER.card, marginBottom: SPACING.sm },
});
