import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** Public domain data: US Census Bureau TIGER 2016, and Natural Earth for Canada and Mexico. */
export function readBoundaries(): Topology<Record<'us' | 'canadaMexico', GeometryCollection<{ code: string }>>> {
  return JSON.parse(readFileSync(path.join(import.meta.dirname, 'jurisdictions.topo.json'), 'utf8'));
}
