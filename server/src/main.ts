import { Server as HttpsServer } from 'node:https';
import { MINUTE_MS, SECOND_MS } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { buildServer } from './app';
import { parseConfig, type Config } from './config';
import { buildRegulator, createDependencies } from './createDependencies';
import { migrateDatabase } from './infrastructure/database/migrate';
import type { ServerDependencies } from './infrastructure/dependencies/ServerDependencies';
import { registerMetrics } from './infrastructure/metrics/registerMetrics';
import { runWorker } from './worker';

/** Thousands of phones connect at once after an outage, and Node's default is 511. The system can set a lower limit. */
const LISTEN_BACKLOG = 16_384;

const CLOCK_CHECK_INTERVAL_MS = MINUTE_MS;
/** Service managers commonly kill a process 30 s after SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

function readTlsOptions({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config): { https?: { cert: string; key: string } } {
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return {};
  return { https: { cert: TLS_CERTIFICATE_FILE, key: TLS_KEY_FILE } };
}

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

/** Reads every certificate and key again. If one is invalid, the earlier ones stay in use. */
function reloadCertificates(app: FastifyInstance, dependencies: ServerDependencies): void {
  try {
    const config = parseConfig(process.env);
    const { https } = readTlsOptions(config);
    if (https && app.server instanceof HttpsServer) app.server.setSecureContext(https);
    dependencies.regulator = buildRegulator(config);
    app.log.info('reloaded the certificates');
  } catch (error) {
    app.log.error({ error }, 'reloading the certificates failed');
  }
}

function monitorEnvironment({ clockMonitor, logger, mediaStore }: ServerDependencies): void {
  const checkClock = (): void => {
    clockMonitor.checkClock().catch((error: Error) => logger.warn({ error }, 'checking the clock failed'));
  };
  checkClock();
  setInterval(checkClock, CLOCK_CHECK_INTERVAL_MS).unref();
  mediaStore.assertAvailable().catch((error: Error) => logger.error({ error }, 'MEDIA_DIRECTORY cannot store files'));
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  const { database } = dependencies;
  await migrateDatabase(database, config.DATABASE_URL);

  const app = await buildServer(dependencies, { trustProxy: config.TLS_PROXY_ADDRESSES, ...readTlsOptions(config) });
  if (config.METRICS_PORT !== undefined) {
    const address = await registerMetrics(app, dependencies).listen({
      host: config.METRICS_HOST,
      port: config.METRICS_PORT,
    });
    app.log.info(`metrics are at ${address}/metrics`);
  }
  const shutdown = new AbortController();
  const worker = runWorker(dependencies, shutdown.signal);

  const shutDown = async (signal: string): Promise<void> => {
    app.log.info(`shutting down on ${signal}`);
    // Clients repeat an unanswered request, and the queue repeats an unfinished job.
    setTimeout(() => {
      app.log.warn(`ending the requests and jobs that are still open after ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(0);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    shutdown.abort();
    await Promise.all([app.close(), worker]);
    await database.destroy();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(signal).catch(exitWithError));
  process.on('SIGHUP', () => reloadCertificates(app, dependencies));

  await app.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
  monitorEnvironment(dependencies);
}

startServer().catch(exitWithError);
