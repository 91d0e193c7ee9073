import { isDefined, type Coordinates, type VehicleLocation } from '@dutyline/core';
import { useState } from 'react';
import type { MapRegion } from '../../adapters/types';
import { containsPoints, getRegionAround } from './mapRegions';

/** About 35 miles. */
const MIN_FLEET_SPAN_DEGREES = 0.5;

interface MapRegionState {
  focusRegion: MapRegion;
  visibleRegion: MapRegion;
  showRegion: (region: MapRegion) => void;
  onRegionChange: (region: MapRegion) => void;
}

function listPositions(locations: VehicleLocation[], selectedId?: string): Coordinates[] {
  const followed = selectedId ? locations.filter(({ vehicleId }) => vehicleId === selectedId) : locations;
  return followed.map(({ position }) => position).filter(isDefined);
}

/** Keeps the selected truck, or else the fleet, in view, unless the user has moved the map away from it. */
export function useMapRegion(locations: VehicleLocation[], selectedId: string | undefined): MapRegionState {
  const [focusRegion, setFocusRegion] = useState(() =>
    getRegionAround(listPositions(locations, selectedId), MIN_FLEET_SPAN_DEGREES),
  );
  const [visibleRegion, setVisibleRegion] = useState(focusRegion);
  const [previous, setPrevious] = useState({ locations, selectedId });
  const showRegion = (region: MapRegion): void => {
    setFocusRegion(region);
    setVisibleRegion(region);
  };

  if (previous.locations !== locations || previous.selectedId !== selectedId) {
    setPrevious({ locations, selectedId });
    const positions = listPositions(locations, selectedId);
    const hasSelectionChanged = selectedId !== previous.selectedId;
    const hasLeftView =
      containsPoints(visibleRegion, listPositions(previous.locations, selectedId)) &&
      !containsPoints(visibleRegion, positions);
    if (positions.length > 0 && (hasSelectionChanged || hasLeftView))
      showRegion(getRegionAround(positions, MIN_FLEET_SPAN_DEGREES));
  }
  return { focusRegion, visibleRegion, showRegion, onRegionChange: setVisibleRegion };
}
