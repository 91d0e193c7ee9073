import type { ImportKind, ImportOptions, ImportPreview } from '@dutyline/core';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';
import { countAttempt } from '../infrastructure/rate-limits/rateLimit';
import { readTableFile, type TableFile } from '../infrastructure/table-files/readTableFile';
import type { ImportPlan } from './columns/Importer';
import { createHeaderScorer, mapColumns } from './columns/mapColumns';
import { mapRows } from './columns/MappedRow';
import { IMPORTERS } from './importers';
import { findLayout } from './layouts';

/** In 15 minutes. Each changed answer in the preview reads the file again. */
const MAX_READS_PER_COMPANY = 300;

export interface ImportFile extends TableFile {
  kind: ImportKind;
  /** The request's options, completed with the answers that are remembered for this header. */
  options: ImportOptions;
}

export async function readImportFile(
  dependencies: ServerDependencies,
  companyId: string,
  kind: ImportKind,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportFile> {
  await countAttempt(dependencies, `import-company:${companyId}`, MAX_READS_PER_COMPANY);
  const file = await readTableFile(bytes, createHeaderScorer(IMPORTERS[kind]), options.sheetName);
  const layout = await findLayout(dependencies.database, companyId, kind, file.table);
  const columns = { ...layout?.columns, ...options.columns };
  const products = { ...layout?.products, ...options.products };
  return { ...file, kind, options: { ...options, columns, products } };
}

/** Plans the import of `file` against what `database` holds now. */
export async function previewImport(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { kind, table, sheetNames, options }: ImportFile,
  database = dependencies.database,
): Promise<ImportPreview & Partial<Pick<ImportPlan, 'saveRows'>>> {
  const importer = IMPORTERS[kind];
  const { columns, missingFields } = mapColumns(table, importer, options.columns);
  const preview = { columns, missingFields, sheetNames, unknownProducts: [], rows: [], skippedRows: [] };
  if (missingFields.length > 0) return preview;

  const mappedTable = mapRows(table, columns);
  const plan = await importer.planImport(mappedTable, { dependencies, database, caller, options });
  const skippedRows = [...mappedTable.skippedRows, ...plan.skippedRows].sort(
    (left, right) => left.lineNumber - right.lineNumber,
  );
  return { ...preview, ...plan, skippedRows };
}
