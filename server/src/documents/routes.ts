import { canManage, documentRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getOwnershipFilter } from '../accounts/users/access';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../infrastructure/http/registerRoute';
import { listDocuments } from './queries';
import { storeDocument } from './storeDocument';

export function registerDocumentRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, documentRoutes.save, ({ caller, body }) => storeDocument(dependencies, caller, body));

  registerRoute(app, documentRoutes.list, ({ caller, query: { date, offset, ...filter } }) =>
    listDocuments(
      dependencies.database,
      {
        ...filter,
        ...getOwnershipFilter(caller),
        firstDate: date,
        lastDate: date,
        includesFuel: canManage(caller.user.role),
      },
      offset,
    ),
  );
}
