import type { Readable } from 'node:stream';
import { AUDIT_REPORT_NAMES, getFullName, type AuditReportName, type LabeledValue } from '@dutyline/core';
import { createArchiveStream, type ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import { createCsvStream, type CsvRow } from '../../infrastructure/csv/writeCsv';
import { listAssetFiles } from './assetFiles';
import type { AuditScope } from './AuditScope';
import { listDocumentPhotos, listDocumentRows, listMessageRows } from './documentReports';
import { listDriverFiles } from './logFiles';
import { listEditRows, listMalfunctionRows, listUnassignedRows, listViolationRows } from './logReports';
import { renderArchiveIndex } from './renderArchiveIndex';
import { listSettingRows } from './settingReport';

const REPORTS: Record<AuditReportName, (scope: AuditScope) => Iterable<CsvRow> | AsyncIterable<CsvRow>> = {
  violations: listViolationRows,
  edits: listEditRows,
  'unassigned-driving': listUnassignedRows,
  malfunctions: listMalfunctionRows,
  'setting-changes': listSettingRows,
  documents: listDocumentRows,
  messages: listMessageRows,
};

export function createReportStream(scope: AuditScope, name: AuditReportName): Readable {
  return createCsvStream(REPORTS[name](scope));
}

async function* listAuditFiles(scope: AuditScope, includesPhotos: boolean): AsyncIterable<ArchiveFile> {
  for (const name of AUDIT_REPORT_NAMES)
    yield {
      path: `reports/${name}.csv`,
      description: scope.context.t(`auditArchive.reports.${name}`),
      content: createReportStream(scope, name),
    };
  for (const driver of scope.drivers) yield* listDriverFiles(scope, driver);
  yield* listAssetFiles(scope, includesPhotos);
  if (includesPhotos) yield* listDocumentPhotos(scope);
}

export function createAuditArchive(scope: AuditScope, includesPhotos: boolean): Readable {
  const { firstDate, lastDate, isWholeFleet, drivers, vehicles } = scope;
  const labeledValues: LabeledValue[] = [
    ['Period', `${firstDate} to ${lastDate}`],
    ['Drivers', isWholeFleet ? 'All' : drivers.map(getFullName).join(', ')],
    ['Trucks', isWholeFleet ? 'All' : vehicles.map(({ unitNumber }) => unitNumber).join(', ')],
    ['Photos', includesPhotos ? 'Included' : 'Left out'],
  ];
  return createArchiveStream(listAuditFiles(scope, includesPhotos), (entries) =>
    renderArchiveIndex(scope, 'Audit archive', labeledValues, entries),
  );
}
