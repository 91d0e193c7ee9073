import { RefusalError, type Company, type DutyEvent, type Invite, type User, type Vehicle } from '@dutyline/core';

/** The rows of the fake server. */
export class FakeStore {
  readonly companies = new Map<string, Company>();
  readonly users = new Map<string, User & { password: string }>();
  readonly invitesByCode = new Map<string, Invite & { companyId: string }>();
  readonly vehicles = new Map<string, Vehicle>();
  readonly events = new Map<string, DutyEvent>();
  revision = 0;

  constructor(readonly clock: { now(): number }) {}

  listDriverEvents(driverId: string): DutyEvent[] {
    return [...this.events.values()].filter((event) => event.driverId === driverId);
  }
}

export function getRow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new RefusalError('not_found', `id ${id} does not exist`);
  return row;
}

export function listCompanyRows<Row extends { companyId: string }>(rows: Map<string, Row>, companyId: string): Row[] {
  return [...rows.values()].filter((row) => row.companyId === companyId);
}
