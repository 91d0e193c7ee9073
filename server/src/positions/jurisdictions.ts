// The boundaries are public domain data: US Census Bureau TIGER 2016, and Natural Earth for Canada and Mexico.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Coordinates } from '@dutyline/core';
import Flatbush from 'flatbush';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';

/** About 25 km. Natural Earth's coarse coastline leaves some harbour towns outside every polygon. */
const MAX_COAST_DISTANCE_DEGREES = 0.25;

type Areas = FeatureCollection<Polygon | MultiPolygon, { code: string }>;
type Lookup = (point: Coordinates) => string | undefined;

export function readBoundaries(): Topology<Record<'us' | 'canadaMexico', GeometryCollection<{ code: string }>>> {
  return JSON.parse(readFileSync(path.join(__dirname, 'jurisdictions.topo.json'), 'utf8'));
}

function createPolygonLookup(areas: Areas): Lookup {
  const findArea = whichPolygon(areas);
  return ({ lat, lon }) => findArea([lon, lat])?.code;
}

function createNearestOutlineLookup({ features }: Areas): Lookup {
  const vertices = features.flatMap(({ geometry, properties: { code } }) =>
    (geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2)).map(
      ([lon = 0, lat = 0]) => ({ lon, lat, code }),
    ),
  );
  const codes = vertices.map(({ code }) => code);
  const index = new Flatbush(vertices.length);
  for (const { lon, lat } of vertices) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }) => codes[index.neighbors(lon, lat, 1, MAX_COAST_DISTANCE_DEGREES)[0] ?? -1];
}

function createLookup(): Lookup {
  const topology = readBoundaries();
  const neighbours = feature(topology, topology.objects.canadaMexico) as Areas;
  // The US outlines come first, because they are exact along both international borders.
  const findState = createPolygonLookup(feature(topology, topology.objects.us) as Areas);
  const findNeighbour = createPolygonLookup(neighbours);
  const findNearestCoast = createNearestOutlineLookup(neighbours);
  return (point) => findState(point) ?? findNeighbour(point) ?? findNearestCoast(point);
}

/** Returns the two-letter code of the state or province, MX for Mexico, or undefined. */
export const findJurisdiction: Lookup = createLookup();
