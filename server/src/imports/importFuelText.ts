import {
  importOptionsSchema,
  RefusalError,
  type receiptRoutes,
  type RouteBody,
  type RouteResponse,
} from '@dutyline/core';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../infrastructure/http/callers';
import { previewImport, readImportFile } from './previewImport';
import { saveImport } from './saveImport';

/** Previews or imports a fuel file that is given as text, in one request. */
export async function importFuelText(
  dependencies: ServerDependencies,
  caller: UserCaller,
  { text, isPreview, ...options }: RouteBody<typeof receiptRoutes.import>,
): Promise<RouteResponse<typeof receiptRoutes.import>> {
  const file = await readImportFile(
    dependencies,
    caller.companyId,
    'fuel',
    Buffer.from(text),
    importOptionsSchema.parse(options),
  );
  const { missingFields, rows, skippedRows } = await previewImport(dependencies, caller, file);
  if (missingFields.length > 0)
    throw new RefusalError('unknown_fuel_file', `the header row has no column for ${missingFields.join(', ')}`);
  if (!isPreview && rows.length > 0)
    await saveImport(dependencies, caller, file, { id: crypto.randomUUID(), fileName: '' });
  return {
    receipts: rows.flatMap((row) => (row.kind === 'purchase' ? row.fields : [])),
    refundedReceipts: rows.flatMap((row) => (row.kind === 'refund' ? row.fields : [])),
    warnings: rows.flatMap(({ lineNumber, warnings }) => warnings.map((reason) => ({ lineNumber, reason }))),
    skippedRows,
  };
}
