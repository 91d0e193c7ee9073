import { getDistanceMiles, roundCoordinates, type Coordinates } from '@dutyline/core';
import { readBoundaries } from '@dutyline/server/src/mileage/jurisdictions/readBoundaries';
import { mesh } from 'topojson-client';

const MIN_SEGMENT_MILES = 7;

/** Returns the state borders with few enough points for the map stand-in to redraw while it is dragged. */
export function buildStateOutlines(): Coordinates[][] {
  const topology = readBoundaries();
  return mesh(topology, topology.objects.us).coordinates.map((line) => {
    const points: Coordinates[] = [];
    line.forEach(([lon = 0, lat = 0], index) => {
      const previous = points.at(-1);
      if (!previous || index === line.length - 1 || getDistanceMiles(previous, { lat, lon }) > MIN_SEGMENT_MILES)
        points.push(roundCoordinates({ lat, lon }, 3));
    });
    return points;
  });
}
