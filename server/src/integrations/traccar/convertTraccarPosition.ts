import { createHash } from 'node:crypto';
import {
  convertToFahrenheit,
  isDefined,
  KILOMETERS_PER_MILE,
  odometerSchema,
  positionSchema,
  sensorValueSchema,
  speedSchema,
  type Position,
  type SafetyReport,
  type SensorReading,
  type TraccarPosition,
} from '@dutyline/core';

const METERS_PER_MILE = KILOMETERS_PER_MILE * 1000;
const MPH_PER_KNOT = 1852 / METERS_PER_MILE;
const TEMPERATURE_ATTRIBUTE_PATTERN = /^temp\d{1,2}$/;

const EVENT_TYPE_BY_ALARM = new Map<string, SafetyReport['type']>([
  ['hardBraking', 'harsh_brake'],
  ['accident', 'collision'],
  ['fatigueDriving', 'drowsy'],
]);

export interface AttributeReading extends Omit<SensorReading, 'deviceId'> {
  attribute: string;
}

function convertSpeed({ speed }: TraccarPosition): number {
  return speedSchema.safeParse(speed * MPH_PER_KNOT).data ?? 0;
}

/** Returns undefined for a message without a new fix. `totalDistance` is Traccar's own sum of GPS legs, so it is no odometer. */
export function convertFix(position: TraccarPosition, vehicleId: string): Position | undefined {
  const { valid, outdated, fixTime, latitude, longitude, course, attributes } = position;
  if (!valid || outdated || attributes.approximate === true) return undefined;
  const odometerMeters = [attributes.obdOdometer, attributes.odometer].find(
    (value) => typeof value === 'number' && value > 0,
  );
  return {
    vehicleId,
    at: fixTime,
    lat: latitude,
    lon: longitude,
    speedMph: convertSpeed(position),
    heading: positionSchema.shape.heading.safeParse(course).data ?? null,
    odometer: odometerSchema.safeParse(Number(odometerMeters) / METERS_PER_MILE).data ?? null,
    isPersonal: false,
  };
}

/** Lists the numbered temperature probes and the door. A disconnected probe reports a value out of range. */
export function listAttributeReadings({ attributes, deviceTime, fixTime }: TraccarPosition): AttributeReading[] {
  const at = deviceTime ?? fixTime;
  return Object.entries(attributes).flatMap(([attribute, value]): AttributeReading[] => {
    if (attribute === 'door' && (typeof value === 'boolean' || typeof value === 'number'))
      return [{ attribute, kind: 'door', at, value: value ? 1 : 0 }];
    if (!TEMPERATURE_ATTRIBUTE_PATTERN.test(attribute) || typeof value !== 'number') return [];
    const fahrenheit = sensorValueSchema.safeParse(convertToFahrenheit(value)).data;
    return fahrenheit === undefined ? [] : [{ attribute, kind: 'temp', at, value: fahrenheit }];
  });
}

/** Returns a version 8 UUID that depends only on `name`, so that a repeated message stores nothing new. */
function deriveUuid(name: string): string {
  const digits = createHash('sha256').update(name).digest('hex');
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-8${digits.slice(13, 16)}-8${digits.slice(17, 20)}-${digits.slice(20, 32)}`;
}

/** Traccar joins the alarms of one message with commas. */
export function listAlarmReports(position: TraccarPosition, vehicleId: string): SafetyReport[] {
  const { alarm } = position.attributes;
  const at = position.deviceTime ?? position.fixTime;
  const fix = convertFix(position, vehicleId);
  const types =
    typeof alarm === 'string'
      ? alarm
          .split(',')
          .map((name) => EVENT_TYPE_BY_ALARM.get(name))
          .filter(isDefined)
      : [];
  return [...new Set(types)].map((type) => ({
    id: deriveUuid(`${vehicleId} ${type} ${at}`),
    vehicleId,
    type,
    at,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    speedMph: fix?.speedMph ?? null,
    clipKey: null,
  }));
}
