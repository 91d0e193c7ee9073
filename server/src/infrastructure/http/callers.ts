import { RefusalError, type DeviceType, type Role, type RouteContract } from '@dutyline/core';
import type { UserRow } from '../database/tables/accounts';
import type { DeviceRow } from '../database/tables/equipment';

export interface UserCaller {
  kind: Role;
  companyId: string;
  user: UserRow;
  /** Absent for an API key. */
  session?: { id: string; tokenIssuedAtMs: number };
}

export interface DeviceCaller {
  kind: 'device';
  companyId: string;
  device: DeviceRow;
}

export interface GatewayCaller {
  kind: 'gateway';
  companyId: string;
}

export type Caller = UserCaller | DeviceCaller;

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on public routes. */
    caller: Caller | GatewayCaller | null;
  }
  interface FastifyContextConfig {
    contract?: RouteContract;
  }
}

export function getDeactivatedAt(caller: Caller): string | null {
  return caller.kind === 'device' ? null : caller.user.deactivatedAt;
}

/** Throws `forbidden` when the caller is a device of another type. */
export function assertDeviceType(caller: Caller, allowedTypes: DeviceType[]): void {
  if (caller.kind === 'device' && !allowedTypes.includes(caller.device.type)) {
    throw new RefusalError(
      'forbidden',
      `the device type must be ${allowedTypes.join(' or ')}, received ${caller.device.type}`,
    );
  }
}
