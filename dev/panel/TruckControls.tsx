import { formatGeoLocation } from '@dutyline/core';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import { listAccounts } from '@dutyline/mobile/src/lib/session/sessionState';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { devRoutes } from '../devRoutes';
import { ELD_MODELS } from '../simulators/EldSimulator';
import { CHICAGO_TO_MEMPHIS, TOWNS, type Lane } from '../simulators/lanes';
import { loadTruckState } from '../stand-ins/followSelectedTruck';
import { findVehicleToPair, pairSimulatedUnit } from '../stand-ins/pairSimulatedUnit';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

const SPEEDS_MPH = [0, 3, 10, 60];
const LANES: Lane[] = [
  CHICAGO_TO_MEMPHIS,
  ['Effingham', 'Indianapolis', 'Columbus'],
  ['Dallas', 'OklahomaCity', 'Wichita'],
];

async function pairTruck({ services, simulation }: DevPhone): Promise<void> {
  await loadTruckState(services, simulation, findVehicleToPair(services).id);
  await pairSimulatedUnit(services, simulation);
}

async function signInTestDriver({ services, simulation }: DevPhone): Promise<void> {
  const { token } = await sendRequest(services.adapters.httpClient, devRoutes.createTestDriver, { body: {} });
  simulation.truck.setSpeed(0);
  for (const { user } of listAccounts(services.session.store.getState())) await services.session.signOut(user.id);
  await services.session.signIn(token);
  await services.sync.syncNow();
  await pairTruck({ services, simulation });
}

export function TruckControls(phone: DevPhone): ReactNode {
  const { truck, eld } = phone.simulation;
  const { isEngineOn, speedMph, odometer } = useStore(truck.store);
  const { model, isInRange } = useStore(eld.store);
  return (
    <>
      <PanelSection title="Truck" status={`${formatGeoLocation(truck.getPosition())}, odometer ${odometer.toFixed(1)}`}>
        <PanelButton
          label="Ignition"
          isOn={isEngineOn}
          onPress={() => (isEngineOn ? truck.stopEngine() : truck.setSpeed(0))}
        />
        {SPEEDS_MPH.map((speed) => (
          <PanelButton
            key={speed}
            label={`${speed} mph`}
            isOn={isEngineOn && speed === speedMph}
            onPress={() => truck.setSpeed(speed)}
          />
        ))}
        {LANES.map((lane) => (
          <PanelButton
            key={lane[0]}
            label={`${lane[0]} to ${lane.at(-1)}`}
            onPress={() => truck.updateState({ waypoints: lane.map((town) => TOWNS[town]), routeMiles: 0 })}
          />
        ))}
      </PanelSection>
      <PanelSection title="ELD unit">
        {ELD_MODELS.map((name) => (
          <PanelButton
            key={name}
            label={name}
            isOn={name === model}
            onPress={() => eld.store.setState({ model: name })}
          />
        ))}
        <PanelButton
          label="Link loss"
          isOn={!isInRange}
          onPress={() => eld.store.setState({ isInRange: !isInRange })}
        />
        <PanelButton label="Pair now" onPress={() => pairTruck(phone)} />
        <PanelButton label="Sign in a driver with 9:55" onPress={() => signInTestDriver(phone)} />
      </PanelSection>
    </>
  );
}
