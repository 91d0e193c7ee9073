import type { VehicleLocation } from '@dutyline/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLOR, LIST_PANE_WIDTH, STATUS_COLOR } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { BadgeButton, ChipRow, Column, Row } from '../common';
import { LocationList } from './LocationList';
import { PinMap } from './PinMap';
import { VehicleCard } from './VehicleCard';
import { MAP_FILTERS, matchesFilter, type MapFilter } from './vehicleState';

const FILTER_COLORS = {
  all: COLOR.accent,
  driving: STATUS_COLOR.D,
  onDuty: STATUS_COLOR.ON,
  resting: STATUS_COLOR.SB,
  noDriver: COLOR.secondaryText,
};

/** The selected truck's card is beside or below the map, never over it. */
export function FleetMap({ locations }: { locations: VehicleLocation[] }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<MapFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const [openList, setOpenList] = useState<{ vehicleIds?: string[] } | null>(null);

  const selected = locations.find(({ vehicleId }) => vehicleId === selectedId);
  const unlocatedIds = locations
    .filter((location) => !location.position && matchesFilter(location, filter))
    .map(({ vehicleId }) => vehicleId);
  const listedLocations = useMemo(() => {
    const matches = locations.filter((location) => matchesFilter(location, filter));
    const listedIds = openList?.vehicleIds;
    return listedIds ? matches.filter(({ vehicleId }) => listedIds.includes(vehicleId)) : matches;
  }, [locations, filter, openList]);
  const showVehicle = (vehicleId: string): void => {
    setSelectedId(vehicleId);
    setOpenList(null);
  };
  const showList = (vehicleIds?: string[]): void => {
    setSelectedId(undefined);
    setOpenList({ vehicleIds });
  };

  const card = selected && <VehicleCard location={selected} onClose={() => setSelectedId(undefined)} />;
  const list = (
    <Column grows>
      {openList && (
        <Row>
          <BadgeButton
            icon="chevron-back"
            color={COLOR.accent}
            label={t(isWide ? 'exports.allVehicles' : 'map.backToMap')}
            onPress={() => setOpenList(null)}
          />
        </Row>
      )}
      <LocationList locations={listedLocations} onSelect={showVehicle} />
    </Column>
  );
  const map = (
    <Column grows>
      <PinMap
        locations={locations}
        filter={filter}
        selectedId={selectedId}
        onSelect={showVehicle}
        onOpenGroup={showList}
      />
      <Row wraps style={styles.listButtons}>
        {!isWide && <BadgeButton isFilled icon="list" label={t('map.list')} onPress={() => showList()} />}
        {unlocatedIds.length > 0 && (
          <BadgeButton
            isFilled
            label={t('map.unlocatedCount', { vehicleCount: unlocatedIds.length })}
            onPress={() => showList(unlocatedIds)}
          />
        )}
      </Row>
    </Column>
  );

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
      {isWide ? (
        <Row grows gap="md" align="stretch">
          <View style={styles.listPane}>{card ? <ScrollView>{card}</ScrollView> : list}</View>
          {map}
        </Row>
      ) : (
        <>
          {openList ? list : map}
          {card}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ listPane: { width: LIST_PANE_WIDTH }, listButtons: { position: 'absolute' } });
