import type { Device, Vehicle, VehicleFields } from '@dutyline/core';
import type { Generated, Selectable } from 'kysely';

export interface VehicleTable extends Vehicle {
  /** The body of the request that created it. A repeat of that request is compared with it. */
  createdFields: VehicleFields | null;
}

export interface DeviceTable extends Device {
  companyId: string;
  isPaired: Generated<boolean>;
}

export type DeviceRow = Selectable<DeviceTable>;
