import { receiptRoutes, tableImportRoutes, type RouteBody } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';
import { importFuelText } from './importFuelText';
import { previewImport, readImportFile, type ImportFile } from './previewImport';
import { listImports, saveImport, undoImport } from './saveImport';

export function registerImportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const readFile = (
    companyId: string,
    { kind, base64, options }: RouteBody<typeof tableImportRoutes.preview>,
  ): Promise<ImportFile> => readImportFile(dependencies, companyId, kind, Buffer.from(base64, 'base64'), options);

  registerRoute(app, tableImportRoutes.preview, async ({ caller, body }) =>
    previewImport(dependencies, caller, await readFile(caller.companyId, body)),
  );

  registerRoute(app, tableImportRoutes.create, async ({ caller, body }) =>
    saveImport(dependencies, caller, await readFile(caller.companyId, body), body),
  );

  registerRoute(app, tableImportRoutes.list, ({ caller, query }) =>
    listImports(dependencies.database, caller.companyId, query.offset),
  );

  registerRoute(app, tableImportRoutes.undo, ({ caller, params }) =>
    undoImport(dependencies, caller.companyId, params.id),
  );

  registerRoute(app, receiptRoutes.import, ({ caller, body }) => importFuelText(dependencies, caller, body));
}
