import type { Equipment } from '@dutyline/core';
import { useStore } from 'zustand';
import type { DutyView } from '../lib/duty-tracking/dutyView';
import { useServices } from './useServices';

export function useDutyView(): DutyView {
  return useStore(useServices().dutyTracker.store);
}

export function useEquipment(): Equipment {
  const { vehicle, ...load } = useDutyView().equipment;
  return { ...load, vehicleId: vehicle?.id ?? null };
}
