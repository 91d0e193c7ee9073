import type { VehicleLocation } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MapPin } from '../../adapters/types';
import { COLOR, SPACING, STATUS_COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../utils/formatters';
import { BadgeButton, ChipRow, Column, OptionSheet, Row } from '../common';
import { clusterPins } from './clusterPins';
import { MapFrame } from './MapFrame';
import { getRegionAround } from './mapRegions';
import { VehicleCard } from './VehicleCard';
import { describeMotion, getPinColor, MAP_FILTERS, matchesFilter, type MapFilter } from './vehicleState';

const FILTER_COLORS = {
  all: COLOR.accent,
  driving: STATUS_COLOR.D,
  onDuty: STATUS_COLOR.ON,
  resting: STATUS_COLOR.SB,
  noDriver: COLOR.secondaryText,
};

export function FleetMap({ locations }: { locations: VehicleLocation[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { getDriverName, getTruckName, getUnitNumber } = useNames();
  const [filter, setFilter] = useState<MapFilter>('all');
  const [focusRegion, setFocusRegion] = useState(() =>
    getRegionAround(locations.flatMap(({ position }) => position ?? [])),
  );
  const [visibleRegion, setVisibleRegion] = useState(focusRegion);
  const [selectedId, setSelectedId] = useState<string>();
  const [listedIds, setListedIds] = useState<Set<string> | null>(null);

  const matches = locations.filter((location) => matchesFilter(location, filter));
  const selected = locations.find(({ vehicleId }) => vehicleId === selectedId);
  const unlocatedIds = matches.filter(({ position }) => !position).map(({ vehicleId }) => vehicleId);
  const describeVehicle = (location: VehicleLocation): string =>
    joinDetails(
      location.status && t(`status.names.${location.status}`),
      getDriverName(location.driverId),
      describeMotion(t, formatter, location, nowMs),
    );

  const vehiclePins = matches.flatMap((location): MapPin[] => {
    const { vehicleId: id, position, status } = location;
    return position
      ? [
          {
            ...position,
            id,
            label: joinDetails(getUnitNumber(id), status),
            description: getTruckName(id),
            color: getPinColor(location, nowMs),
            onPress: () => setSelectedId(id),
          },
        ]
      : [];
  });

  // Trucks in one yard never separate, so a group that zooming cannot split opens as a list.
  const buildGroupPin = (group: MapPin[]): MapPin => {
    const region = getRegionAround(group);
    const label = t('map.truckCount', { count: group.length });
    const openGroup = (): void =>
      region.longitudeDelta * 4 < visibleRegion.longitudeDelta
        ? setFocusRegion(region)
        : setListedIds(new Set(group.map(({ id }) => id)));
    return {
      id: `group ${group[0]?.id}`,
      lat: region.latitude,
      lon: region.longitude,
      label: `×${group.length}`,
      description: label,
      color: COLOR.accent,
      onPress: openGroup,
    };
  };

  const showVehicle = (vehicleId: string): void => {
    const position = locations.find((location) => location.vehicleId === vehicleId)?.position;
    setSelectedId(vehicleId);
    if (position)
      setFocusRegion({ latitude: position.lat - 0.4, longitude: position.lon, latitudeDelta: 2, longitudeDelta: 2 });
  };

  return (
    <>
      <ChipRow
        options={MAP_FILTERS.map((value) => ({
          value,
          color: FILTER_COLORS[value],
          label: `${t(`map.filters.${value}`)} ${locations.filter((location) => matchesFilter(location, value)).length}`,
        }))}
        value={filter}
        onSelect={setFilter}
      />
      <Column grows>
        <MapFrame
          focusRegion={focusRegion}
          pins={clusterPins(vehiclePins, visibleRegion).flatMap((group) =>
            group.length > 1 ? buildGroupPin(group) : group,
          )}
          onRegionChange={setVisibleRegion}
          style={styles.map}
        />
        <Row wraps style={styles.listButtons}>
          <BadgeButton
            isFilled
            icon="list"
            label={t('map.list')}
            onPress={() => setListedIds(new Set(matches.map(({ vehicleId }) => vehicleId)))}
          />
          {unlocatedIds.length > 0 && (
            <BadgeButton
              isFilled
              label={t('map.unlocatedCount', { vehicleCount: unlocatedIds.length })}
              onPress={() => setListedIds(new Set(unlocatedIds))}
            />
          )}
        </Row>
      </Column>
      {selected && <VehicleCard location={selected} onClose={() => setSelectedId(undefined)} />}
      {listedIds && (
        <OptionSheet
          label={t('vehicles.title')}
          options={locations
            .filter(({ vehicleId }) => listedIds.has(vehicleId))
            .map((location) => ({
              value: location.vehicleId,
              label: getTruckName(location.vehicleId),
              detail: describeVehicle(location),
            }))}
          value={selectedId}
          onChange={showVehicle}
          onClose={() => setListedIds(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: -SPACING.gutter },
  listButtons: { position: 'absolute' },
});
