import { transferRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver, getOwnershipFilter } from '../../accounts/users/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { sendCsv } from '../../infrastructure/http/sendCsv';
import { createTransfer, resolveCompanyDateRange } from './createTransfer';
import { generateOutputFile } from './generateOutputFile';
import { listTransfers } from './queries';

export function registerTransferRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, transferRoutes.create, ({ caller, body }) => createTransfer(dependencies, caller, body));
  registerRoute(app, transferRoutes.list, ({ caller, query: { offset, ...filter } }) =>
    listTransfers(database, { ...filter, ...getOwnershipFilter(caller) }, offset),
  );
  registerRoute(app, transferRoutes.getOutputFile, async ({ caller, params, query }, reply) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const range = await resolveCompanyDateRange(dependencies, driver.companyId, query);
    const file = await generateOutputFile(dependencies, driver, range, '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });
}
