import { notificationSocketRoute, RefusalError } from '@dutyline/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { UserCaller } from '../auth/authentication';
import type { ServerDependencies } from '../dependencies';
import { buildRouteOptions } from '../http/registerRoute';
import { NotificationListener } from './NotificationListener';
import { NotificationSocket } from './NotificationSocket';

const MAX_COMMAND_BYTES = 2048;

export async function registerNotificationRoutes(
  app: FastifyInstance,
  { database, databaseUrl }: ServerDependencies,
): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_COMMAND_BYTES } });
  const listener = new NotificationListener(databaseUrl);
  await listener.connect();
  app.addHook('onClose', () => listener.close());

  app.route({
    ...buildRouteOptions(notificationSocketRoute),
    async handler() {
      throw new RefusalError('invalid_request', 'the request must be a WebSocket upgrade');
    },
    wsHandler(socket, request) {
      const { user } = request.caller as UserCaller;
      const connection = new NotificationSocket(database, socket, user);
      socket.on(
        'close',
        listener.subscribe(user.id, () => connection.deliverNotifications()),
      );
      connection.deliverNotifications();
    },
  });
}
