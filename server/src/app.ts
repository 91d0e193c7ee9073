import { constants } from 'node:zlib';
import { MINUTE_MS } from '@dutyline/core';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { registerApiKeyRoutes } from './accounts/api-keys/routes';
import { registerCompanyRoutes } from './accounts/companies/routes';
import { registerAccountDeletionRoute } from './accounts/deletion/routes';
import { registerInviteRoutes } from './accounts/invites/routes';
import { registerAccountRecoveryRoutes } from './accounts/recovery/routes';
import { registerSessionRoutes } from './accounts/sessions/routes';
import { registerAuthRoutes } from './accounts/sign-in/routes';
import { registerTerminalRoutes } from './accounts/terminals/routes';
import { registerUserRoutes } from './accounts/users/routes';
import { registerAuthentication } from './authentication/registerAuthentication';
import { registerAuditRoutes } from './compliance/archives/routes';
import { registerFindingRoutes } from './compliance/findings/routes';
import { registerDocumentRoutes } from './documents/routes';
import { registerDispatchRoute } from './drivers/dispatch/routes';
import { registerDriverRoutes } from './drivers/summaries/routes';
import { registerDeviceRoutes } from './equipment/devices/routes';
import { registerMaintenanceRoutes } from './equipment/maintenance/routes';
import { registerTrailerRoutes } from './equipment/trailers/routes';
import { registerVehicleRoutes } from './equipment/vehicles/routes';
import { registerImportRoutes } from './imports/routes';
import type { ServerDependencies } from './infrastructure/dependencies/ServerDependencies';
import { compileSerializer } from './infrastructure/http/compileSerializer';
import { registerErrorHandlers } from './infrastructure/http/errorHandlers';
import { registerVersionCheck } from './infrastructure/http/versionCheck';
import { registerTraccarRoute } from './integrations/traccar/routes';
import { registerDutyLogRoutes } from './logbook/events/routes';
import { registerHoursReportRoutes } from './logbook/hours-report/routes';
import { registerLogEditRoutes } from './logbook/log-edits/routes';
import { registerLogImportRoutes } from './logbook/log-imports/routes';
import { registerMalfunctionRoutes } from './logbook/malfunctions/routes';
import { registerTransferRoutes } from './logbook/transfers/routes';
import { registerUnassignedDriveRoutes } from './logbook/unassigned-drives/routes';
import { registerViolationRoutes } from './logbook/violations/routes';
import { registerMediaRoutes } from './media/routes';
import { registerMessageRoutes } from './messages/routes';
import { registerFuelReceiptRoutes } from './mileage/fuel-receipts/routes';
import { registerIftaRoutes } from './mileage/ifta/routes';
import { registerPositionRoutes } from './mileage/positions/routes';
import { registerDvirRoutes } from './safety/dvirs/routes';
import { registerSafetyEventRoutes } from './safety/safety-events/routes';
import { registerSensorRoutes } from './safety/sensors/routes';
import { registerShipmentRoutes } from './shipments/records/routes';
import { registerStopRoutes } from './shipments/stops/routes';
import { registerSupportRoutes } from './support/routes';
import { registerCheckpoints } from './sync/checkpoints/registerCheckpoints';
import { registerFeedRoutes } from './sync/feed/routes';
import { registerSocketRoute } from './sync/socket/routes';
import { registerSystemRoutes } from './system/routes';

const JSON_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

/** Ends a request on which no byte has moved. */
const IDLE_TIMEOUT_MS = MINUTE_MS;
/** Ends an upload that is too slow. The app's own timeout is the same. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

const FEATURES: ((app: FastifyInstance, dependencies: ServerDependencies) => void | Promise<void>)[] = [
  registerSystemRoutes,
  registerAuthRoutes,
  registerInviteRoutes,
  registerCompanyRoutes,
  registerTerminalRoutes,
  registerUserRoutes,
  registerSessionRoutes,
  registerAccountRecoveryRoutes,
  registerApiKeyRoutes,
  registerAccountDeletionRoute,
  registerVehicleRoutes,
  registerTrailerRoutes,
  registerMaintenanceRoutes,
  registerFeedRoutes,
  registerDutyLogRoutes,
  registerDriverRoutes,
  registerDeviceRoutes,
  registerViolationRoutes,
  registerSocketRoute,
  registerLogEditRoutes,
  registerUnassignedDriveRoutes,
  registerMalfunctionRoutes,
  registerDvirRoutes,
  registerMediaRoutes,
  registerTransferRoutes,
  registerPositionRoutes,
  registerFuelReceiptRoutes,
  registerIftaRoutes,
  registerImportRoutes,
  registerLogImportRoutes,
  registerHoursReportRoutes,
  registerSafetyEventRoutes,
  registerSensorRoutes,
  registerFindingRoutes,
  registerAuditRoutes,
  registerDocumentRoutes,
  registerMessageRoutes,
  registerDispatchRoute,
  registerStopRoutes,
  registerShipmentRoutes,
  registerTraccarRoute,
  registerSupportRoutes,
];

export async function buildServer(
  dependencies: ServerDependencies,
  options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    loggerInstance: dependencies.logger,
    ...options,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  registerErrorHandlers(app);
  registerVersionCheck(app, dependencies);
  registerAuthentication(app, dependencies);
  registerCheckpoints(app, dependencies);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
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
