import { posix } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import {
  buildMaintenanceHtml,
  markup,
  PAGE_SIZE,
  renderDocument,
  renderDvirPage,
  toSafeFileName,
  type Asset,
  type DvirWithDefects,
  type Markup,
} from '@dutyline/core';
import { readMaintenance } from '../../equipment/maintenance/reviewServices';
import { listTrailers } from '../../equipment/trailers/queries';
import type { ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import { generateVehicleOutputFile } from '../../logbook/transfers/generateOutputFile';
import { listUnidentifiedDrives } from '../../logbook/unassigned-drives/queries';
import { listDvirs } from '../../safety/dvirs/queries';
import { formatReportTime, type AuditScope } from './AuditScope';
import { openMediaFile } from './mediaFiles';

/** An archived unit can share its number with one in use, so the name ends with a part of the id. */
function getAssetDirectory({ id, kind, unitNumber }: Asset): string {
  return `${kind}s/${toSafeFileName(unitNumber)}-${id.slice(0, 8)}`;
}

/** Yields the reports' photos, and then one printable file that shows the reports with them. */
export async function* listInspectionFiles(
  scope: AuditScope,
  dvirs: DvirWithDefects[],
  { path, description }: Omit<ArchiveFile, 'content'>,
  includesPhotos: boolean,
): AsyncIterable<ArchiveFile> {
  const directory = posix.dirname(path);
  const pages: Markup[] = [];
  for (const dvir of dvirs) {
    const images: Markup[] = [];
    for (const key of includesPhotos ? new Set(dvir.photoKeys) : []) {
      const photo = await openMediaFile(
        scope,
        `${directory}/photos/${dvir.id}`,
        key,
        `Photo of the inspection of ${formatReportTime(scope, dvir.signedAt)}`,
      );
      if (photo.content) images.push(markup`<img src="${posix.relative(directory, photo.path)}" alt="">`);
      yield photo;
    }
    pages.push(markup`<section>${renderDvirPage(dvir, scope.context)}${images}</section>`);
    await setImmediate();
  }
  if (pages.length > 0) yield { path, description, content: renderDocument(pages) };
}

async function buildMaintenanceFile(
  { dependencies, company, context }: AuditScope,
  asset: Asset,
): Promise<ArchiveFile> {
  return {
    path: `${getAssetDirectory(asset)}/maintenance.html`,
    description: `Maintenance of ${asset.kind} ${asset.unitNumber}`,
    content: buildMaintenanceHtml(asset, await readMaintenance(dependencies, company.id, asset), context),
  };
}

/** Yields the files of the scope's trucks, and of the trailers that their inspections name. */
export async function* listAssetFiles(scope: AuditScope, includesPhotos: boolean): AsyncIterable<ArchiveFile> {
  const { dependencies, caller, company, isWholeFleet } = scope;
  const { database } = dependencies;
  const inspectedTrailerIds = new Set<string>();
  for (const vehicle of scope.vehicles) {
    const truck: Asset = { ...vehicle, kind: 'truck' };
    const directory = getAssetDirectory(truck);
    if ((await listUnidentifiedDrives(database, [truck.id], scope)).length > 0) {
      const { fileName, text } = await generateVehicleOutputFile(dependencies, vehicle, scope, '');
      yield {
        path: `${directory}/${fileName}.csv`,
        description: `ELD output file of the unidentified driving of truck ${truck.unitNumber}`,
        content: text,
      };
    }

    let offset: number | null = 0;
    while (offset !== null) {
      const { items: dvirs, nextOffset } = await listDvirs(
        database,
        caller,
        { vehicleId: truck.id, range: scope },
        offset,
      );
      for (const { id } of dvirs.flatMap(({ header }) => header?.trailers ?? [])) inspectedTrailerIds.add(id);
      const file = {
        path: `${directory}/inspections-${offset / PAGE_SIZE + 1}.html`,
        description: `Inspections and repairs of truck ${truck.unitNumber}, up to ${formatReportTime(scope, dvirs[0]?.signedAt)}`,
      };
      yield* listInspectionFiles(scope, dvirs, file, includesPhotos);
      offset = nextOffset;
    }
    yield await buildMaintenanceFile(scope, truck);
  }
  for (const trailer of await listTrailers(database, company.id, isWholeFleet ? undefined : [...inspectedTrailerIds]))
    yield await buildMaintenanceFile(scope, { ...trailer, kind: 'trailer' });
}
