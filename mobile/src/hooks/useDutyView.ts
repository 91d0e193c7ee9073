import type { Equipment, FaultCode } from '@dutyline/core';
import { useStore } from 'zustand';
import type { DutyView } from '../lib/duty-tracking/dutyView';
import { useServices } from './useServices';
import { useSessionState } from './useSessionState';

export function useDutyView(): DutyView {
  return useStore(useServices().dutyTracker.store);
}

export function useEquipment(): Equipment {
  const { vehicle, ...load } = useDutyView().equipment;
  return { ...load, vehicleId: vehicle?.id ?? null };
}

/** The ELD's faults, and the diagnostic of the driver whose records are shown. */
export function useActiveFaults(): FaultCode[] {
  const { operatorId, activeFaults, coDriverFaults } = useDutyView();
  return useSessionState().account?.user.id === operatorId ? activeFaults : coDriverFaults;
}
