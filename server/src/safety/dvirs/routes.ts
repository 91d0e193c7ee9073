import { dvirRoutes, type DvirWithDefects } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../infrastructure/database/refusals';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../../infrastructure/http/registerRoute';
import { listDvirs } from './queries';
import { signOffDefect } from './signOffDefect';
import { acceptReport } from './storeDvir';

export function registerDvirRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, dvirRoutes.create, ({ caller, body }) => acceptReport(dependencies, caller, body));

  registerRoute(app, dvirRoutes.createMany, async ({ caller, body }) => {
    const dvirs: DvirWithDefects[] = [];
    for (const report of body.reports) dvirs.push(await acceptReport(dependencies, caller, report));
    return { dvirs };
  });

  registerRoute(app, dvirRoutes.list, ({ caller, query: { offset, ...filter } }) =>
    listDvirs(database, caller, filter, offset),
  );

  registerRoute(app, dvirRoutes.get, async ({ caller, params }) => {
    const { items } = await listDvirs(database, caller, params);
    return requireRow(items[0], `DVIR ${params.id}`);
  });

  registerCommand(app, dvirRoutes.signOff, ({ caller, params, body }) =>
    signOffDefect(dependencies, caller, params.id, body),
  );
}
