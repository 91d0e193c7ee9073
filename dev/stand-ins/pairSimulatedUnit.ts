import type { Account, Vehicle } from '@dutyline/core';
import type { AppServices } from '@dutyline/mobile/src/lib/appServices';
import { changeEquipment } from '@dutyline/mobile/src/lib/duty-tracking/driverActions';
import { buildUnitSerial, SIMULATED_BLE_ID } from '../simulators/EldSimulator';
import type { Simulation } from '../stand-ins/Simulation';

function getAccount({ session }: AppServices): Account {
  const { account } = session.store.getState();
  if (!account) throw new Error('Sign in first.');
  return account;
}

/** Returns the selected truck, or the company's first. */
export function findVehicleToPair(services: AppServices): Pick<Vehicle, 'id' | 'unitNumber' | 'vin'> {
  const { vehicles } = services.companyCache.getFleet(getAccount(services).user.id);
  const vehicle = services.dutyTracker.getState().equipment.vehicle ?? vehicles[0];
  if (!vehicle) throw new Error('Sign in to a company with a vehicle first.');
  return vehicle;
}

/** Pairs the simulated unit without the pairing screen. */
export async function pairSimulatedUnit(services: AppServices, { truck }: Simulation): Promise<void> {
  const account = getAccount(services);
  const vehicle = findVehicleToPair(services);
  truck.updateState({ unitNumber: vehicle.unitNumber, vin: vehicle.vin });
  await changeEquipment(services, account, { vehicleId: vehicle.id });
  await services.engineLink.pairUnit(
    {
      id: services.adapters.createUuid(),
      vehicleId: vehicle.id,
      type: 'eld',
      serial: buildUnitSerial(vehicle.unitNumber),
      bleId: SIMULATED_BLE_ID,
      name: '',
    },
    account.user.id,
  );
}
