import { readFileSync } from 'node:fs';
import { buildServer } from './app';
import { parseConfig, type Config } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';

function readTlsOptions({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }: Config): { https?: { cert: Buffer; key: Buffer } } {
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return {};
  return { https: { cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_KEY_FILE) } };
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const app = await buildServer(
    { database, clock: Date, jwtSecret: config.JWT_SECRET },
    { logger: true, trustProxy: config.TLS_PROXY_ADDRESSES, ...readTlsOptions(config) },
  );
  await app.listen({ host: config.HOST, port: config.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await app.close();
      await database.destroy();
    });
  }
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
