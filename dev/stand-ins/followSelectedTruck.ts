import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import type { AppServices } from '@dutyline/mobile/src/lib/appServices';
import { runInBackground } from '@dutyline/mobile/src/utils/logging';
import { devRoutes } from '../devRoutes';
import { buildRouteFrom } from '../simulators/lanes';
import type { Simulation } from './Simulation';

/** Gives the simulated truck the identity, and the last recorded position and totals, of `vehicleId`. */
export async function loadTruckState(
  { adapters }: AppServices,
  { truck }: Simulation,
  vehicleId: string,
): Promise<void> {
  if (truck.store.getState().vehicleId === vehicleId) return;
  const { coordinates, ...recordedState } = await sendRequest(adapters.httpClient, devRoutes.getTruckState, {
    params: { id: vehicleId },
  });
  const route = coordinates ? { waypoints: buildRouteFrom(coordinates), routeMiles: 0 } : {};
  truck.updateState({ vehicleId, ...recordedState, ...route });
}

/** Makes the simulator continue the selected truck's history, so that the first drive raises no fault. */
export function followSelectedTruck(services: AppServices, simulation: Simulation): void {
  services.dutyTracker.store.subscribe(({ equipment: { vehicle } }, previous) => {
    if (!vehicle || vehicle.id === previous.equipment.vehicle?.id) return;
    runInBackground(
      services.adapters.logger,
      "loading the truck's state",
      loadTruckState(services, simulation, vehicle.id),
    );
  });
}
