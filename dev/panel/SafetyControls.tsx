import { SAFETY_EVENT_TYPES, SECOND_MS, type SafetyEvent } from '@dutyline/core';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { devRoutes } from '../devRoutes';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

const HARD_BRAKE_SPEEDS_MPH = [60, 60, 60, 49, 40, 35];

export function SafetyControls({ simulation: { sensors, truck, clock }, services }: DevPhone): ReactNode {
  const { celsius, isDoorOpen, kilopascals } = useStore(sensors.store);

  const postCameraEvent = (type: SafetyEvent['type']): Promise<unknown> => {
    const { account } = services.session.store.getState();
    const vehicles = account ? services.companyCache.getFleet(account.user.id).vehicles : [];
    const vehicle = vehicles.find(({ vin }) => vin === truck.store.getState().vin) ?? vehicles[0];
    if (!vehicle) throw new Error('Sign in to a company with a vehicle first.');
    return sendRequest(services.adapters.httpClient, devRoutes.postCameraEvent, {
      body: { vehicleId: vehicle.id, type, ...truck.getPosition() },
    });
  };
  const brakeHard = async (): Promise<void> => {
    for (const speedMph of HARD_BRAKE_SPEEDS_MPH) {
      truck.setSpeed(speedMph);
      await clock.advanceBy(SECOND_MS);
    }
  };

  return (
    <>
      <PanelSection title="Dashcam and braking">
        {SAFETY_EVENT_TYPES.map((type) => (
          <PanelButton key={type} label={`Camera: ${type}`} onPress={() => postCameraEvent(type)} />
        ))}
        <PanelButton label="Brake hard" onPress={brakeHard} />
      </PanelSection>
      <PanelSection title="Sensors" status="The seed data pairs them with truck 204.">
        {[-18, -5].map((value) => (
          <PanelButton
            key={value}
            label={`Reefer ${value} °C`}
            isOn={value === celsius}
            onPress={() => sensors.store.setState({ celsius: value })}
          />
        ))}
        <PanelButton
          label="Door open"
          isOn={isDoorOpen}
          onPress={() => sensors.store.setState({ isDoorOpen: !isDoorOpen })}
        />
        {[725, 550].map((value) => (
          <PanelButton
            key={value}
            label={`Tire ${value} kPa`}
            isOn={value === kilopascals}
            onPress={() => sensors.store.setState({ kilopascals: value })}
          />
        ))}
      </PanelSection>
    </>
  );
}
