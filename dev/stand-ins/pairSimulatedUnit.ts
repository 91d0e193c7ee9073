import type { AppServices } from '@dutyline/mobile/src/lib/appServices';
import { selectEquipment } from '@dutyline/mobile/src/lib/duty-tracking/driverActions';
import { SIMULATED_BLE_ID } from '../simulators/EldSimulator';
import type { Simulation } from '../stand-ins/Simulation';

/** Pairs the simulated unit with the selected truck, or with the company's first, without the pairing screen. */
export async function pairSimulatedUnit(services: AppServices, { truck }: Simulation): Promise<void> {
  const { account } = services.session.store.getState();
  if (!account) throw new Error('Sign in first.');
  const vehicle =
    services.dutyTracker.getState().equipment.vehicle ?? services.companyCache.getFleet(account.user.id).vehicles[0];
  if (!vehicle) throw new Error('Sign in to a company with a vehicle first.');
  truck.updateState({ vin: vehicle.vin });
  await selectEquipment(services, account, { vehicleId: vehicle.id });
  await services.engineLink.pairUnit(
    {
      id: services.adapters.createUuid(),
      vehicleId: vehicle.id,
      type: 'eld',
      serial: 'WQ-87A4204',
      bleId: SIMULATED_BLE_ID,
      name: '',
    },
    account.user.id,
  );
}
