import type { Readable } from 'node:stream';
import { auditRoutes, RefusalError } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv, sendZip } from '../../infrastructure/http/downloads';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { createAuditArchive, createReportStream } from './auditArchive';
import { readAuditScope } from './AuditScope';
import { createIncidentArchive } from './incidentArchive';

const MAX_CONCURRENT_ARCHIVES = 3;

export function registerAuditRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const companyIdByArchive = new Map<Readable, string>();

  registerRoute(app, auditRoutes.getArchive, async ({ caller, query }, reply) => {
    const scope = await readAuditScope(dependencies, caller, query);
    const openCount = [...companyIdByArchive.values()].filter((companyId) => companyId === caller.companyId).length;
    if (openCount >= MAX_CONCURRENT_ARCHIVES)
      throw new RefusalError('rate_limited', `the company already has ${openCount} archives in progress`);
    const archive = createAuditArchive(scope, query.includesPhotos);
    companyIdByArchive.set(archive, caller.companyId);
    archive.once('close', () => companyIdByArchive.delete(archive));
    return sendZip(reply, `audit-${query.firstDate}-${query.lastDate}.zip`, archive);
  });

  registerRoute(app, auditRoutes.getReport, async ({ caller, params: { name }, query }, reply) => {
    const scope = await readAuditScope(dependencies, caller, query);
    return sendCsv(reply, `${name}-${query.firstDate}-${query.lastDate}.csv`, createReportStream(scope, name));
  });

  registerRoute(app, auditRoutes.getIncidentArchive, async ({ caller, params }, reply) =>
    sendZip(reply, `incident-${params.id}.zip`, await createIncidentArchive(dependencies, caller, params.id)),
  );
}
