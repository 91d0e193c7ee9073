import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthentication } from './auth/authentication';
import { registerPasswordRoutes } from './auth/passwordRoutes';
import { registerAuthRoutes } from './auth/routes';
import { registerCompanyRoutes } from './companies/routes';
import type { ServerDependencies } from './dependencies';
import { registerDeviceRoutes } from './devices/routes';
import { registerDriverRoutes } from './drivers/routes';
import { registerDutyLogRoutes } from './duty-log/routes';
import { registerDvirRoutes } from './dvirs/routes';
import { registerFuelReceiptRoutes } from './fuel-receipts/routes';
import { compileSerializer } from './http/compileSerializer';
import { registerErrorHandlers } from './http/errorHandlers';
import { registerSystemRoutes } from './http/systemRoutes';
import { registerIftaRoutes } from './ifta/routes';
import { registerInviteRoutes } from './invites/routes';
import { registerLogEditRoutes } from './log-edits/routes';
import { registerMediaRoutes } from './media/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPositionRoutes } from './positions/routes';
import { registerSafetyEventRoutes } from './safety-events/routes';
import { registerSensorRoutes } from './sensors/routes';
import { registerSnapshotRoute } from './snapshot/routes';
import { registerSupportRoutes } from './support/routes';
import { registerTransferRoutes } from './transfers/routes';
import { registerUnassignedDriveRoutes } from './unassigned-drives/routes';
import { registerUserRoutes } from './users/routes';
import { registerVehicleRoutes } from './vehicles/routes';
import { registerViolationRoutes } from './violations/routes';

const JSON_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

const FEATURES = [
  registerSystemRoutes,
  registerAuthRoutes,
  registerInviteRoutes,
  registerCompanyRoutes,
  registerUserRoutes,
  registerVehicleRoutes,
  registerSnapshotRoute,
  registerDutyLogRoutes,
  registerDriverRoutes,
  registerDeviceRoutes,
  registerViolationRoutes,
  registerNotificationRoutes,
  registerLogEditRoutes,
  registerUnassignedDriveRoutes,
  registerDvirRoutes,
  registerMediaRoutes,
  registerTransferRoutes,
  registerPositionRoutes,
  registerFuelReceiptRoutes,
  registerIftaRoutes,
  registerSafetyEventRoutes,
  registerSensorRoutes,
  registerPasswordRoutes,
  registerSupportRoutes,
];

export async function buildServer(
  dependencies: ServerDependencies,
  options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: JSON_BODY_LIMIT_BYTES, ...options });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  registerErrorHandlers(app);
  registerAuthentication(app, dependencies);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dutyline API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const registerFeature of FEATURES) await registerFeature(app, dependencies);
  return app;
}
