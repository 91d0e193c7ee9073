import {
  getLogDate,
  RefusalError,
  resolveDateRange,
  SECOND_MS,
  toTimestamp,
  transferRoutes,
  type DateRange,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { countAttempt } from '../auth/rateLimit';
import { getCompany } from '../companies/queries';
import { readPage } from '../database/pagination';
import type { ServerDependencies } from '../dependencies';
import { getAccessibleDriver, getOwnershipFilter } from '../drivers/access';
import { registerRoute } from '../http/registerRoute';
import { sendCsv } from '../http/sendCsv';
import { enqueueJob } from '../jobs/jobQueue';
import { generateOutputFile } from './generateOutputFile';
import { attemptTransfer, retryTransferJob } from './submitTransfer';

const MAX_TRANSFERS_PER_USER = 300;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;

export function registerTransferRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  const resolveRange = async (companyId: string, dates: Partial<DateRange>): Promise<DateRange> =>
    resolveDateRange(dates, getLogDate(clock.now(), (await getCompany(database, companyId)).timezone));

  registerRoute(
    app,
    transferRoutes.create,
    async ({ caller, body: { id = crypto.randomUUID(), requestedAt = toTimestamp(clock.now()), ...body } }) => {
      const { companyId } = await getAccessibleDriver(database, caller, body.driverId);
      await countAttempt(dependencies, `transfer-user:${caller.user.id}`, MAX_TRANSFERS_PER_USER);
      const transfer = {
        ...body,
        ...(await resolveRange(companyId, body)),
        id,
        companyId,
        requestedAt,
        state: 'queued' as const,
        response: '',
      };

      await database.transaction().execute(async (transaction) => {
        const isNew = await transaction
          .insertInto('transfers')
          .values(transfer)
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (isNew) return enqueueJob(transaction, retryTransferJob, { id }, { delayMs: FIRST_RETRY_DELAY_MS });
        const { driverId } = await transaction
          .selectFrom('transfers')
          .select('driverId')
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        if (driverId !== body.driverId)
          throw new RefusalError('id_in_use', `id ${id} belongs to another driver's transfer`);
      });
      return attemptTransfer(dependencies, id);
    },
  );

  registerRoute(app, transferRoutes.list, ({ caller, query: { offset, ...filter } }) =>
    readPage(
      database
        .selectFrom('transfers')
        .selectAll()
        .where((where) => where.and({ ...filter, ...getOwnershipFilter(caller) }))
        .orderBy('requestedAt', 'desc')
        .orderBy('id'),
      offset,
    ),
  );

  registerRoute(app, transferRoutes.getOutputFile, async ({ caller, params, query }, reply) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    const file = await generateOutputFile(dependencies, driver, await resolveRange(driver.companyId, query), '');
    return query.format === 'json' ? file : sendCsv(reply, `${file.fileName}.csv`, file.text);
  });
}
