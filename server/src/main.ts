import { buildServer } from './app';
import { parseConfig, type Config } from './config';
import { createDependencies } from './createDependencies';
import { migrateDatabase } from './infrastructure/database/migrate';
import { runWorker } from './worker';

function readTlsOptions({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config): { https?: { cert: string; key: string } } {
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return {};
  return { https: { cert: TLS_CERTIFICATE_FILE, key: TLS_KEY_FILE } };
}

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  const { database } = dependencies;
  await migrateDatabase(database, config.DATABASE_URL);
  const app = await buildServer(dependencies, {
    trustProxy: config.TLS_PROXY_ADDRESSES,
    ...readTlsOptions(config),
  });
  const shutdown = new AbortController();
  const worker = runWorker(dependencies, shutdown.signal);
  await app.listen({ host: config.HOST, port: config.PORT });

  const shutDown = async (signal: string): Promise<void> => {
    app.log.info(`shutting down on ${signal}`);
    shutdown.abort();
    await Promise.all([app.close(), worker]);
    await database.destroy();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(signal).catch(exitWithError));
}

startServer().catch(exitWithError);
