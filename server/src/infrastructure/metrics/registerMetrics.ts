import { SECOND_MS } from '@dutyline/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerDependencies } from '../dependencies/ServerDependencies';

function registerGauges(registry: Registry, { clockMonitor, database, logger, mediaStore }: ServerDependencies): void {
  const addGauge = (name: string, help: string, readValue: () => Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        try {
          this.set(await readValue());
        } catch (error) {
          logger.warn({ error }, `reading the metric ${name} failed`);
          this.set(NaN);
        }
      },
    });
  const readCount = async (query: RawBuilder<{ count: number }>): Promise<number> =>
    (await query.execute(database)).rows[0]?.count ?? 0;

  addGauge('dutyline_media_free_bytes', 'Free space of the media directory', () => mediaStore.readFreeBytes());
  addGauge('dutyline_due_jobs', 'Jobs that are due and not running', () =>
    readCount(
      sql`SELECT count(*) FROM graphile_worker.jobs WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`,
    ),
  );
  addGauge('dutyline_refused_devices', 'Paired devices whose token cannot be verified', () =>
    readCount(sql`SELECT count(*) FROM devices WHERE is_paired AND refused_at IS NOT NULL`),
  );
  for (const source of ['database', 'phones'] as const)
    addGauge(
      `dutyline_clock_ahead_of_${source}_seconds`,
      `The server's time minus that of the ${source}`,
      async () => (await clockMonitor.measureOffsetsMs())[source] / SECOND_MS,
    );
}

/** Measures the requests of `app`, and returns a second server that answers `GET /metrics`. */
export function registerMetrics(app: FastifyInstance, dependencies: ServerDependencies): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(registry, dependencies);
  const durations = new Histogram({
    name: 'dutyline_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    durations.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / SECOND_MS,
    );
  });

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onClose', () => metricsApp.close());
  return metricsApp;
}
