import { traccarRoute } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { registerCommand } from '../../infrastructure/http/registerRoute';
import { createPositionAcceptor } from '../../mileage/positions/acceptPositions';
import { acceptTraccarMessage } from './acceptTraccarMessage';

export function registerTraccarRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
  const acceptPositions = createPositionAcceptor(dependencies);
  registerCommand(app, traccarRoute, ({ caller, body }) =>
    acceptTraccarMessage(dependencies, acceptPositions, caller.companyId, body),
  );
}
