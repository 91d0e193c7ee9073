import { z } from 'zod';
import { ACCESS_LEVELS, ALL_ROLES, DRIVING_ROLES, MANAGING_ROLES } from './accounts';
import {
  buildTextSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

export const DEVICE_TYPES = ['eld', 'dashcam', 'sensor', 'tracker'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const TRAILER_DEVICE_TYPES: DeviceType[] = ['sensor', 'tracker'];

export const pairingSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  type: z.enum(DEVICE_TYPES),
  serial: buildTextSchema(1, 64, 'serial_length').toUpperCase(),
  /** The id that the pairing phone's Bluetooth stack gave the device. */
  bleId: buildTextSchema(1, 64).nullable().default(null),
  name: buildTextSchema(0, 40).default(''),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const deviceSchema = pairingSchema.extend({
  serial: z.string(),
  lastSeenAt: timestampSchema.nullable(),
  /** Set while the device calls with a token that the server cannot verify. */
  refusedAt: timestampSchema.nullish(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/devices',
    summary: "List a vehicle's paired devices, with the time at which each was last seen",
    access: MANAGING_ROLES,
    accessLevels: ACCESS_LEVELS,
    params: idParamsSchema,
    response: z.object({ items: z.array(deviceSchema), nextOffset: nextOffsetSchema }),
  }),
  pair: defineRoute({
    method: 'POST',
    path: '/devices',
    summary:
      'Pair a device and get its token. A driver can pair only an ELD unit. Pairing a serial again returns the existing device.',
    access: ALL_ROLES,
    body: pairingSchema.extend({
      /** A device that another vehicle has is moved. With false, it is refused as `device_in_use`. */
      allowsMove: z.boolean().default(true),
    }),
    response: z.object({ id: idSchema, token: z.string() }),
  }),
  renewUnitToken: defineRoute({
    method: 'POST',
    path: '/unit-tokens',
    summary: "Get a token of a paired ELD unit. It ends with the caller's session.",
    access: DRIVING_ROLES,
    body: pairingSchema.pick({ vehicleId: true, serial: true }),
    response: z.object({ token: z.string() }),
  }),
  rename: defineRoute({
    method: 'PATCH',
    path: '/devices/:id',
    summary: 'Rename a device',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: z.object({ name: pairingSchema.shape.name.unwrap() }),
    response: emptyObjectSchema,
  }),
  unpair: defineRoute({
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Unpair a device and revoke its tokens',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
