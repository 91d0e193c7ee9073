import {
  coordinatesSchema,
  defineRoute,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  messageRoutes,
  positionRoutes,
  safetyRoutes,
  tokenResponseSchema,
} from '@dutyline/core';
import { z } from 'zod';

/** Phones and the dev server exchange their clock offset on every request, and each adopts the larger one. */
export const CLOCK_OFFSET_HEADER = 'x-dev-clock-offset';

export const devRoutes = {
  createTestDriver: defineRoute({
    method: 'POST',
    path: '/dev/test-drivers',
    summary: 'Create a driver who has 9:55 of driving',
    access: 'public',
    body: emptyObjectSchema,
    response: tokenResponseSchema,
  }),
  getOutlines: defineRoute({
    method: 'GET',
    path: '/dev/outlines',
    summary: 'Read the state borders for the map stand-in',
    access: 'public',
    response: positionRoutes.getRoute.response,
  }),
  postCameraEvent: defineRoute({
    method: 'POST',
    path: '/dev/camera-events',
    summary: 'Make a simulated dashcam post an event with a clip',
    access: 'public',
    body: safetyRoutes.report.body.pick({ vehicleId: true, type: true, lat: true, lon: true }),
    response: idParamsSchema,
  }),
  sendOfficeMessage: defineRoute({
    method: 'POST',
    path: '/dev/office-messages',
    summary: 'Make a manager write to a driver',
    access: 'public',
    body: z.object({ driverId: idSchema, kind: z.enum(['text', 'load']), text: z.string() }),
    response: messageRoutes.send.response,
  }),
  getTruckState: defineRoute({
    method: 'GET',
    path: '/dev/trucks/:id',
    summary: "Read a vehicle's unit number and VIN, and its last recorded position and totals",
    access: 'public',
    params: idParamsSchema,
    response: z.object({
      unitNumber: z.string(),
      vin: z.string(),
      coordinates: coordinatesSchema.optional(),
      odometer: z.number().optional(),
      engineHours: z.number().optional(),
    }),
  }),
  getState: defineRoute({
    method: 'GET',
    path: '/dev/state',
    summary: 'Read the id of the dev database',
    access: 'public',
    response: z.object({ databaseId: z.string() }),
  }),
};
