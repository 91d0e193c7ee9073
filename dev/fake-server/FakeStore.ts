import {
  RefusalError,
  type Company,
  type Defect,
  type Device,
  type DutyEvent,
  type Dvir,
  type EditRequest,
  type FuelReceipt,
  type Invite,
  type Message,
  type NewUser,
  type Position,
  type SensorLimits,
  type SupportingDocument,
  type Transfer,
  type User,
  type Vehicle,
  type Violation,
} from '@dutyline/core';
import type { FakePushGateway } from '../stand-ins/FakePushGateway';

/** The rows of the fake server. */
export class FakeStore {
  readonly companies = new Map<string, Company>();
  readonly users = new Map<string, User & Pick<NewUser, 'password' | 'inspectionPin'>>();
  readonly invitesByCode = new Map<string, Invite & { companyId: string }>();
  readonly vehicles = new Map<string, Vehicle>();
  readonly events = new Map<string, DutyEvent>();
  readonly violations = new Map<string, Violation & { companyId: string }>();
  readonly devices = new Map<string, Device & { companyId: string }>();
  readonly editRequests = new Map<string, EditRequest>();
  readonly dvirs = new Map<string, Dvir>();
  readonly defects = new Map<string, Defect & { companyId: string }>();
  readonly transfers = new Map<string, Transfer>();
  readonly positions: Position[] = [];
  readonly receipts = new Map<string, FuelReceipt & { companyId: string }>();
  readonly messages = new Map<string, Message>();
  readonly documents = new Map<string, SupportingDocument>();
  readonly sensorLimitsByDeviceId = new Map<string, SensorLimits>();
  readonly pushGateways = new Set<FakePushGateway>();
  revision = 0;

  constructor(readonly clock: { now(): number }) {}
}

export function getRow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new RefusalError('not_found', `id ${id} does not exist`);
  return row;
}

export function listCompanyRows<Row extends { companyId: string }>(rows: Map<string, Row>, companyId: string): Row[] {
  return [...rows.values()].filter((row) => row.companyId === companyId);
}

export function listDriverRows<Row extends { driverId: string | null }>(
  rows: Map<string, Row>,
  driverId: string,
): Row[] {
  return [...rows.values()].filter((row) => row.driverId === driverId);
}
