import { notificationSocketRoute, RefusalError } from '@dutyline/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { ChannelListener } from '../../infrastructure/database/ChannelListener';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { buildRouteOptions } from '../../infrastructure/http/registerRoute';
import { NOTIFICATION_CHANNEL } from '../../notifications/notifyUsers';
import { AppSocket } from './AppSocket';
import { CHANGE_CHANNEL } from './ChangeSubscription';

const MAX_COMMAND_BYTES = 2048;

export async function registerSocketRoute(app: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_COMMAND_BYTES } });
  const listener = new ChannelListener(
    dependencies.databaseUrl,
    [NOTIFICATION_CHANNEL, CHANGE_CHANNEL],
    dependencies.logger,
  );
  await listener.connect();
  app.addHook('onClose', () => listener.close());

  app.route({
    ...buildRouteOptions(notificationSocketRoute),
    async handler() {
      throw new RefusalError('invalid_request', 'the request must be a WebSocket upgrade');
    },
    wsHandler(socket, request) {
      const { user, session } = request.caller as UserCaller;
      new AppSocket(dependencies, listener, socket, user, session?.id ?? user.id).startServing();
    },
  });
}
