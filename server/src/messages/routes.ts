import { messageRoutes } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getAccessibleDriver } from '../accounts/users/access';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { registerCommand, registerRoute } from '../infrastructure/http/registerRoute';
import { confirmMessages } from './confirmMessages';
import { listConversations, listMessages } from './queries';
import { acceptMessages } from './storeMessage';

export function registerMessageRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, messageRoutes.send, async ({ caller, body }) => ({
    messages: await acceptMessages(dependencies, caller, body.messages),
  }));

  registerCommand(app, messageRoutes.confirm, ({ caller, body }) => confirmMessages(dependencies, caller, body));

  registerRoute(app, messageRoutes.list, async ({ caller, params, query }) => {
    const driver = await getAccessibleDriver(database, caller, params.id);
    return listMessages(database, driver.id, query.offset);
  });

  registerRoute(app, messageRoutes.listConversations, ({ caller, query }) =>
    listConversations(database, caller, query.offset),
  );
}
