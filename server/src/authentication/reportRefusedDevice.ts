import { getUtcDate, idSchema, toTimestamp } from '@dutyline/core';
import { createDecoder, TokenError } from 'fast-jwt';
import { z } from 'zod';
import { updateDevice } from '../equipment/devices/queries';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';
import { notifyManagers } from '../notifications/notifyUsers';
import { isLastSeenOutdated } from './authenticateCallers';
import type { CallerLoaders } from './callerLoaders';

const deviceClaimsSchema = z.object({ sub: idSchema, companyId: idSchema, role: z.literal('device') });
const decodeToken = createDecoder();

function readUnverifiedDeviceClaims(token: string): z.infer<typeof deviceClaimsSchema> | undefined {
  try {
    return deviceClaimsSchema.safeParse(decodeToken(token)).data;
  } catch (error) {
    if (error instanceof TokenError) return undefined;
    throw error;
  }
}

/** Logs and shows a paired device that calls with a token which does not verify, as after a change of JWT_SECRET. */
export async function reportRefusedDevice(
  { database, clock, logger }: ServerDependencies,
  { loadDevice }: CallerLoaders,
  token: string,
): Promise<void> {
  const claims = readUnverifiedDeviceClaims(token);
  const device = claims && (await loadDevice(claims.sub));
  if (!device?.isPaired || device.companyId !== claims?.companyId || !isLastSeenOutdated(device.refusedAt, clock.now()))
    return;

  const { id, companyId, vehicleId, type, serial } = device;
  const refusedAt = toTimestamp(clock.now());
  logger.warn(
    { deviceId: id, companyId, type },
    'refused a paired device, because its token does not verify with JWT_SECRET',
  );
  await updateDevice(database, companyId, id, { refusedAt });
  // A phone renews its unit's token by itself.
  if (type === 'eld') return;
  await notifyManagers(database, companyId, {
    key: 'deviceRefused',
    values: { serial },
    deduplicationKey: `${id}_refused_${getUtcDate(Date.parse(refusedAt))}`,
    subject: { kind: 'vehicle', id: vehicleId },
  });
}
