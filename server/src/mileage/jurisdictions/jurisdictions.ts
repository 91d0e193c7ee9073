import type { Coordinates } from '@dutyline/core';
import Flatbush from 'flatbush';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import whichPolygon from 'which-polygon';
import { readBoundaries } from './readBoundaries';

/** About 25 km. Natural Earth's coarse coastline leaves some harbour towns outside every polygon. */
const MAX_COAST_DISTANCE_DEGREES = 0.25;
const CELLS_PER_DEGREE = 10;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1;

type Areas = FeatureCollection<Polygon | MultiPolygon, { code: string }>;
type Lookup = (point: Coordinates) => string | undefined;

function listRings({ features }: Areas): { code: string; points: Coordinates[] }[] {
  return features.flatMap(({ geometry, properties: { code } }) =>
    (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map((ring) => ({
      code,
      points: ring.map(([lon = 0, lat = 0]) => ({ lat, lon })),
    })),
  );
}

function getCellIndex(degrees: number): number {
  return Math.floor((degrees + 180) * CELLS_PER_DEGREE);
}

function getCellId(rowIndex: number, columnIndex: number): number {
  return rowIndex * CELLS_PER_ROW + columnIndex;
}

/** Returns the grid cells that the bounding box of an edge touches. Any other cell lies wholly inside or outside an area. */
function findBorderCellIds(areas: Areas): Set<number> {
  const cellIds = new Set<number>();
  for (const { points } of listRings(areas)) {
    points.forEach((to, index) => {
      const from = points[index - 1] ?? to;
      const lastRow = getCellIndex(Math.max(from.lat, to.lat));
      const lastColumn = getCellIndex(Math.max(from.lon, to.lon));
      for (let row = getCellIndex(Math.min(from.lat, to.lat)); row <= lastRow; row += 1) {
        for (let column = getCellIndex(Math.min(from.lon, to.lon)); column <= lastColumn; column += 1)
          cellIds.add(getCellId(row, column));
      }
    });
  }
  return cellIds;
}

/** A polygon test visits thousands of vertices, so its result is kept for each grid cell without a border. */
function createPolygonLookup(areas: Areas): Lookup {
  const findArea = whichPolygon(areas);
  const borderCellIds = findBorderCellIds(areas);
  const codeByCellId = new Map<number, string>();

  return ({ lat, lon }) => {
    const cellId = getCellId(getCellIndex(lat), getCellIndex(lon));
    const code = codeByCellId.get(cellId) ?? findArea([lon, lat])?.code;
    if (code && !borderCellIds.has(cellId)) codeByCellId.set(cellId, code);
    return code;
  };
}

function createNearestOutlineLookup(areas: Areas): Lookup {
  const rings = listRings(areas);
  const codes = rings.flatMap(({ code, points }) => points.map(() => code));
  const index = new Flatbush(codes.length);
  for (const { lon, lat } of rings.flatMap(({ points }) => points)) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }) => {
    const [nearestIndex] = index.neighbors(lon, lat, 1, MAX_COAST_DISTANCE_DEGREES);
    return nearestIndex === undefined ? undefined : codes[nearestIndex];
  };
}

function createLookup(): Lookup {
  const topology = readBoundaries();
  const foreignAreas = feature(topology, topology.objects.canadaMexico) as Areas;
  // The US outlines come first, because they are exact along both international borders.
  const findState = createPolygonLookup(feature(topology, topology.objects.us) as Areas);
  const findForeignJurisdiction = createPolygonLookup(foreignAreas);
  const findNearestCoast = createNearestOutlineLookup(foreignAreas);
  return (point) => findState(point) ?? findForeignJurisdiction(point) ?? findNearestCoast(point);
}

// Built at the first call, because indexing the boundaries takes about 0.3 s.
let lookup: Lookup | undefined;

/** Returns the two-letter code of the state or province, MX for Mexico, or undefined. */
export function findJurisdiction(point: Coordinates): string | undefined {
  lookup ??= createLookup();
  return lookup(point);
}
