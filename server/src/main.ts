import { buildServer } from './app';
import { parseConfig, type Config } from './config';
import { createDependencies } from './createDependencies';
import { migrateDatabase } from './database/migrate';
import { runWorker } from './jobs/worker';

function readTlsOptions({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config): { https?: { cert: string; key: string } } {
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return {};
  return { https: { cert: TLS_CERTIFICATE_FILE, key: TLS_KEY_FILE } };
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  const { database } = dependencies;
  await migrateDatabase(database, config.DATABASE_URL);
  const app = await buildServer(dependencies, {
    logger: true,
    trustProxy: config.TLS_PROXY_ADDRESSES,
    ...readTlsOptions(config),
  });
  const shutdown = new AbortController();
  const worker = runWorker(dependencies, shutdown.signal);
  await app.listen({ host: config.HOST, port: config.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      app.log.info(`shutting down on ${signal}`);
      shutdown.abort();
      await Promise.all([app.close(), worker]);
      await database.destroy();
    });
  }
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
