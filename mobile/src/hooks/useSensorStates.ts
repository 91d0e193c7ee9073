import { findSensorLimits, type SensorState } from '@dutyline/core';
import { useStore } from 'zustand';
import { useRefreshedFleet } from './useCompanyState';
import { useServices } from './useServices';

/** The pulled state of each sensor, with any newer reading that this phone has heard itself. */
export function useSensorStates(): SensorState[] {
  const fleet = useRefreshedFleet();
  const { liveReadings } = useStore(useServices().sensorRecorder.store);
  const stateByKey = new Map(fleet.sensorReadings.map((state) => [`${state.deviceId} ${state.kind}`, state]));
  for (const reading of liveReadings) {
    const { deviceId, kind, at } = reading;
    const key = `${deviceId} ${kind}`;
    const pulledAt = stateByKey.get(key)?.at ?? '';
    if (at > pulledAt) stateByKey.set(key, { ...reading, ...findSensorLimits(fleet, deviceId, kind), isSilent: false });
  }
  return [...stateByKey.values()];
}
