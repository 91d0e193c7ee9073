import { act, renderHook } from '@testing-library/react-native';
import { clusterPins } from './clusterPins';
import { containsPoints, getRegionAround } from './mapRegions';
import { useMapRegion } from './useMapRegion';

const MARION = { lat: 37.73, lon: -88.93 };
const EFFINGHAM = { lat: 39.12, lon: -88.54 };

function renderRegion() {
  const hook = renderHook((locations) => useMapRegion(locations, undefined), {
    initialProps: [{ vehicleId: '1', position: MARION }],
  });
  return { ...hook, moveTruck: (position) => hook.rerender([{ vehicleId: '1', position }]) };
}

it('follows a single truck that drives out of view', () => {
  const { result, moveTruck } = renderRegion();

  moveTruck(EFFINGHAM);

  expect(containsPoints(result.current.focusRegion, [EFFINGHAM])).toBe(true);
});

it('stays where the user has moved the map', () => {
  const { result, moveTruck } = renderRegion();
  const { focusRegion } = result.current;
  act(() => result.current.onRegionChange(getRegionAround([{ lat: 32.78, lon: -96.8 }])));

  moveTruck(EFFINGHAM);

  expect(result.current.focusRegion).toBe(focusRegion);
});

it('groups five trucks in one yard', () => {
  const pins = [0, 1, 2, 3, 4].map((index) => ({ ...MARION, lat: MARION.lat + index / 10_000 }));

  const groups = clusterPins(pins, renderRegion().result.current.visibleRegion);

  expect(groups.map((group) => group.length)).toEqual([5]);
});
