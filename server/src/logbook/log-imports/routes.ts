import { logImportRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getOwnershipFilter } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { answerLogImport, createLogImport, previewLogImport, undoLogImport } from './changeLogImport';
import { getLogImport, listLogImports, readOriginalFile } from './queries';

export function registerLogImportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, logImportRoutes.preview, ({ caller, body }) => previewLogImport(dependencies, caller, body));

  registerRoute(app, logImportRoutes.create, ({ caller, params, body }) =>
    createLogImport(dependencies, caller, params.id, body),
  );

  registerRoute(app, logImportRoutes.list, ({ caller, query }) =>
    listLogImports(database, { driverId: query.driverId, ...getOwnershipFilter(caller) }, query.offset),
  );

  registerRoute(app, logImportRoutes.getFile, async ({ caller, params }) => {
    const { id } = await getLogImport(database, getOwnershipFilter(caller), params.id);
    return { text: await readOriginalFile(database, id) };
  });

  registerRoute(app, logImportRoutes.answer, ({ caller, params, body }) =>
    answerLogImport(dependencies, caller, params.id, body.isAccepted),
  );

  registerRoute(app, logImportRoutes.undo, ({ caller, params }) => undoLogImport(dependencies, caller, params.id));
}
