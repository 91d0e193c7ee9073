import {
  authRoutes,
  deviceRoutes,
  hasValidCheckDigit,
  inviteRoutes,
  LANGUAGES,
  snapshotRoute,
  trailerRoutes,
  vehicleRoutes,
  type AccessLevel,
  type Company,
  type Invite,
  type NewUser,
  type Pairing,
  type Trailer,
  type TrailerFields,
  type User,
  type Vehicle,
  type VehicleFields,
} from '@dutyline/core';
import { sendRequest, type RequestSender } from '@dutyline/mobile/src/api/sendRequest';
import type { AxiosInstance } from 'axios';

export const TEST_PASSWORD = 'dutyline-dev';
export const TEST_PIN = '2468';
/** The result of `hashPin(TEST_PIN, 'test-salt')`. */
const TEST_PIN_HASH = '5000:test-salt:7a24be3d9d7efdb659557adb48e7eceb2256a2f6617ca3b290b5a6964fdddee0';

/** A caller of the API, for seed data and tests. */
export interface ApiCaller {
  httpClient: AxiosInstance;
  token: string;
  send: RequestSender;
}

export interface TestAccount extends ApiCaller {
  user: User;
}

export function createApiCaller(httpClient: AxiosInstance, token: string): ApiCaller {
  return { httpClient, token, send: (route, input) => sendRequest(httpClient, route, input, token) };
}

export async function loadAccount(httpClient: AxiosInstance, token: string): Promise<TestAccount> {
  const caller = createApiCaller(httpClient, token);
  const { user } = await caller.send(snapshotRoute, { query: {} });
  return { ...caller, user };
}

function generateDigits(digitCount: number): string {
  return String(Math.floor(Math.random() * 10 ** digitCount)).padStart(digitCount, '0');
}

export function buildNewUser(fields: Partial<NewUser> = {}): NewUser & { licenseNumber: string; licenseState: string } {
  return {
    firstName: 'Maria',
    lastName: 'Rivera',
    email: `user${generateDigits(12)}@example.com`,
    password: TEST_PASSWORD,
    licenseNumber: `R${generateDigits(11)}`,
    licenseState: 'IL',
    inspectionPin: TEST_PIN_HASH,
    ...fields,
  };
}

/** Builds an invented VIN with a valid check digit. */
export function buildVin(serialNumber: string): string {
  const candidates = [...'0123456789X'].map((checkDigit) => `1XXEXAMP${checkDigit}LE${serialNumber.padStart(6, '0')}`);
  const vin = candidates.find(hasValidCheckDigit);
  if (!vin) throw new RangeError(`serialNumber must have up to 6 VIN characters, received "${serialNumber}"`);
  return vin;
}

export async function registerCompany(
  httpClient: AxiosInstance,
  company: Partial<Company> = {},
  { role = 'manager', ...user }: Partial<NewUser> & { role?: 'manager' | 'owner' } = {},
): Promise<TestAccount> {
  const { token } = await sendRequest(httpClient, authRoutes.register, {
    body: {
      company: {
        name: 'Prairie Freight LLC',
        dotNumber: '9999999',
        timezone: 'America/Chicago',
        cycleRule: 'US70_8',
        ...company,
      },
      user: { ...buildNewUser({ firstName: 'Dana', lastName: 'Okafor', ...user }), role },
    },
  });
  return loadAccount(httpClient, token);
}

export async function addUser(
  manager: ApiCaller,
  role: Invite['role'],
  { accessLevel, ...fields }: Partial<NewUser> & { accessLevel?: AccessLevel } = {},
): Promise<TestAccount> {
  const { code } = await manager.send(inviteRoutes.create, { body: { role, accessLevel } });
  const { token } = await sendRequest(manager.httpClient, authRoutes.acceptInvite, {
    body: { ...buildNewUser(fields), code },
  });
  return loadAccount(manager.httpClient, token);
}

export function addDriver(manager: ApiCaller, fields?: Partial<NewUser>): Promise<TestAccount> {
  return addUser(manager, 'driver', fields);
}

export function addVehicle(
  manager: ApiCaller,
  { unitNumber = '204', ...fields }: Partial<VehicleFields> = {},
): Promise<Vehicle> {
  return manager.send(vehicleRoutes.create, {
    body: {
      id: crypto.randomUUID(),
      unitNumber,
      vin: buildVin(unitNumber),
      plate: `P10${unitNumber}`,
      baseJurisdiction: 'IL',
      ...fields,
    },
  });
}

/** Returns a caller with the new device's token. */
export async function pairDevice(
  manager: ApiCaller,
  vehicleId: string,
  fields: Pick<Pairing, 'type' | 'serial'> & Partial<Pairing>,
): Promise<ApiCaller & { id: string }> {
  const { id, token } = await manager.send(deviceRoutes.pair, {
    body: { id: crypto.randomUUID(), vehicleId, ...fields },
  });
  return { ...createApiCaller(manager.httpClient, token), id };
}

/** The numbers are in the range that is reserved for fiction. */
export const TEST_SUPPORT_CONTACTS = {
  emailAddress: 'support@example.com',
  phoneNumbers: Object.fromEntries(LANGUAGES.map((language, index) => [language, `+1 312 555 010${index}`])),
};

export function addTrailer(manager: ApiCaller, fields: Partial<TrailerFields> = {}): Promise<Trailer> {
  return manager.send(trailerRoutes.create, { body: { id: crypto.randomUUID(), unitNumber: 'TR88', ...fields } });
}
