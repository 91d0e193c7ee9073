import { receiptRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { listPurchaserReceipts, listQuarterReceipts } from './queries';
import { deleteReceipt, storeReceipt } from './storeReceipt';

export function registerFuelReceiptRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerRoute(app, receiptRoutes.save, ({ caller, body }) => storeReceipt(dependencies, caller, body));
  registerRoute(app, receiptRoutes.delete, ({ caller, params }) => deleteReceipt(dependencies, caller, params.id));
  registerRoute(app, receiptRoutes.listQuarter, ({ caller, query }) =>
    listQuarterReceipts(database, caller.companyId, query.quarter, query.offset),
  );
  registerRoute(app, receiptRoutes.listOwn, ({ caller, query }) =>
    listPurchaserReceipts(database, caller.user.id, query.offset),
  );
}
