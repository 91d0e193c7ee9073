import { APP_VERSION_HEADER, appVersionSchema, isOlderVersion, parseOrRefuse, RefusalError } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies/ServerDependencies';

/** Refuses an app that is older than `minAppVersion`. A caller that names no version, such as a tracker, passes. */
export function registerVersionCheck(app: FastifyInstance, dependencies: ServerDependencies): void {
  app.addHook('preParsing', async (request) => {
    const { minAppVersion } = dependencies;
    const appVersion = request.headers[APP_VERSION_HEADER];
    if (minAppVersion === undefined || appVersion === undefined) return;
    if (isOlderVersion(parseOrRefuse(appVersionSchema, appVersion), minAppVersion)) {
      throw new RefusalError(
        'upgrade_required',
        `${APP_VERSION_HEADER} must be at least ${minAppVersion}, received ${String(appVersion)}`,
      );
    }
  });
}
