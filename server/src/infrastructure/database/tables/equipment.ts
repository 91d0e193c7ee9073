import type {
  Asset,
  Device,
  ServiceRecord,
  ServiceSchedule,
  ServiceStatus,
  TrailerUse,
  Vehicle,
  VehicleFields,
} from '@dutyline/core';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** Trucks and trailers. */
export interface VehicleTable extends Omit<Vehicle, 'description'> {
  kind: Generated<Asset['kind']>;
  description: Generated<string>;
  /** False for a trailer that only drivers' reports name. */
  isInFleet: Generated<boolean>;
  /** The body of the request that created it. A repeat of that request is compared with it. */
  createdFields: VehicleFields | null;
  importId: string | null;
}

export interface DeviceTable extends Device {
  companyId: string;
  isPaired: Generated<boolean>;
}

export type DeviceRow = Selectable<DeviceTable>;

export interface TrailerUseTable extends TrailerUse {
  companyId: string;
}

export interface ServiceScheduleTable extends ServiceSchedule {
  companyId: string;
  state: Generated<ServiceStatus['state']>;
}

export interface ServiceRecordTable extends ServiceRecord {
  companyId: string;
  seq: GeneratedAlways<number>;
  defectId: string | null;
}
